import {
  findPhoneNumbersInText,
  getExampleNumber,
  parsePhoneNumberFromString,
} from 'libphonenumber-js/max';
import mobileExamples from 'libphonenumber-js/mobile/examples';
import {normalizeNumericText} from './text';

// Two round amounts, such as 2500-3000, can also form a valid number without its national prefix.
const PRICE_RANGE_PATTERN = /^[1-9]\d*0\s*[-–]\s*[1-9]\d*0$/;

/** Returns the number in E.164 format, or null if `text` is not a valid phone number. */
export const parsePhone = (text, country) => {
  const phoneNumber = parsePhoneNumberFromString(normalizeNumericText(text), country);
  return phoneNumber?.isValid() ? phoneNumber.number : null;
};

export const getExamplePhone = country =>
  getExampleNumber(country, mobileExamples).formatNational();

export const containsPhone = (text, country) => {
  const normalizedText = normalizeNumericText(text);
  return findPhoneNumbersInText(normalizedText, country).some(
    ({startsAt, endsAt}) => !PRICE_RANGE_PATTERN.test(normalizedText.slice(startsAt, endsAt)),
  );
};
