import Geolocation from 'react-native-geolocation-service';

// The library's default timeout is infinite.
const POSITION_TIMEOUT_MS = 15_000;
const MAX_POSITION_AGE_MS = 10_000;

/** @type {import('~context/platformTypes').Platform['location']} */
export const location = {
  getCurrentPosition: () =>
    new Promise((resolve, reject) => {
      Geolocation.getCurrentPosition(
        ({coords}) => resolve({lat: coords.latitude, lng: coords.longitude}),
        ({code, message}) => reject(new Error(`Geolocation failed with code ${code}: ${message}`)),
        {enableHighAccuracy: true, timeout: POSITION_TIMEOUT_MS, maximumAge: MAX_POSITION_AGE_MS},
      );
    }),
};
