import BootSplash from 'react-native-bootsplash';

/** @type {import('~context/platformTypes').Platform['splash']} */
export const splash = {
  hide: () => BootSplash.hide({fade: true}),
};
