/**
 * The state of the simulated phone. It is kept in `localStorage`, one JSON value per key, so that
 * the app, the dev panel and Playwright share it.
 */
const DEFAULT_STATE = {
  isOffline: false,
  hasMapsKey: true,
  cameraPermission: 'undetermined',
  microphonePermission: 'undetermined',
  locationPermission: 'undetermined',
  position: {lat: 25.1124, lng: 55.1986},
  layoutDirection: 'ltr',
  openedLinks: [],
};

export const getDeviceStateKey = name => `device:${name}`;

export const getDeviceState = name => {
  const storedValue = localStorage.getItem(getDeviceStateKey(name));
  return storedValue === null ? DEFAULT_STATE[name] : JSON.parse(storedValue);
};

export const setDeviceState = (name, value) => {
  const key = getDeviceStateKey(name);
  localStorage.setItem(key, JSON.stringify(value));
  // The browser sends `storage` events only to the other documents of the origin.
  window.dispatchEvent(new StorageEvent('storage', {key}));
};

export const subscribeToDeviceState = (name, listener) => {
  const handleStorageEvent = event => {
    if (event.key === getDeviceStateKey(name)) {
      listener(getDeviceState(name));
    }
  };
  window.addEventListener('storage', handleStorageEvent);
  return () => window.removeEventListener('storage', handleStorageEvent);
};
