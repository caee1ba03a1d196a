import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {NoCommissionBanner, PaginatedList, TabScreen} from '~components/common';
import {NothingNearbyState} from '~components/offers';
import {selectAccount} from '~redux/sessionSlice';
import {useListFeedJobsInfiniteQuery} from '~services/feedApi';
import {formatDistance, formatList, joinFacts} from '~translations';
import {FeedJobCard} from './components/FeedJobCard';

const renderJob = ({item}) => <FeedJobCard job={item} />;

export const FeedScreen = () => {
  const {t} = useTranslation();
  const {trades, radiusKm} = useSelector(selectAccount).pro;
  const feedQuery = useListFeedJobsInfiniteQuery();
  const radius = formatDistance(radiusKm);
  const tradeNames = formatList(trades.map(trade => t(`trades.${trade}`)));

  return (
    <TabScreen title={t('feed.title')} subtitle={joinFacts(radius, tradeNames)}>
      <PaginatedList
        query={feedQuery}
        renderItem={renderJob}
        header={<NoCommissionBanner message={t('promise.quoteForFree')} />}
        emptyState={
          <NothingNearbyState
            title={t('feed.emptyTitle')}
            message={t('feed.emptyMessage', {radius})}
          />
        }
      />
    </TabScreen>
  );
};
