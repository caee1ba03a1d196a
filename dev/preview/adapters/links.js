import {getDeviceState, setDeviceState} from '../deviceState';

const recordLink = async url => {
  setDeviceState('openedLinks', [...getDeviceState('openedLinks'), url]);
};

/**
 * Records each link for the dev panel and for tests, without navigating.
 *
 * @type {import('~context/platformTypes').Links}
 */
export const links = {
  openPhoneCall: phone => recordLink(`tel:${phone}`),
  openDirections: ({lat, lng}) => recordLink(`geo:${lat},${lng}`),
  openSettings: () => recordLink('app-settings:'),
};
