import {Platform} from 'react-native';
import Config from 'react-native-config';

/** The Android emulator reaches the loopback interface of its host at 10.0.2.2. */
const getHostApiUrl = () =>
  Platform.OS === 'android' ? 'http://10.0.2.2:8000' : 'http://localhost:8000';

/** Returns `API_URL` without a trailing slash. A debug build defaults to the host computer. */
export const getApiUrl = () => {
  const apiUrl = (Config.API_URL ?? '').trim().replace(/\/+$/, '');
  if (__DEV__) {
    return apiUrl || getHostApiUrl();
  }
  if (!apiUrl.startsWith('https://')) {
    throw new Error(`API_URL must start with https:// in a release build, received '${apiUrl}'`);
  }
  return apiUrl;
};

export const hasMapsKey = () => Boolean(Config.GOOGLE_MAPS_API_KEY);
