import './mockDeviceLibraries';

import BootSplash from 'react-native-bootsplash';
import Config from 'react-native-config';
import {getLocales} from 'react-native-localize';
import Restart from 'react-native-restart';

import {createNativePlatform} from '~native';
import {MapView} from '~native/MapView';

test.each([undefined, ''])('MapView is null when the Maps key is %p', mapsKey => {
  Config.GOOGLE_MAPS_API_KEY = mapsKey;

  expect(createNativePlatform().MapView).toBeNull();
});

test('MapView is provided when a Maps key is set', () => {
  Config.GOOGLE_MAPS_API_KEY = 'maps-key';

  expect(createNativePlatform().MapView).toBe(MapView);
});

test('storage returns a stored value', async () => {
  const {storage} = createNativePlatform();

  await storage.setItem('language', 'ur');

  expect(await storage.getItem('language')).toBe('ur');
});

test('getLanguageCodes keeps the order of the system languages', () => {
  getLocales.mockReturnValueOnce([
    {languageCode: 'ur', countryCode: 'PK', languageTag: 'ur-PK', isRTL: true},
    {languageCode: 'en', countryCode: 'GB', languageTag: 'en-GB', isRTL: false},
  ]);

  expect(createNativePlatform().locale.getLanguageCodes()).toEqual(['ur', 'en']);
});

test('restartApp does not forward a press event as the restart reason', () => {
  createNativePlatform().restartApp({nativeEvent: {}});

  expect(Restart.restart).toHaveBeenCalledWith();
});

test('the splash screen fades out', async () => {
  await createNativePlatform().splash.hide();

  expect(BootSplash.hide).toHaveBeenCalledWith({fade: true});
});
