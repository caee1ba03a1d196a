import {getDeviceStateKey} from '../../dev/preview/deviceState';

/** Converts values such as `{cameraPermission: 'denied'}` to `localStorage` entries. */
export const createDeviceStateEntries = deviceState =>
  Object.entries(deviceState).map(([name, value]) => ({
    name: getDeviceStateKey(name),
    value: JSON.stringify(value),
  }));

/** Changes the simulated phone while the app is running, as the dev panel's switches do. */
export const updateDeviceState = (page, deviceState) =>
  page.evaluate(entries => {
    for (const {name, value} of entries) {
      localStorage.setItem(name, value);
      window.dispatchEvent(new StorageEvent('storage', {key: name}));
    }
  }, createDeviceStateEntries(deviceState));

/** Resolves with the `tel:`, `geo:` and `app-settings:` URLs that the app opened, oldest first. */
export const getOpenedLinks = page =>
  page.evaluate(
    key => JSON.parse(localStorage.getItem(key)) ?? [],
    getDeviceStateKey('openedLinks'),
  );

/** Resolves with everything that the app has written to the phone's storage, as one string. */
export const readStoredText = page => page.evaluate(() => Object.values(localStorage).join('\n'));
