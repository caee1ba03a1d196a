import './mockDeviceLibraries';

import notifee, {AuthorizationStatus} from '@notifee/react-native';
import {Platform} from 'react-native';

import {createPushService} from '~native/pushService';
import {storage} from '~native/storage';

const DENIED_SETTINGS = {authorizationStatus: AuthorizationStatus.DENIED};
const socketClient = {subscribe: jest.fn()};
let pushService;

beforeEach(async () => {
  await storage.clear();
  pushService = createPushService({socketClient, storage});
});

describe('register', () => {
  test('resolves with a token after the permission is denied', async () => {
    notifee.requestPermission.mockResolvedValueOnce(DENIED_SETTINGS);

    const token = await pushService.register();

    expect(notifee.requestPermission).toHaveBeenCalled();
    expect(token).toHaveLength(32);
  });

  test('resolves with the same token after a restart', async () => {
    const token = await pushService.register();

    const restartedService = createPushService({socketClient, storage});

    expect(await restartedService.register()).toBe(token);
  });

  test('resolves concurrent calls with the same token', async () => {
    const [firstToken, secondToken] = await Promise.all([
      pushService.register(),
      pushService.register(),
    ]);

    expect(secondToken).toBe(firstToken);
  });
});

describe('unregister', () => {
  test('discards the token', async () => {
    const token = await pushService.register();

    await pushService.unregister();

    expect(await pushService.register()).not.toBe(token);
  });

  test('removes the displayed notifications', async () => {
    await pushService.unregister();

    expect(notifee.cancelDisplayedNotifications).toHaveBeenCalled();
  });
});

describe('onMessage', () => {
  const notice = {type: 'quote.created', jobId: 'job-1'};
  const listener = jest.fn();
  let pushToken;

  const emitSocketMessage = message => {
    const [socketListener] = socketClient.subscribe.mock.lastCall;
    socketListener(message);
  };

  beforeEach(async () => {
    pushToken = await pushService.register();
    pushService.onMessage(listener);
  });

  test('receives a notice addressed to this installation', () => {
    emitSocketMessage({type: 'push', pushToken, notice});

    expect(listener).toHaveBeenCalledWith(notice);
  });

  test('ignores a notice addressed to another installation', () => {
    emitSocketMessage({type: 'push', pushToken: 'other-token', notice});

    expect(listener).not.toHaveBeenCalled();
  });

  test('ignores other message types', () => {
    emitSocketMessage({type: 'ready'});

    expect(listener).not.toHaveBeenCalled();
  });
});

describe('display', () => {
  const notice = {
    title: 'New quote',
    body: 'Fix <b>sink</b> & tap',
    channelName: 'Updates',
    target: {jobId: 'job-1', requestId: undefined},
  };

  const getNotification = () => notifee.displayNotification.mock.lastCall[0];

  test('posts to a channel with the translated name', async () => {
    await pushService.display(notice);

    expect(notifee.createChannel).toHaveBeenCalledWith(
      expect.objectContaining({id: getNotification().android.channelId, name: 'Updates'}),
    );
  });

  test('omits undefined ids from the data', async () => {
    await pushService.display(notice);

    expect(getNotification().data).toStrictEqual({jobId: 'job-1'});
  });

  test.each([
    ['android', 'Fix &lt;b>sink&lt;/b> &amp; tap'],
    ['ios', 'Fix <b>sink</b> & tap'],
  ])('shows markup as plain text on %s', async (platformName, expectedBody) => {
    jest.replaceProperty(Platform, 'OS', platformName);

    await pushService.display(notice);

    expect(getNotification().body).toBe(expectedBody);
  });

  test('does nothing when the permission is denied', async () => {
    notifee.getNotificationSettings.mockResolvedValueOnce(DENIED_SETTINGS);

    await pushService.display(notice);

    expect(notifee.displayNotification).not.toHaveBeenCalled();
  });
});
