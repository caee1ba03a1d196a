import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {RefreshControl} from 'react-native';
import {useQueryRefresh} from '~hooks/useQueryRefresh';
import {EmptyState, ErrorState} from './EmptyState';
import {OfflineBanner} from './OfflineBanner';
import {Screen} from './Screen';
import {ScrollBody} from './ScrollBody';
import {Skeleton} from './Skeleton';

/**
 * A scrolling screen about one record. Without `children` it shows the state of `query`: loading,
 * failed, or a record that does not exist for this user.
 */
export const DetailScreen = ({query, children, ...screenProps}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const refreshProps = useQueryRefresh(query);

  const renderPlaceholder = () => {
    if (query.currentData === null) {
      return (
        <EmptyState
          illustration="unavailable"
          title={t('common.unavailableTitle')}
          message={t('common.unavailableMessage')}
          actionLabel={t('common.goBack')}
          onAction={() => navigation.goBack()}
        />
      );
    }
    if (query.error && !query.isFetching) {
      return <ErrorState error={query.error} onRetry={refreshProps.onRefresh} />;
    }
    return <Skeleton lineCounts={[0, 5]} />;
  };

  return (
    <Screen {...screenProps}>
      <ScrollBody refreshControl={<RefreshControl {...refreshProps} />}>
        {children && <OfflineBanner updatedAt={query.fulfilledTimeStamp} />}
        {children ?? renderPlaceholder()}
      </ScrollBody>
    </Screen>
  );
};
