// Hermes has no `Intl.PluralRules`; without it i18next drops four of the six Arabic plural forms.
import 'intl-pluralrules';
import {createInstance} from 'i18next';
import {initReactI18next} from 'react-i18next';
import {DEFAULT_LANGUAGE, LANGUAGES} from '~config/languages';
import ar from './ar.json';
import en from './en.json';
import {localizeNumber} from './numerals';
import ur from './ur.json';

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  resources: {en: {translation: en}, ar: {translation: ar}, ur: {translation: ur}},
  lng: DEFAULT_LANGUAGE,
  fallbackLng: DEFAULT_LANGUAGE,
  interpolation: {escapeValue: false},
});

i18n.services.formatter.add('number', (value, language) => localizeNumber(value, language));

export const getLanguageDirection = () => LANGUAGES[i18n.language].direction;
