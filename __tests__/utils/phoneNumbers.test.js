import {containsPhone, parsePhone} from '~utils/phoneNumbers';

test.each([
  '050 123 4567',
  '(050) 123-4567',
  '+971 050 123 4567',
  '00971501234567',
  '٠٥٠١٢٣٤٥٦٧',
  '۰۵۰۱۲۳۴۵۶۷',
  '\u202A+971 50 123 4567\u202C',
])('parsePhone converts %p to E.164', text => {
  expect(parsePhone(text, 'AE')).toBe('+971501234567');
});

test('parsePhone accepts a number of another country', () => {
  expect(parsePhone('+92 301 2345678', 'AE')).toBe('+923012345678');
});

test.each(['50123', '', 'phone', '05012345678901'])('parsePhone rejects %p', text => {
  expect(parsePhone(text, 'AE')).toBeNull();
});

test.each([
  'call 0501234567',
  'call 050-120-4560',
  'WhatsApp +971 50 123 4567.',
  'اتصل على ٠٥٠١٢٣٤٥٦٧',
])('containsPhone finds a number in %p', text => {
  expect(containsPhone(text, 'AE')).toBe(true);
});

test.each(['budget 5000-6000', 'budget 2500-3000', 'tiles 600 x 600', 'before 12/03/2027'])(
  'containsPhone finds no number in %p',
  text => {
    expect(containsPhone(text, 'AE')).toBe(false);
  },
);
