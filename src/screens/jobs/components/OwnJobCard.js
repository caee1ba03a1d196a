import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {OwnPostCard} from '~components/posts';
import {TRADE_ICONS} from '~config/catalog';

/** @param {{job: import('~services/generated/apiSchema').OwnerJob}} props */
export const OwnJobCard = memo(({job}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();

  return (
    <OwnPostCard
      post={job}
      icon={TRADE_ICONS[job.trade]}
      title={job.title}
      category={t(`trades.${job.trade}`)}
      offerCountLabel={t('job.quoteCount', {count: job.quoteCount})}
      agreedPrice={job.status === 'cancelled' ? null : job.hiredPrice}
      onPress={() => navigation.navigate('JobDetail', {jobId: job.id})}
    />
  );
});
