import {useIsFocused} from '@react-navigation/native';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState, PaginatedList, Screen} from '~components/common';
import {
  useListNotificationsInfiniteQuery,
  useMarkNotificationsReadMutation,
} from '~services/notificationsApi';
import {flattenPages} from '~services/pagination';
import {NotificationRow} from './components/NotificationRow';

const renderNotification = ({item}) => <NotificationRow notification={item} />;

export const NotificationListScreen = ({navigation}) => {
  const {t} = useTranslation();
  const isFocused = useIsFocused();
  const notificationsQuery = useListNotificationsInfiniteQuery();
  const [markNotificationsRead] = useMarkNotificationsReadMutation();
  const {data, isSuccess, isFetching} = notificationsQuery;

  // The mutation marks every notification, so it waits for the refetch of a cached list.
  const isShowingUnread =
    isFocused && isSuccess && !isFetching && flattenPages(data).some(item => !item.isRead);

  useEffect(() => {
    if (isShowingUnread) {
      markNotificationsRead();
    }
  }, [isShowingUnread, markNotificationsRead]);

  return (
    <Screen title={t('notifications.title')}>
      <PaginatedList
        query={notificationsQuery}
        renderItem={renderNotification}
        emptyState={
          <EmptyState
            illustration="notifications"
            title={t('notifications.emptyTitle')}
            message={t('notifications.emptyMessage')}
            actionLabel={t('notifications.openSettings')}
            onAction={() => navigation.navigate('Settings')}
          />
        }
      />
    </Screen>
  );
};
