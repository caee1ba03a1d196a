import {
  describeNotice,
  formatBudget,
  formatCalendarDate,
  formatDate,
  formatDeliveryTime,
  formatDistance,
  formatDuration,
  formatError,
  formatFieldNumber,
  formatPhone,
  formatPrice,
  formatRating,
  formatRelativeTime,
  formatTimeLeft,
  formatTimestamp,
  i18n,
  isolateText,
  joinFacts,
} from '~translations';
import {readNumber} from '~utils/numbers';

import {MARKUP_TEXTS} from '../support/inputCases';

// Times without an offset are local, so the results are the same in every time zone.
beforeEach(() => {
  jest.useFakeTimers({now: new Date('2027-03-10T12:00:00')});
  return i18n.changeLanguage('en');
});

describe.each([
  {
    formatValue: formatPrice,
    args: [1250, 'AED'],
    en: 'AED 1,250',
    ar: '١٬٢٥٠ د.إ',
    ur: '1,250 درہم',
  },
  {
    formatValue: formatPrice,
    args: [12.5, 'AED'],
    en: 'AED 12.50',
    ar: '١٢٫٥٠ د.إ',
    ur: '12.50 درہم',
  },
  {
    formatValue: formatPrice,
    args: [1.005, 'KWD'],
    en: 'KWD 1.005',
    ar: '١٫٠٠٥ د.ك',
    ur: '1.005 دینار',
  },
  {formatValue: formatPrice, args: [5, 'EUR'], en: 'EUR 5', ar: '٥ EUR', ur: '5 EUR'},
  {formatValue: formatRating, args: [4.96], en: '5.0', ar: '٥٫٠', ur: '5.0'},
  {formatValue: formatDistance, args: [3.6], en: '4 km', ar: '٤ كم', ur: '4 کلومیٹر'},
  {formatValue: formatDuration, args: [65.9], en: '1:05', ar: '١:٠٥', ur: '1:05'},
  {formatValue: formatDate, args: ['2027-03-15'], en: '15 Mar', ar: '١٥ مارس', ur: '15 مارچ'},
  {
    formatValue: formatDate,
    args: ['2026-03-01'],
    en: '1 Mar 2026',
    ar: '١ مارس ٢٠٢٦',
    ur: '1 مارچ 2026',
  },
  {formatValue: formatTimestamp, args: ['2027-03-10T09:05:00'], en: '9:05', ar: '٩:٠٥', ur: '9:05'},
  {formatValue: joinFacts, args: ['A', null, 'B'], en: 'A · B', ar: 'A، B', ur: 'A، B'},
])('$formatValue.name of $args', ({formatValue, args, ...expectedByLanguage}) => {
  test.each(Object.entries(expectedByLanguage))('in %s is %p', async (language, expected) => {
    await i18n.changeLanguage(language);

    expect(formatValue(...args).replaceAll('\u00A0', ' ')).toBe(expected);
  });
});

describe('English wording', () => {
  const formatBudgetRange = (budgetMin, budgetMax) =>
    formatBudget({budgetMin, budgetMax, currency: 'AED'});

  test.each([
    [formatBudgetRange, [200, null], 'From AED 200'],
    [formatBudgetRange, [null, 400], 'Up to AED 400'],
    [formatBudgetRange, [200, 400], 'AED 200–400'],
    [formatBudgetRange, [300, 300], 'AED 300'],
    [formatDistance, [0.9], 'Under 1 km'],
    [formatDeliveryTime, [24], '24 hours'],
    [formatDeliveryTime, [36], '36 hours'],
    [formatDeliveryTime, [48], '2 days'],
    [formatCalendarDate, ['2027-03-31', '2027-03-31'], 'Today'],
    [formatCalendarDate, ['2027-04-01', '2027-03-31'], 'Tomorrow'],
    [formatRelativeTime, ['2027-03-10T12:05:00'], 'Just now'],
    [formatRelativeTime, ['2027-03-10T11:01:00'], '59 min ago'],
    [formatRelativeTime, ['2027-03-10T11:00:00'], '1 hour ago'],
    [formatRelativeTime, ['2027-03-04T12:00:00'], '6 days ago'],
    [formatRelativeTime, ['2027-03-03T12:00:00'], '3 Mar'],
    [formatTimeLeft, ['2027-03-24T11:59:00'], '14 days left'],
    [formatTimeLeft, ['2027-03-11T11:00:00'], 'Last day'],
    [formatError, [{code: 'job_already_hired'}], 'This job has already been hired'],
    [formatError, [{code: 'code_of_newer_server'}], 'Something went wrong. Try again.'],
    [
      formatError,
      [{code: 'too_many_attempts', retryAfterSeconds: 5}],
      'Too many attempts. Wait 1 minute, then ask for a new code.',
    ],
    [
      formatError,
      [{code: 'too_many_code_requests', retryAfterSeconds: 3700}],
      'Too many attempts. Wait 2 hours, then ask for a new code.',
    ],
    [
      formatError,
      [{code: 'upload_limit_reached', retryAfterSeconds: 3700}],
      'You have uploaded a lot today. Try again tomorrow.',
    ],
  ])('%p of %j is %p', (formatValue, args, expected) => {
    expect(formatValue(...args).replaceAll('\u00A0', ' ')).toBe(expected);
  });
});

describe.each(['en', 'ar', 'ur'])('in %s', language => {
  beforeEach(() => i18n.changeLanguage(language));

  test('a number that is formatted for a field parses back to itself', () => {
    expect(readNumber(formatFieldNumber(1250.75))).toBe(1250.75);
  });

  test.each(MARKUP_TEXTS)('a sentence shows the name %p as typed', name => {
    expect(i18n.t('hire.title', {name, count: 2})).toContain(name);
  });
});

describe('text direction', () => {
  test.each(['ar', 'ur'])(
    'a phone number in %s has Latin digits and runs left to right',
    async language => {
      await i18n.changeLanguage(language);

      expect(formatPhone('+971501234567')).toMatch(/^\u2066\+971\s50\s123\s4567\u2069$/);
    },
  );

  test.each([
    ['en', 'تسرب', '\u2068تسرب\u2069'],
    ['en', 'Leak', 'Leak'],
    ['ar', 'Leak', '\u2068Leak\u2069'],
    ['ar', 'تسرب', 'تسرب'],
  ])('in %s, %p is isolated only if it runs the other way', async (language, text, expected) => {
    await i18n.changeLanguage(language);

    expect(isolateText(text)).toBe(expected);
  });
});

test('a notice of an unknown type gets a general title and keeps its target', () => {
  const requestId = crypto.randomUUID();

  expect(describeNotice({type: 'request.delivered', requestId})).toMatchObject({
    title: 'There is an update',
    target: {requestId},
  });
});
