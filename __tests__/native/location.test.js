import './mockDeviceLibraries';

import Geolocation from 'react-native-geolocation-service';

import {location} from '~native/location';

const reportPosition = onSuccess =>
  onSuccess({coords: {latitude: 25.2, longitude: 55.27, accuracy: 12}, timestamp: 0});

test('a position resolves as lat and lng', async () => {
  Geolocation.getCurrentPosition.mockImplementation(reportPosition);

  expect(await location.getCurrentPosition()).toEqual({lat: 25.2, lng: 55.27});
});

test('the request has a timeout', async () => {
  Geolocation.getCurrentPosition.mockImplementation(reportPosition);

  await location.getCurrentPosition();

  const [, , options] = Geolocation.getCurrentPosition.mock.lastCall;
  expect(options.timeout).toBe(15_000);
});

test('an error payload rejects as an Error', async () => {
  Geolocation.getCurrentPosition.mockImplementation((onSuccess, onError) =>
    onError({code: 3, message: 'Location request timed out.'}),
  );

  await expect(location.getCurrentPosition()).rejects.toThrow(
    'code 3: Location request timed out.',
  );
});
