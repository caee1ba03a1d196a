import {normalizeNumericText} from './text';

// Thousands (1,250,000) or South Asian lakh grouping (12,50,000).
const GROUPED_PATTERN = /^[1-9](\d{0,2}([,٬\s]\d{3})+|\d?(,\d{2})+,\d{3})(\.\d*)?$/;
const GROUP_SEPARATOR_PATTERN = /[,٬\s]/g;
const SINGLE_COMMA_GROUP_PATTERN = /^[1-9]\d{0,2},\d{3}$/;
const DECIMAL_PATTERN = /^(\d+\.?\d*|\.\d+)$/;

const convertToDecimalText = normalizedText =>
  GROUPED_PATTERN.test(normalizedText)
    ? normalizedText.replace(GROUP_SEPARATOR_PATTERN, '')
    : normalizedText.replace(',', '.');

/**
 * Parses an unsigned number as people type it. A comma that does not form a digit group is a decimal
 * separator, since some keypads have no point.
 *
 * @param {string} text
 * @param {number} maxDecimalCount
 * @returns {{value: number | null, error?: 'invalid' | 'ambiguous' | 'tooManyDecimals'}} `value` is
 *   null for blank text and with an error.
 */
export const parseNumber = (text, maxDecimalCount) => {
  const normalizedText = normalizeNumericText(text);
  if (normalizedText === '') {
    return {value: null};
  }
  if (maxDecimalCount >= 3 && SINGLE_COMMA_GROUP_PATTERN.test(normalizedText)) {
    return {value: null, error: 'ambiguous'};
  }

  const decimalText = convertToDecimalText(normalizedText);
  if (!DECIMAL_PATTERN.test(decimalText)) {
    return {value: null, error: 'invalid'};
  }

  const [, fraction = ''] = decimalText.split('.');
  if (fraction.length > maxDecimalCount) {
    return {value: null, error: 'tooManyDecimals'};
  }
  return {value: Number(decimalText)};
};

/** Returns the value of a field that `parseNumber` has validated, or null if it holds no number. */
export const readNumber = text => {
  const decimalText = convertToDecimalText(normalizeNumericText(text));
  return DECIMAL_PATTERN.test(decimalText) ? Number(decimalText) : null;
};

export const clampNumber = (value, min, max) => Math.min(Math.max(value, min), max);
