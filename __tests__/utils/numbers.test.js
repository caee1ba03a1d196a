import {parseNumber, readNumber} from '~utils/numbers';

import {VALID_AMOUNTS} from '../support/inputCases';

describe.each([
  ...VALID_AMOUNTS,
  ['1 250', 1250],
  ['1,250.75', 1250.75],
  ['12,50,000', 1_250_000],
  ['10,000,000', 10_000_000],
  ['\u202A250\u202C', 250],
  ['.5', 0.5],
  ['12.', 12],
])('%p', (text, expected) => {
  test(`parseNumber returns ${expected}`, () => {
    expect(parseNumber(text, 2)).toEqual({value: expected});
  });

  test(`readNumber returns ${expected}`, () => {
    expect(readNumber(text)).toBe(expected);
  });
});

test.each(['-5', '1e3', '1,2,3', '1.2.3', '0x10', 'Infinity', '250 AED', '.'])(
  '%p is invalid',
  text => {
    expect(parseNumber(text, 2)).toEqual({value: null, error: 'invalid'});
  },
);

test('blank text has neither a value nor an error', () => {
  expect(parseNumber('  ', 2)).toEqual({value: null});
});

test.each(['1.250', '0,250'])('%p exceeds two decimals', text => {
  expect(parseNumber(text, 2).error).toBe('tooManyDecimals');
});

describe('with three decimals', () => {
  test('1.005 is exact', () => {
    expect(parseNumber('1.005', 3)).toEqual({value: 1.005});
  });

  test('1,250 is ambiguous', () => {
    expect(parseNumber('1,250', 3).error).toBe('ambiguous');
  });

  test('the Arabic thousands separator is not ambiguous', () => {
    expect(parseNumber('١٬٢٥٠', 3)).toEqual({value: 1250});
  });
});
