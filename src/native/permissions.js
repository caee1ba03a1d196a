import {Platform} from 'react-native';
import {checkMultiple, PERMISSIONS, requestMultiple, RESULTS} from 'react-native-permissions';

const SYSTEM_PERMISSIONS = {
  android: {
    camera: [PERMISSIONS.ANDROID.CAMERA],
    microphone: [PERMISSIONS.ANDROID.RECORD_AUDIO],
    // Android 12 requires both in one request. The user can grant the coarse one alone.
    location: [
      PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION,
      PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION,
    ],
  },
  ios: {
    camera: [PERMISSIONS.IOS.CAMERA],
    microphone: [PERMISSIONS.IOS.MICROPHONE],
    location: [PERMISSIONS.IOS.LOCATION_WHEN_IN_USE],
  },
};

const convertToPermissionStatus = resultByPermission => {
  const results = Object.values(resultByPermission);
  if (results.includes(RESULTS.GRANTED)) {
    return 'granted';
  }
  // The library's `DENIED` means "not granted, can be requested"; `BLOCKED` is the final denial.
  return results.includes(RESULTS.DENIED) ? 'undetermined' : 'denied';
};

/** @returns {import('~context/platformTypes').Permissions} */
export const createPermissions = () => {
  const systemPermissions = SYSTEM_PERMISSIONS[Platform.OS];
  // Android reports `BLOCKED` from a request and never from a check. The result is not persisted,
  // because a check cannot detect a later change to "Ask every time" in the system settings.
  const lastRequestStatuses = new Map();

  return {
    getStatus: async name => {
      const status = convertToPermissionStatus(await checkMultiple(systemPermissions[name]));
      const wasDenied = lastRequestStatuses.get(name) === 'denied';
      return status === 'undetermined' && wasDenied ? 'denied' : status;
    },
    requestPermission: async name => {
      const status = convertToPermissionStatus(await requestMultiple(systemPermissions[name]));
      lastRequestStatuses.set(name, status);
      return status;
    },
  };
};
