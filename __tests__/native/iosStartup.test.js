import {screen, waitFor} from '@testing-library/react-native';

import {openRequest, renderEntryPoint} from './renderEntryPoint';

jest.useFakeTimers();

test('index.js reaches the Welcome screen on iOS', async () => {
  renderEntryPoint();

  expect(await screen.findByRole('button', {name: 'Sign in with your phone'})).toBeOnTheScreen();
});

test('without .env, requests go to the host of the simulator', async () => {
  renderEntryPoint();

  await waitFor(() => expect(openRequest).toHaveBeenCalled());
  const [, url] = openRequest.mock.lastCall;
  expect(new URL(url).origin).toBe('http://localhost:8000');
});
