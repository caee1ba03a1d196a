import {parseCoordinates} from '~utils/coordinates';

test.each([
  '25.1124, 55.1986',
  '25.1124,55.1986',
  ' 25.1124 55.1986 ',
  '(25.1124, 55.1986)',
  '25.112401234, 55.198599876',
  '٢٥٫١١٢٤، ٥٥٫١٩٨٦',
  '۲۵.۱۱۲۴, ۵۵.۱۹۸۶',
  '\u202A25.1124, 55.1986\u202C',
  '25.1124° N, 55.1986° E',
  `25°06'44.64"N 55°11'54.96"E`,
])('parses %p', text => {
  expect(parseCoordinates(text)).toEqual({lat: 25.1124, lng: 55.1986});
});

test.each(['-33.5, -70.25', `33°30'S 70°15'W`])('parses %p as south and west', text => {
  expect(parseCoordinates(text)).toEqual({lat: -33.5, lng: -70.25});
});

test.each(['', '25.1124', '25,11', '90.1, 55.0', '25.0, 180.1', '25.1, 55.1, 3', 'Dubai'])(
  'rejects %p',
  text => {
    expect(parseCoordinates(text)).toBeNull();
  },
);
