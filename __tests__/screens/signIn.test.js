import {screen} from '@testing-library/react-native';

import {createErrorResponse} from '../../dev/fakes/server/responses';
import {
  advanceTime,
  createClient,
  fillField,
  getButton,
  getField,
  getHeading,
  listRequestBodies,
  pressButton,
  queryButton,
  readStorageText,
  renderApp,
  requestCode,
  server,
} from '../support';

const PHONE = '+971501234567';

describe('phone entry', () => {
  test('sends a number typed in Arabic digits in E.164 format', async () => {
    await renderApp();

    await requestCode('٠٥٠ ١٢٣ ٤٥٦٧');

    expect(listRequestBodies('POST /auth/request')).toEqual([{phone: PHONE}]);
  });

  test('rejects an incomplete number without a request', async () => {
    await renderApp();

    await requestCode('50123');

    expect(screen.getByRole('alert', {name: 'Enter a complete mobile number.'})).toBeOnTheScreen();
    expect(server.listRequests('POST /auth/request')).toEqual([]);
  });

  test('offers "Try again" while the server is unreachable', async () => {
    server.failRequest('POST /auth/request');
    await renderApp();

    await requestCode(PHONE);

    expect(getButton('Try again')).toBeEnabled();
  });

  test('does not store the number while the server is unreachable', async () => {
    server.failRequest('POST /auth/request');
    await renderApp();

    await requestCode(PHONE);

    expect(readStorageText()).not.toContain(PHONE);
  });

  test('recovers when the first launch could not load the market', async () => {
    const restoreRoute = server.failRequest('GET /config');
    await renderApp();
    await requestCode('050 123 4567');
    restoreRoute();

    await pressButton('Try again');

    expect(getHeading('Enter your code')).toBeOnTheScreen();
  });
});

describe('code entry', () => {
  beforeEach(async () => {
    await renderApp();
    await requestCode(PHONE);
  });

  test.each(['١٢٣٤٥٦', '۱۲۳۴۵۶', '123 456'])('submits %p as 123456', async text => {
    await fillField('Six-digit code', text);

    expect(listRequestBodies('POST /auth/verify')).toEqual([{phone: PHONE, code: '123456'}]);
  });

  test('leads a returning user to the home screen', async () => {
    createClient({phone: PHONE});

    await fillField('Six-digit code', '123456');

    expect(getHeading('My Jobs')).toBeOnTheScreen();
  });

  test('clears a wrong code and explains why', async () => {
    await fillField('Six-digit code', '000000');

    expect(screen.getByText(/That code is not right/)).toBeOnTheScreen();
    expect(getField('Six-digit code')).toHaveDisplayValue('');
  });

  test('shows the wait time of a 429 response', async () => {
    const response = createErrorResponse(429, 'too_many_attempts', {'retry-after': '540'});
    server.stubResponse('POST /auth/verify', response);

    await fillField('Six-digit code', '000000');

    expect(screen.getByText(/Wait 9 minutes, then ask for a new code/)).toBeOnTheScreen();
  });

  test('keeps the code for "Try again" after a network error', async () => {
    const restoreRoute = server.failRequest('POST /auth/verify');
    await fillField('Six-digit code', '123456');
    restoreRoute();

    await pressButton('Try again');

    expect(getHeading('How will you use Hirfa?')).toBeOnTheScreen();
  });

  test('counts down before it offers a new code', async () => {
    await advanceTime(10_000);

    expect(screen.getByText('You can ask for a new code in 0:20')).toBeOnTheScreen();
    expect(queryButton('Send a new code')).toBeNull();
  });

  test('requests a new code after the countdown', async () => {
    await advanceTime(30_000);

    await pressButton('Send a new code');

    expect(server.listRequests('POST /auth/request')).toHaveLength(2);
  });

  test('restarts the countdown after a new code', async () => {
    await advanceTime(30_000);

    await pressButton('Send a new code');

    expect(screen.getByText('You can ask for a new code in 0:30')).toBeOnTheScreen();
  });
});
