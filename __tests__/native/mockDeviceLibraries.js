/** Mocks every device library. Import this file before the module under test. */

jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-localize', () => ({
  getLocales: jest.fn(() => [
    {languageCode: 'en', countryCode: 'AE', languageTag: 'en-AE', isRTL: false},
  ]),
}));
jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: {open: jest.fn(), dismiss: jest.fn(async () => true)},
}));
jest.mock('react-native-bootsplash', () => ({hide: jest.fn(async () => {})}));
// The library exports an empty object when .env is missing.
jest.mock('react-native-config', () => ({}));
jest.mock('react-native-file-access', () => require('./fakeFileAccess'));
jest.mock('react-native-geolocation-service', () => ({getCurrentPosition: jest.fn()}));
jest.mock('react-native-image-picker', () => ({launchImageLibrary: jest.fn()}));
jest.mock('react-native-maps', () => {
  const {Component} = require('react');

  class GoogleMap extends Component {
    animateCamera = jest.fn();

    render() {
      return null;
    }
  }
  return {__esModule: true, default: GoogleMap, PROVIDER_GOOGLE: 'google'};
});
jest.mock('react-native-nitro-sound', () => ({
  startRecorder: jest.fn(async filePath => `file://${filePath}`),
  stopRecorder: jest.fn(async () => 'recorder already stopped'),
  setSubscriptionDuration: jest.fn(),
  addRecordBackListener: jest.fn(),
  removeRecordBackListener: jest.fn(),
}));
jest.mock('react-native-restart', () => ({restart: jest.fn()}));
// react-native-video-player has no native code, so it runs unmocked on top of this.
jest.mock('react-native-video', () => {
  const {Component} = require('react');

  class Video extends Component {
    seek = jest.fn();
    resume = jest.fn();

    render() {
      return null;
    }
  }
  return {__esModule: true, default: Video};
});
jest.mock('react-native-vision-camera', () => ({
  Camera: 'Camera',
  CommonResolutions: {FHD_4_3: {width: 1440, height: 1920}},
  usePhotoOutput: jest.fn(),
}));

afterEach(() => {
  jest.clearAllMocks();
});
