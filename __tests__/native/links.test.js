import {Linking, Platform} from 'react-native';

import {links} from '~native/links';

test('openPhoneCall opens a tel: URL', async () => {
  await links.openPhoneCall('+971501234567');

  expect(Linking.openURL).toHaveBeenLastCalledWith('tel:+971501234567');
});

test.each([
  ['android', 'geo:25.2,55.27?q=25.2,55.27'],
  ['ios', 'https://maps.apple.com/?daddr=25.2,55.27'],
])('openDirections on %s opens %s', async (platformName, expectedUrl) => {
  jest.replaceProperty(Platform, 'OS', platformName);

  await links.openDirections({lat: 25.2, lng: 55.27});

  expect(Linking.openURL).toHaveBeenLastCalledWith(expectedUrl);
});

test('a URL without a handler rejects', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('Unable to open URL'));

  await expect(links.openPhoneCall('+971501234567')).rejects.toThrow('Unable to open URL');
});

test('openSettings opens the system settings of the app', async () => {
  await links.openSettings();

  expect(Linking.openSettings).toHaveBeenCalled();
});
