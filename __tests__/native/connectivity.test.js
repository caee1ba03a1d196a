import './mockDeviceLibraries';

import NetInfo from '@react-native-community/netinfo';

import {createConnectivity} from '~native/connectivity';

test.each([
  [true, true],
  [false, false],
  [null, true],
])('isConnected=%p is reported as %p', (isConnected, expected) => {
  const listener = jest.fn();
  createConnectivity().subscribe(listener);
  const [emitState] = NetInfo.addEventListener.mock.lastCall;

  emitState({isConnected, isInternetReachable: false});

  expect(listener).toHaveBeenCalledWith(expected);
});

test('unsubscribing removes the NetInfo listener', () => {
  const removeListener = jest.fn();
  NetInfo.addEventListener.mockReturnValueOnce(removeListener);
  const unsubscribe = createConnectivity().subscribe(jest.fn());

  unsubscribe();

  expect(removeListener).toHaveBeenCalled();
});

test('the reachability request to a third party is disabled', () => {
  createConnectivity();

  const [configuration] = NetInfo.configure.mock.lastCall;
  expect(configuration.reachabilityShouldRun()).toBe(false);
});
