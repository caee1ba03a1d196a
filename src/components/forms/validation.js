import {MAX_AMOUNT} from '~config/limits';
import {i18n} from '~translations';
import {parseNumber} from '~utils/numbers';
import {countCharacters} from '~utils/text';

// Each function returns the message for an invalid value, and undefined for a valid one.

const {t} = i18n;

export const validateLength = (text, {minLength = 0, maxLength = Infinity}) => {
  const length = countCharacters(text.trim());
  if (length < minLength) {
    return minLength === 1
      ? t('validation.required')
      : t('validation.tooShort', {count: minLength});
  }
  return length > maxLength ? t('validation.tooLong', {count: maxLength}) : undefined;
};

export const validateAmount = (text, {decimalCount, isOptional = false}) => {
  const {value, error} = parseNumber(text, decimalCount);
  if (error === 'tooManyDecimals') {
    return t('validation.tooManyDecimals', {count: decimalCount});
  }
  if (error === 'ambiguous') {
    return t('validation.ambiguousComma');
  }
  if (error || value === 0) {
    return t('validation.positiveNumber');
  }
  if (value === null) {
    return isOptional ? undefined : t('validation.required');
  }
  return value > MAX_AMOUNT ? t('validation.tooLarge', {max: MAX_AMOUNT}) : undefined;
};

export const validateInteger = (text, {min, max}) => {
  const {value} = parseNumber(text, 0);
  const isValid = value !== null && value >= min && value <= max;
  return isValid ? undefined : t('validation.integerRange', {min, max});
};
