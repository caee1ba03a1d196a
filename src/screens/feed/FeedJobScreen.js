import {useTranslation} from 'react-i18next';
import {
  Banner,
  Button,
  Card,
  CardHeading,
  DetailScreen,
  GoBackButton,
  ValueRow,
} from '~components/common';
import {AreaCard} from '~components/location';
import {OwnerContactCard} from '~components/offers';
import {PostNote, PostPhotos} from '~components/posts';
import {useFeedJob} from '~hooks/usePostQueries';
import {formatJobClosure} from '~screens/quotes/quoteFormat';
import {formatBudget, formatRelativeTime, joinFacts} from '~translations';
import {OwnQuote} from './components/OwnQuote';
import {UrgentBadge} from './components/UrgentBadge';

export const FeedJobScreen = ({navigation, route}) => {
  const {jobId} = route.params;
  const {t} = useTranslation();
  const [job, jobQuery] = useFeedJob(jobId);

  if (!job) {
    return <DetailScreen title={t('feed.jobTitle')} query={jobQuery} />;
  }

  const quote = job.myQuote;
  const isHiredPro = quote?.status === 'hired' && job.status !== 'cancelled';
  const closedMessage = isHiredPro ? null : formatJobClosure(job);

  const quoteButton = job.status === 'open' && (
    <Button
      label={quote?.status === 'sent' ? t('quote.edit') : t('quote.send')}
      onPress={() => navigation.navigate('SendQuote', {jobId})}
    />
  );

  return (
    <DetailScreen
      title={t('feed.jobTitle')}
      footer={closedMessage ? <GoBackButton /> : quoteButton}
      query={jobQuery}>
      {closedMessage && <Banner tone="accent" icon="information-outline" message={closedMessage} />}
      {isHiredPro && (
        <OwnerContactCard
          title={t('feed.youAreHired')}
          target={{jobId}}
          price={quote.price}
          currency={quote.currency}
        />
      )}
      {quote && <OwnQuote job={job} />}
      <PostPhotos post={job} />
      <Card>
        <CardHeading
          title={job.title}
          subtitle={joinFacts(t(`trades.${job.trade}`), formatRelativeTime(job.createdAt))}
          trailing={<UrgentBadge job={job} />}
        />
        <PostNote record={job} text={job.description} />
        <ValueRow label={t('feed.clientBudget')} value={formatBudget(job) ?? t('job.noBudget')} />
      </Card>
      {!isHiredPro && <AreaCard post={job} privacyMessage={t('feed.addressAfterHire')} />}
    </DetailScreen>
  );
};
