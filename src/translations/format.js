import dayjs from 'dayjs';
import {parsePhoneNumberFromString} from 'libphonenumber-js/max';
import {addDays} from '~utils/calendarDates';
import {hasArabicScript} from '~utils/text';
import {getLanguageDirection, i18n} from './i18n';
import {localizeNumber, localizeNumerals} from './numerals';

const LEFT_TO_RIGHT_ISOLATE = '\u2066';
const FIRST_STRONG_ISOLATE = '\u2068';
const POP_ISOLATE = '\u2069';
const SIGN_IN_LIMIT_CODES = ['too_many_attempts', 'too_many_code_requests'];

const {t} = i18n;

/** Prevents a user's text from reordering a sentence that runs in the other direction. */
export const isolateText = text => {
  const hasOtherScript =
    getLanguageDirection() === 'rtl' ? /[A-Za-z]/.test(text) : hasArabicScript(text);
  return hasOtherScript ? `${FIRST_STRONG_ISOLATE}${text}${POP_ISOLATE}` : text;
};

export const isolateLeftToRight = text =>
  getLanguageDirection() === 'rtl' ? `${LEFT_TO_RIGHT_ISOLATE}${text}${POP_ISOLATE}` : text;

/** Joins independent facts, such as a trade and a time. Empty entries are skipped. */
export const joinFacts = (...facts) => facts.filter(Boolean).join(t('format.factSeparator'));

export const formatList = items => items.join(t('format.listSeparator'));

export const formatNumber = value => localizeNumber(value, i18n.language);

/** Returns the text for a number field: no digit grouping, and empty for null. */
export const formatFieldNumber = value => localizeNumerals(String(value ?? ''), i18n.language);

export const formatRating = rating =>
  localizeNumber(Math.round(rating * 10) / 10, i18n.language, 1);

export const formatAmount = amount =>
  localizeNumber(amount, i18n.language, Number.isInteger(amount) ? 0 : 2);

export const formatCurrency = currency => t(`currencies.${currency}`, {defaultValue: currency});

export const formatPrice = (amount, currency) =>
  t('format.price', {amount: formatAmount(amount), currency: formatCurrency(currency)});

/** Returns null for a job without a budget. */
export const formatBudget = ({budgetMin, budgetMax, currency}) => {
  if (budgetMin === null && budgetMax === null) {
    return null;
  }
  if (budgetMax === null) {
    return t('format.priceFrom', {price: formatPrice(budgetMin, currency)});
  }
  if (budgetMin === null) {
    return t('format.priceUpTo', {price: formatPrice(budgetMax, currency)});
  }
  if (budgetMin === budgetMax) {
    return formatPrice(budgetMin, currency);
  }
  return t('format.priceRange', {
    min: formatAmount(budgetMin),
    max: formatAmount(budgetMax),
    currency: formatCurrency(currency),
  });
};

/** Distances start from a location rounded to about 1 km, so decimals would mislead. */
export const formatDistance = distanceKm =>
  distanceKm < 1 ? t('format.underOneKm') : t('format.km', {distance: Math.round(distanceKm)});

export const formatQuantity = ({qty, unit}) => t(`quantities.${unit}`, {count: qty});

export const formatDeliveryTime = hourCount =>
  hourCount > 24 && hourCount % 24 === 0
    ? t('format.days', {count: hourCount / 24})
    : t('format.hours', {count: hourCount});

export const formatDuration = durationSeconds => {
  const wholeSeconds = Math.floor(durationSeconds);
  const seconds = String(wholeSeconds % 60).padStart(2, '0');
  return localizeNumerals(`${Math.floor(wholeSeconds / 60)}:${seconds}`, i18n.language);
};

/** Phone numbers keep Latin digits and left-to-right order in every language. */
export const formatPhone = phone =>
  isolateLeftToRight(parsePhoneNumberFromString(phone)?.formatInternational() ?? phone);

export const formatDate = dateOrTimestamp => {
  const date = dayjs(dateOrTimestamp);
  const values = {
    day: date.date(),
    month: t(`months.${date.month() + 1}`),
    year: localizeNumerals(String(date.year()), i18n.language),
  };
  const isYearAmbiguous = Math.abs(date.diff(dayjs(), 'month')) >= 6;
  return isYearAmbiguous ? t('format.dateWithYear', values) : t('format.date', values);
};

/** Both arguments have the format `YYYY-MM-DD`. `today` is the result of `selectToday`. */
export const formatCalendarDate = (date, today) => {
  if (date === today) {
    return t('format.today');
  }
  return date === addDays(today, 1) ? t('format.tomorrow') : formatDate(date);
};

/** Returns the clock time for a timestamp of today, and the date otherwise. */
export const formatTimestamp = timestamp =>
  dayjs(timestamp).isSame(dayjs(), 'day')
    ? localizeNumerals(dayjs(timestamp).format('H:mm'), i18n.language)
    : formatDate(timestamp);

export const formatRelativeTime = timestamp => {
  const countElapsed = unit => dayjs().diff(timestamp, unit);
  if (countElapsed('minute') < 1) {
    return t('format.justNow');
  }
  if (countElapsed('hour') < 1) {
    return t('format.minutesAgo', {count: countElapsed('minute')});
  }
  if (countElapsed('day') < 1) {
    return t('format.hoursAgo', {count: countElapsed('hour')});
  }
  if (countElapsed('week') < 1) {
    return t('format.daysAgo', {count: countElapsed('day')});
  }
  return formatDate(timestamp);
};

export const formatTimeLeft = expiresAt => {
  const dayCount = dayjs(expiresAt).diff(dayjs(), 'day', true);
  return dayCount < 1 ? t('format.lastDay') : t('format.daysLeft', {count: Math.round(dayCount)});
};

/** The server returns null as the name of a deleted account. */
export const formatName = name => name ?? t('common.deletedAccount');

/** @param {{code?: string, retryAfterSeconds?: number}} error */
export const formatError = ({code, retryAfterSeconds}) => {
  if (retryAfterSeconds && SIGN_IN_LIMIT_CODES.includes(code)) {
    const minuteCount = Math.ceil(retryAfterSeconds / 60);
    return minuteCount < 60
      ? t('format.retryAfterMinutes', {count: minuteCount})
      : t('format.retryAfterHours', {count: Math.ceil(minuteCount / 60)});
  }
  return t([`errors.${code}`, 'errors.internal_error']);
};
