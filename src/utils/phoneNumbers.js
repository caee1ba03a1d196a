import {
  findPhoneNumbersInText,
  getExampleNumber,
  parsePhoneNumberFromString,
} from 'libphonenumber-js/max';
import mobileExamples from 'libphonenumber-js/mobile/examples';
import {normalizeNumericText} from './text';

/** Returns the number in E.164 format, or null if `text` is not a valid phone number. */
export const parsePhone = (text, country) => {
  const phoneNumber = parsePhoneNumberFromString(normalizeNumericText(text), country);
  return phoneNumber?.isValid() ? phoneNumber.number : null;
};

export const getExamplePhone = country =>
  getExampleNumber(country, mobileExamples).formatNational();

export const containsPhone = (text, country) =>
  findPhoneNumbersInText(normalizeNumericText(text), country).length > 0;
