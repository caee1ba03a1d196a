import {formatDate, i18n, joinFacts} from '~translations';
import {addDays} from '~utils/calendarDates';

/** @import {QuoteDetails, QuoteWithPro} from '~services/generated/apiSchema' */

const {t} = i18n;

const formatVisit = (visitDate, today) => {
  if (visitDate === today) {
    return t('quote.visitsToday');
  }
  return visitDate === addDays(today, 1)
    ? t('quote.visitsTomorrow')
    : t('quote.visitsOn', {date: formatDate(visitDate)});
};

/** @param {QuoteDetails} quote */
export const formatQuoteTerms = ({visitDate, days}, today) =>
  joinFacts(visitDate && formatVisit(visitDate, today), t('quote.workDays', {count: days}));

/**
 * Adds the fields that the comparison components read from any offer.
 *
 * @param {QuoteWithPro} quote
 */
export const convertQuoteToOffer = (quote, today) => ({
  ...quote,
  providerId: quote.proId,
  name: quote.pro.displayName,
  isVerified: quote.pro.verified,
  terms: formatQuoteTerms(quote, today),
});

/** A hired quote stays `hired`, so the job's status tells whether the work is done or cancelled. */
export const getQuoteDisplayStatus = (quote, job) =>
  quote.status === 'hired' ? job.status : quote.status;

/** Returns why a job takes no more quotes, or null for an open job. */
export const formatJobClosure = job =>
  job.status === 'open' ? null : t(`jobClosures.${job.status}`);
