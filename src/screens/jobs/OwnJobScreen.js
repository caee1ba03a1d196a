import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner, Button, DetailScreen, IconButton} from '~components/common';
import {PostAgainButton} from '~components/posts';
import {useOwnJob} from '~hooks/usePostQueries';
import {useRefetchOnFocus} from '~hooks/useRefetchOnFocus';
import {JOB_DRAFT_KEY} from '~redux/draftsSlice';
import {formatJobClosure} from '~screens/quotes/quoteFormat';
import {useListJobQuotesQuery} from '~services/quotesApi';
import {HiredPro} from './components/HiredPro';
import {HireSheet} from './components/HireSheet';
import {JobSheet} from './components/JobSheet';
import {JobSummary} from './components/JobSummary';
import {OpenJobQuotes} from './components/OpenJobQuotes';
import {getJobValues} from './jobForm';

export const OwnJobScreen = ({route}) => {
  const {jobId} = route.params;
  const {t} = useTranslation();
  const [job, jobQuery] = useOwnJob(jobId);
  const quotesQuery = useListJobQuotesQuery(jobId);
  const [sheetName, setSheetName] = useState(null);
  const [quoteToHire, setQuoteToHire] = useState(null);
  useRefetchOnFocus(quotesQuery);

  if (!job) {
    return <DetailScreen title={t('job.ownTitle')} query={jobQuery} />;
  }

  const quotes = quotesQuery.currentData?.items;
  const quoteCount = quotes?.length ?? job.quoteCount;
  const isOpen = job.status === 'open';
  const hasPro = job.status === 'hired' || job.status === 'completed';
  const hasEnded = !isOpen && !hasPro;

  const renderMainAction = () => {
    if (job.status === 'hired') {
      return <Button label={t('job.complete')} onPress={() => setSheetName('complete')} />;
    }
    if (job.status === 'completed' && !job.review) {
      return <Button label={t('review.leave')} onPress={() => setSheetName('review')} />;
    }
    return (
      hasEnded && (
        <PostAgainButton draftKey={JOB_DRAFT_KEY} routeName="PostJob" values={getJobValues(job)} />
      )
    );
  };

  const menuButton = (isOpen || job.status === 'hired') && (
    <IconButton
      variant="header"
      icon="dots-horizontal"
      label={t('job.options')}
      onPress={() => setSheetName('menu')}
    />
  );

  return (
    <DetailScreen
      title={t('job.ownTitle')}
      actions={menuButton}
      footer={renderMainAction()}
      query={jobQuery}>
      {hasEnded && (
        <Banner tone="accent" icon="information-outline" message={formatJobClosure(job)} />
      )}
      <JobSummary job={job} hasComparison={isOpen && quoteCount > 0} hasPro={hasPro} />
      {isOpen && (
        <OpenJobQuotes
          job={job}
          quoteCount={quoteCount}
          quotesQuery={quotesQuery}
          onHire={setQuoteToHire}
        />
      )}
      {hasPro && <HiredPro job={job} quotes={quotes} />}
      <HireSheet quote={quoteToHire} onClose={() => setQuoteToHire(null)} />
      <JobSheet job={job} name={sheetName} onChange={setSheetName} />
    </DetailScreen>
  );
};
