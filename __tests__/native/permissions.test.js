import './mockDeviceLibraries';

import {Platform} from 'react-native';
import {checkMultiple, PERMISSIONS, requestMultiple} from 'react-native-permissions';

import {createPermissions} from '~native/permissions';

const {ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION, CAMERA} = PERMISSIONS.ANDROID;

const createPlatformPermissions = platformName => {
  jest.replaceProperty(Platform, 'OS', platformName);
  return createPermissions();
};

test.each([
  ['ios', 'camera', ['ios.permission.CAMERA']],
  ['ios', 'microphone', ['ios.permission.MICROPHONE']],
  ['ios', 'location', ['ios.permission.LOCATION_WHEN_IN_USE']],
  ['android', 'camera', ['android.permission.CAMERA']],
  ['android', 'microphone', ['android.permission.RECORD_AUDIO']],
  [
    'android',
    'location',
    ['android.permission.ACCESS_FINE_LOCATION', 'android.permission.ACCESS_COARSE_LOCATION'],
  ],
])('on %s, %s requests %p', async (platformName, name, expectedPermissions) => {
  await createPlatformPermissions(platformName).requestPermission(name);

  expect(requestMultiple).toHaveBeenCalledWith(expectedPermissions);
});

test.each([
  ['granted', 'granted'],
  ['denied', 'undetermined'],
  ['blocked', 'denied'],
  ['unavailable', 'denied'],
])('the library result %s maps to %s', async (result, expectedStatus) => {
  checkMultiple.mockResolvedValueOnce({[PERMISSIONS.IOS.CAMERA]: result});

  expect(await createPlatformPermissions('ios').getStatus('camera')).toBe(expectedStatus);
});

test('getStatus shows no dialog', async () => {
  await createPlatformPermissions('ios').getStatus('location');

  expect(requestMultiple).not.toHaveBeenCalled();
});

test('coarse location alone counts as granted', async () => {
  requestMultiple.mockResolvedValueOnce({
    [ACCESS_FINE_LOCATION]: 'denied',
    [ACCESS_COARSE_LOCATION]: 'granted',
  });

  expect(await createPlatformPermissions('android').requestPermission('location')).toBe('granted');
});

test('the first denial on Android leaves the status undetermined', async () => {
  requestMultiple.mockResolvedValueOnce({[CAMERA]: 'denied'});

  const status = await createPlatformPermissions('android').requestPermission('camera');

  expect(status).toBe('undetermined');
});

describe('after a final denial on Android', () => {
  let permissions;

  beforeEach(async () => {
    permissions = createPlatformPermissions('android');
    requestMultiple.mockResolvedValueOnce({[CAMERA]: 'blocked'});
    await permissions.requestPermission('camera');
  });

  test('getStatus reports the denial', async () => {
    checkMultiple.mockResolvedValueOnce({[CAMERA]: 'denied'});

    expect(await permissions.getStatus('camera')).toBe('denied');
  });

  test('getStatus reports a grant from the system settings', async () => {
    checkMultiple.mockResolvedValueOnce({[CAMERA]: 'granted'});

    expect(await permissions.getStatus('camera')).toBe('granted');
  });
});
