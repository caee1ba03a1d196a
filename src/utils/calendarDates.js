import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';

dayjs.extend(utc);

const DATE_FORMAT = 'YYYY-MM-DD';

/** Returns the date in the market's time zone, whatever the phone's time zone is. */
export const getMarketDate = (utcOffsetMinutes, hoursFromNow = 0) =>
  dayjs.utc().add(utcOffsetMinutes, 'minute').add(hoursFromNow, 'hour').format(DATE_FORMAT);

export const addDays = (date, dayCount) => dayjs.utc(date).add(dayCount, 'day').format(DATE_FORMAT);
