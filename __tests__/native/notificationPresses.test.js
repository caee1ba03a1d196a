import './mockDeviceLibraries';

import notifee, {EventType} from '@notifee/react-native';
import {waitFor} from '@testing-library/react-native';

import {observeNotificationPresses} from '~native/notificationPresses';

const TARGET = {jobId: 'job-1'};
const PRESS_DETAIL = {
  notification: {id: 'notification-1', data: TARGET},
  pressAction: {id: 'default'},
};
const listener = jest.fn();
let presses;

const emitEvent = (registrationName, type = EventType.PRESS) => {
  const [handleEvent] = notifee[registrationName].mock.lastCall;
  return handleEvent({type, detail: PRESS_DETAIL});
};

beforeEach(() => {
  notifee.getInitialNotification.mockResolvedValue(null);
  presses = observeNotificationPresses();
});

test.each(['onForegroundEvent', 'onBackgroundEvent'])(
  'a press from %s reports its target',
  async registrationName => {
    presses.subscribe(listener);

    await emitEvent(registrationName);

    expect(listener).toHaveBeenCalledWith(TARGET);
  },
);

test('the notification that launched the app reports its target', async () => {
  notifee.getInitialNotification.mockResolvedValue(PRESS_DETAIL);

  presses.subscribe(listener);

  await waitFor(() => expect(listener).toHaveBeenCalledWith(TARGET));
});

test('a press before the first subscription is delivered on subscription', async () => {
  await emitEvent('onBackgroundEvent');

  presses.subscribe(listener);

  expect(listener).toHaveBeenCalledWith(TARGET);
});

test('a press that arrives from two sources is reported once', async () => {
  presses.subscribe(listener);

  await emitEvent('onBackgroundEvent');
  await emitEvent('onForegroundEvent');

  expect(listener).toHaveBeenCalledTimes(1);
});

test('a dismissal is not reported', async () => {
  presses.subscribe(listener);

  await emitEvent('onForegroundEvent', EventType.DISMISSED);

  expect(listener).not.toHaveBeenCalled();
});

test('an unsubscribed listener is not called', async () => {
  const unsubscribe = presses.subscribe(listener);
  unsubscribe();

  await emitEvent('onForegroundEvent');

  expect(listener).not.toHaveBeenCalled();
});
