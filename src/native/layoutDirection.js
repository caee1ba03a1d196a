import {I18nManager} from 'react-native';

// Android writes the flags to disk asynchronously with no callback, and a restart kills the process.
export const FLAG_WRITE_DELAY_MS = 300;

/** @type {import('~context/platformTypes').LayoutDirection} */
export const layoutDirection = {
  getDirection: () => (I18nManager.isRTL ? 'rtl' : 'ltr'),
  setDirection: async direction => {
    const isRtl = direction === 'rtl';
    // `allowRTL(false)` keeps English left-to-right when the system language is right-to-left.
    I18nManager.allowRTL(isRtl);
    I18nManager.forceRTL(isRtl);
    await new Promise(resolve => setTimeout(resolve, FLAG_WRITE_DELAY_MS));
  },
};
