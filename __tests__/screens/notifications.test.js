import {screen} from '@testing-library/react-native';

import {FakePushService} from '../../dev/fakes/FakePushService';
import {
  createClient,
  createJob,
  emitSocketMessage,
  getButton,
  getHeading,
  platform,
  pressButton,
  pressControl,
  renderApp,
  runAndFlush,
  server,
  setAppState,
} from '../support';

let client;
let job;
let notice;

beforeEach(() => {
  client = createClient();
  job = createJob(client);
  notice = {
    type: 'quote.created',
    jobId: job.id,
    requestId: null,
    subject: job.title,
    amount: 250,
    currency: 'AED',
    stars: null,
  };
});

describe('a push notice', () => {
  const emitNotice = () => emitSocketMessage({type: 'push', pushToken: client.pushToken, notice});
  const pressNotification = () =>
    runAndFlush(() => platform.pushService.emitPress({jobId: job.id}));

  beforeEach(() => renderApp({user: client}));

  test('is only a toast in the foreground', async () => {
    await emitNotice();

    expect(screen.getByText('New quote: AED 250')).toBeOnTheScreen();
    expect(platform.pushService.displayedNotices).toEqual([]);
  });

  test('is only a system notification in the background', async () => {
    await setAppState('background');

    await emitNotice();

    expect(platform.pushService.displayedNotices).toMatchObject([
      {title: 'New quote: AED\u00A0250', body: job.title, target: {jobId: job.id}},
    ]);
    expect(screen.queryByText('New quote: AED 250')).toBeNull();
  });

  test('opens its job from the toast', async () => {
    await emitNotice();

    await pressButton('New quote: AED 250');

    expect(getHeading('Your job')).toBeOnTheScreen();
  });

  test('opens its job from the system notification', async () => {
    await pressNotification();

    expect(getHeading('Your job')).toBeOnTheScreen();
  });

  test('does not open a job that is already on screen a second time', async () => {
    await pressButton(job.title);

    await pressNotification();
    await pressButton('Back');

    expect(getHeading('My Jobs')).toBeOnTheScreen();
  });
});

test('the notification that launched the app opens its job', async () => {
  const pushService = new FakePushService({launchTarget: {jobId: job.id}});

  await renderApp({user: client, pushService});

  expect(getHeading('Your job')).toBeOnTheScreen();
});

test('a push token that could not be sent is sent when the socket connects', async () => {
  const restoreRoute = server.failRequest('PATCH /me');
  await renderApp({user: client});
  restoreRoute();

  await emitSocketMessage({type: 'ready'});

  expect(client.pushToken).toBe(platform.pushService.token);
});

describe('the notification list', () => {
  beforeEach(async () => {
    const notification = {
      ...notice,
      id: server.database.createId(),
      createdAt: job.createdAt,
      isRead: false,
    };
    client.unreadNotificationCount = 1;
    server.stubResponse('GET /notifications', {data: {items: [notification], nextCursor: null}});
    server.overrideRoute('POST /notifications/read', () => {
      client.unreadNotificationCount = 0;
      return {status: 204};
    });
    await renderApp({user: client});
    await pressButton('Notifications, some unread');
  });

  test("clears the bell's unread mark", async () => {
    await pressButton('Back');

    expect(getButton('Notifications')).toBeOnTheScreen();
  });

  test("opens a notification's job", async () => {
    await pressButton('New quote: AED 250');

    expect(getHeading('Your job')).toBeOnTheScreen();
  });
});

describe('a notification switch', () => {
  beforeEach(async () => {
    await renderApp({user: client});
    await pressButton('Settings');
  });

  test('is saved on the server', async () => {
    await pressControl('switch', 'New prices');

    expect(client.notifyNewPrices).toBe(false);
    expect(screen.getByRole('switch', {name: 'New prices'})).not.toBeChecked();
  });

  test('returns to its stored value when the request fails', async () => {
    server.failRequest('PATCH /me');

    await pressControl('switch', 'New prices');

    expect(screen.getByRole('switch', {name: 'New prices'})).toBeChecked();
    expect(screen.getByText(/We could not reach Hirfa/)).toBeOnTheScreen();
  });
});
