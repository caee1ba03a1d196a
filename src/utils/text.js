const ARABIC_SCRIPT_PATTERN = /[\u0600-\u06FF\u0750-\u077F\uFB50-\uFDFF\uFE70-\uFEFC]/;
const LETTER_PATTERN = /[A-Za-z\u0621-\u064A\u0671-\u06D3]/;
const FORMAT_CHARACTER_PATTERN = /[\u061C\u200B-\u200F\u202A-\u202E\u2066-\u2069\uFEFF]/g;
const ARABIC_INDIC_DIGITS = '٠١٢٣٤٥٦٧٨٩';
const URDU_DIGITS = '۰۱۲۳۴۵۶۷۸۹';

export const hasArabicScript = text => ARABIC_SCRIPT_PATTERN.test(text);

/** Returns the direction of the first letter of `text`, and `ltr` if it has no letter. */
export const detectDirection = text => {
  const [firstLetter = ''] = text.match(LETTER_PATTERN) ?? [];
  return hasArabicScript(firstLetter) ? 'rtl' : 'ltr';
};

/** Counts code points, as the server's length limits do. */
export const countCharacters = text => Array.from(text).length;

/**
 * Converts Arabic and Urdu digits, decimal point and comma to ASCII, and removes the invisible
 * direction marks that pasted text carries.
 */
export const normalizeNumericText = text =>
  text
    .replace(FORMAT_CHARACTER_PATTERN, '')
    .replace(/[٠-٩]/g, digit => ARABIC_INDIC_DIGITS.indexOf(digit))
    .replace(/[۰-۹]/g, digit => URDU_DIGITS.indexOf(digit))
    .replace(/[٫۔]/g, '.')
    .replace(/،/g, ',')
    .trim();

export const extractDigits = text => normalizeNumericText(text).replace(/\D/g, '');

export const convertToArabicNumerals = text =>
  text
    .replace(/\d/g, digit => ARABIC_INDIC_DIGITS[digit])
    .replace(/,/g, '٬')
    .replace(/\./g, '٫');

/** Arabic letters join, so an Arabic name gets one initial: the first letter after its article. */
export const getInitials = name => {
  const initialCount = hasArabicScript(name) ? 1 : 2;
  const words = name.replace(FORMAT_CHARACTER_PATTERN, '').trim().split(/\s+/);
  return words
    .slice(0, initialCount)
    .map(word => Array.from(word.replace(/^ال(?=..)/, ''))[0])
    .join('')
    .toUpperCase();
};

export const trimToNull = text => text.trim() || null;
