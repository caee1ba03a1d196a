import {convertToArabicNumerals} from '~utils/text';

// The digits that `Intl` picks for Arabic depend on the phone's locale data, and Hermes on iOS
// ignores `numberingSystem`. Numbers are therefore formatted as en-US and then converted.
const numberFormats = [0, 1, 2, 3].map(
  minimumFractionDigits =>
    new Intl.NumberFormat('en-US', {minimumFractionDigits, maximumFractionDigits: 3}),
);

export const localizeNumerals = (text, language) =>
  language === 'ar' ? convertToArabicNumerals(text) : text;

export const localizeNumber = (value, language, minDecimalCount = 0) =>
  localizeNumerals(numberFormats[minDecimalCount].format(value), language);
