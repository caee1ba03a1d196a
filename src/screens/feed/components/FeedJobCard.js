import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {NearbyPostCard} from '~components/posts';
import {TRADE_ICONS} from '~config/catalog';
import {formatBudget, formatPrice} from '~translations';
import {UrgentBadge} from './UrgentBadge';

/** @param {{job: import('~services/generated/apiSchema').FeedJob}} props */
export const FeedJobCard = memo(({job}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const sentLabel =
    job.myQuote?.status === 'sent' &&
    t('feed.youQuoted', {price: formatPrice(job.myQuote.price, job.currency)});

  return (
    <NearbyPostCard
      post={job}
      icon={TRADE_ICONS[job.trade]}
      title={job.title}
      category={t(`trades.${job.trade}`)}
      badge={<UrgentBadge job={job} />}
      term={{label: t('feed.clientBudget'), value: formatBudget(job) ?? t('job.noBudget')}}
      offerLabel={t('quote.send')}
      sentLabel={sentLabel}
      onOpen={() => navigation.navigate('JobDetail', {jobId: job.id})}
      onOffer={() => navigation.navigate('SendQuote', {jobId: job.id})}
    />
  );
});
