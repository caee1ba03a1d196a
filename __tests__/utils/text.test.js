import {countCharacters, detectDirection, extractDigits, getInitials} from '~utils/text';

test.each(['١٢٣٤٥٦', '۱۲۳۴۵۶', '123 456'])('extractDigits reads %p as 123456', text => {
  expect(extractDigits(text)).toBe('123456');
});

test('countCharacters counts a surrogate pair once', () => {
  expect(countCharacters('tap \u{1F6B0}')).toBe(5);
});

test.each([
  ['Leaking sink', 'ltr'],
  ['تسرب في AC', 'rtl'],
  ['2 ٹونٹیاں', 'rtl'],
  ['AC لا يعمل', 'ltr'],
  ['٢٥٠', 'ltr'],
])('detectDirection(%p) is %s', (text, expected) => {
  expect(detectDirection(text)).toBe(expected);
});

test.each([
  [' imran  ali khan', 'IA'],
  ['Mariam', 'M'],
  ['النور للصيانة', 'ن'],
])('getInitials(%p) is %p', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});
