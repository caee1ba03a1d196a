import {skipToken} from '@reduxjs/toolkit/query';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner, Button, DetailScreen, PaginatedList, Screen, Section} from '~components/common';
import {useRefetchOnFocus} from '~hooks/useRefetchOnFocus';
import {HireSheet} from '~screens/jobs/components/HireSheet';
import {useGetProQuery, useListProReviewsInfiniteQuery} from '~services/prosApi';
import {useListJobQuotesQuery} from '~services/quotesApi';
import {formatPrice} from '~translations';
import {ProIdentityCard} from './components/ProIdentityCard';
import {ProReviewCard} from './components/ProReviewCard';
import {WorkGallery} from './components/WorkGallery';

const renderReview = ({item}) => <ProReviewCard review={item} />;

/** With the route parameter `jobId`, offers to hire the pro's quote on that job. */
export const ProProfileScreen = ({navigation, route}) => {
  const {proId, jobId} = route.params;
  const {t} = useTranslation();
  const proQuery = useGetProQuery(proId);
  const reviewsQuery = useListProReviewsInfiniteQuery(proId);
  const quotesQuery = useListJobQuotesQuery(jobId ?? skipToken);
  const [quoteToHire, setQuoteToHire] = useState(null);
  useRefetchOnFocus(proQuery);

  const pro = proQuery.currentData;
  if (!pro) {
    return <DetailScreen title={t('pro.title')} query={proQuery} />;
  }

  const quote = quotesQuery.data?.items.find(
    item => item.proId === proId && item.status === 'sent',
  );

  const footer = quote && (
    <Button
      label={t('hire.hireFor', {price: formatPrice(quote.price, quote.currency)})}
      onPress={() => setQuoteToHire(quote)}
    />
  );

  return (
    <Screen title={t('pro.title')} footer={footer}>
      <PaginatedList
        query={reviewsQuery}
        renderItem={renderReview}
        emptyState={<Banner tone="muted" icon="star-outline" message={t('pro.noReviews')} />}
        header={
          <>
            <ProIdentityCard pro={pro} />
            <WorkGallery photos={pro.workPhotos} />
            <Section title={t('pro.recentReviews')} />
          </>
        }
      />
      <HireSheet
        quote={quoteToHire}
        onClose={() => setQuoteToHire(null)}
        onHired={() => navigation.popTo('JobDetail', {jobId})}
      />
    </Screen>
  );
};
