import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {NoCommissionBanner, PaginatedList, TabScreen} from '~components/common';
import {NothingNearbyState} from '~components/offers';
import {selectAccount} from '~redux/sessionSlice';
import {useListInboxRequestsInfiniteQuery} from '~services/inboxApi';
import {formatDistance} from '~translations';
import {InboxRequestCard} from './components/InboxRequestCard';

const renderRequest = ({item}) => <InboxRequestCard request={item} />;

export const InboxScreen = () => {
  const {t} = useTranslation();
  const radius = formatDistance(useSelector(selectAccount).shop.radiusKm);
  const inboxQuery = useListInboxRequestsInfiniteQuery();

  return (
    <TabScreen title={t('tabs.Inbox')} subtitle={t('inbox.subtitle', {radius})}>
      <PaginatedList
        query={inboxQuery}
        renderItem={renderRequest}
        header={<NoCommissionBanner message={t('promise.replyForFree')} />}
        emptyState={
          <NothingNearbyState
            title={t('inbox.emptyTitle')}
            message={t('inbox.emptyMessage', {radius})}
          />
        }
      />
    </TabScreen>
  );
};
