import {useTranslation} from 'react-i18next';
import {DetailScreen} from '~components/common';
import {OfferFormScreen} from '~components/offers';
import {useDraftForm} from '~hooks/useDraftForm';
import {useDraftSubmit} from '~hooks/useDraftSubmit';
import {useFeedJob} from '~hooks/usePostQueries';
import {getQuoteDraftKey} from '~redux/offerDrafts';
import {useSendQuoteMutation} from '~services/quotesApi';
import {QuoteFields} from './components/QuoteFields';
import {buildQuoteBody, getQuoteValues} from './quoteForm';
import {formatJobClosure} from './quoteFormat';

/** @param {{job: import('~services/generated/apiSchema').FeedJob}} props */
const QuoteForm = ({job}) => {
  const {t} = useTranslation();
  const [sendQuote] = useSendQuoteMutation();
  const draft = useDraftForm(
    getQuoteDraftKey(job.id),
    () => getQuoteValues(job.myQuote),
    'onChange',
  );

  const sendValues = (values, mediaKeys) =>
    sendQuote({jobId: job.id, body: buildQuoteBody(values, mediaKeys)}).unwrap();
  const submission = useDraftSubmit(draft, sendValues, t('quote.sent'));

  return (
    <OfferFormScreen
      title={job.myQuote?.status === 'sent' ? t('quote.edit') : t('quote.send')}
      subtitle={job.title}
      draft={draft}
      submission={submission}
      submitLabel={t('quote.send')}
      closedMessage={formatJobClosure(job)}>
      <QuoteFields job={job} />
    </OfferFormScreen>
  );
};

export const SendQuoteScreen = ({route}) => {
  const {t} = useTranslation();
  const [job, jobQuery] = useFeedJob(route.params.jobId);

  if (!job) {
    return <DetailScreen title={t('quote.send')} query={jobQuery} />;
  }
  return <QuoteForm job={job} />;
};
