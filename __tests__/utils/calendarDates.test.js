import {addDays, getMarketDate} from '~utils/calendarDates';

const DUBAI_OFFSET_MINUTES = 240;

test.each([
  ['2027-03-10T23:59:00+04:00', '2027-03-10'],
  ['2027-03-11T00:30:00+04:00', '2027-03-11'],
])('the market date at %s is %s', (time, expected) => {
  jest.useFakeTimers({now: new Date(time)});

  expect(getMarketDate(DUBAI_OFFSET_MINUTES)).toBe(expected);
});

test('hoursFromNow can move the market date', () => {
  jest.useFakeTimers({now: new Date('2027-03-10T21:00:00+04:00')});

  expect(getMarketDate(DUBAI_OFFSET_MINUTES, 4)).toBe('2027-03-11');
});

test('addDays crosses the end of a year', () => {
  expect(addDays('2027-12-31', 1)).toBe('2028-01-01');
});
