import {validateAmount, validateLength} from '~components/forms/validation';

import {INVALID_AMOUNTS} from '../support/inputCases';

describe('validateAmount', () => {
  test.each(INVALID_AMOUNTS)('rejects %p with %p', (text, expected) => {
    expect(validateAmount(text, {decimalCount: 2})).toBe(expected);
  });

  test.each(['0.01', '10000000'])('accepts the boundary value %p', text => {
    expect(validateAmount(text, {decimalCount: 2})).toBeUndefined();
  });

  test('requires a value', () => {
    expect(validateAmount(' ', {decimalCount: 2})).toBe('Fill this in.');
  });

  test('accepts blank text with isOptional', () => {
    expect(validateAmount(' ', {decimalCount: 2, isOptional: true})).toBeUndefined();
  });
});

describe('validateLength', () => {
  const limits = {minLength: 5, maxLength: 80};

  test.each(['     ', 'تسرب'])('rejects %p as too short', text => {
    expect(validateLength(text, limits)).toBe('Write at least 5 characters.');
  });

  test.each([5, 80])('accepts %i characters between spaces', length => {
    expect(validateLength(` ${'a'.repeat(length)} `, limits)).toBeUndefined();
  });

  test('rejects one character above maxLength', () => {
    expect(validateLength('a'.repeat(81), limits)).toBe('Use at most 80 characters.');
  });
});
