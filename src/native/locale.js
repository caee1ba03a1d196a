import {getLocales} from 'react-native-localize';

/** @type {import('~context/platformTypes').Platform['locale']} */
export const locale = {
  getLanguageCodes: () => getLocales().map(({languageCode}) => languageCode),
};
