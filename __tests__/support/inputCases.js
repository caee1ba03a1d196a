/** Input as people type or paste it. */

export const VALID_AMOUNTS = [
  ['250', 250],
  [' 250 ', 250],
  ['٢٥٠', 250],
  ['۲۵۰', 250],
  ['1,250', 1250],
  ['١٬٢٥٠', 1250],
  ['12.5', 12.5],
  ['12,5', 12.5],
  ['١٢٫٥', 12.5],
];

export const INVALID_AMOUNTS = [
  ['1.250', 'Use at most 2 decimal places.'],
  ['0', 'Enter a number above 0.'],
  ['-5', 'Enter a number above 0.'],
  ['1e3', 'Enter a number above 0.'],
  ['1,2,3', 'Enter a number above 0.'],
  ['10000001', 'The most you can enter is 10,000,000.'],
];

export const MARKUP_TEXTS = ['<b>', "'; --", '{{count}}', '$t(x)', 'AC & HVAC'];
