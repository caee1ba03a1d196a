import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {Sheet} from '~components/common';
import {OfferConfirmation} from '~components/comparison';
import {useOwnJob} from '~hooks/usePostQueries';
import {selectToday} from '~redux/marketSlice';
import {convertQuoteToOffer} from '~screens/quotes/quoteFormat';
import {useHireQuoteMutation} from '~services/jobsApi';
import {useListJobQuotesQuery} from '~services/quotesApi';
import {formatName, isolateText} from '~translations';

const getUnavailableCode = (job, quote, currentQuotes) => {
  if (job.status === 'cancelled' || job.status === 'expired') {
    return 'job_not_open';
  }
  if (job.status !== 'open') {
    return 'job_already_hired';
  }
  return currentQuotes.some(({id}) => id === quote.id) ? null : 'quote_unavailable';
};

const HireConfirmation = ({quote, onClose, onHired}) => {
  const {t} = useTranslation();
  const today = useSelector(selectToday);
  // The sheet opens from the comparison, so the job and its quotes are cached.
  const [job] = useOwnJob(quote.jobId);
  const currentQuotes = useListJobQuotesQuery(quote.jobId).data.items;
  const [hireQuote] = useHireQuoteMutation();
  const otherQuoteCount = currentQuotes.length - 1;

  const confirmHire = async () => {
    await hireQuote({jobId: quote.jobId, quoteId: quote.id}).unwrap();
    onClose();
    onHired?.();
  };

  return (
    <OfferConfirmation
      offer={convertQuoteToOffer(quote, today)}
      unavailableCode={getUnavailableCode(job, quote, currentQuotes)}
      isChosen={job.hiredQuoteId === quote.id}
      onConfirm={confirmHire}
      onClose={onClose}
      texts={{
        title: t('hire.title', {name: isolateText(formatName(quote.pro.displayName))}),
        totalLabel: t('promise.youPayPro'),
        privacyMessage: t('hire.privacy'),
        declineMessage: otherQuoteCount > 0 && t('hire.othersDeclined', {count: otherQuoteCount}),
        confirmLabel: t('hire.confirm'),
      }}
    />
  );
};

/**
 * `quote` is the one that the client tapped, so an edit by the pro never changes the shown price.
 *
 * @param {{quote: import('~services/generated/apiSchema').QuoteWithPro | null}} props
 */
export const HireSheet = ({quote, onClose, onHired}) => (
  <Sheet isVisible={quote !== null} onClose={onClose}>
    {quote && <HireConfirmation key={quote.id} quote={quote} onClose={onClose} onHired={onHired} />}
  </Sheet>
);
