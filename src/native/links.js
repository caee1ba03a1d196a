import {Linking, Platform} from 'react-native';

const getDirectionsUrl = ({lat, lng}) =>
  Platform.OS === 'android'
    ? `geo:${lat},${lng}?q=${lat},${lng}`
    : `https://maps.apple.com/?daddr=${lat},${lng}`;

/** @type {import('~context/platformTypes').Links} */
export const links = {
  openPhoneCall: phone => Linking.openURL(`tel:${phone}`),
  openDirections: destination => Linking.openURL(getDirectionsUrl(destination)),
  openSettings: () => Linking.openSettings(),
};
