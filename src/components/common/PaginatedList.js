import {useNavigation} from '@react-navigation/native';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, RefreshControl} from 'react-native';
import {useSelector} from 'react-redux';
import {useQueryRefresh} from '~hooks/useQueryRefresh';
import {selectIsOnline} from '~redux/connectivitySlice';
import {flattenPages, isLongList} from '~services/pagination';
import {Button} from './Button';
import {ErrorState} from './EmptyState';
import {Column} from './Layout';
import {OfflineBanner} from './OfflineBanner';
import {bodyStyle} from './ScrollBody';
import {Skeleton} from './Skeleton';

/** Renders an infinite query in each of its states. `header` stays above the items. */
export const PaginatedList = ({query, header, emptyState, renderItem, bottomPadding}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isOnline = useSelector(selectIsOnline);
  const refreshProps = useQueryRefresh(query);
  const {currentData, error, isFetching, hasNextPage} = query;
  const items = useMemo(() => flattenPages(currentData), [currentData]);

  const renderPlaceholder = () => {
    if (currentData) {
      return emptyState;
    }
    if (error && !isFetching) {
      return <ErrorState error={error} onRetry={query.refetch} />;
    }
    return <Skeleton lineCounts={[1, 1, 1]} />;
  };

  const loadNextPage = () => {
    if (hasNextPage && !isFetching) {
      query.fetchNextPage();
    }
  };

  const reloadLongListAtTop = ({nativeEvent: {contentOffset}}) => {
    const isUserAtTop = contentOffset.y <= 0 && navigation.isFocused();
    if (isUserAtTop && isOnline && isLongList(currentData)) {
      query.refetch({refetchCachedPages: false});
    }
  };

  const listHeader = (
    <Column gap="md">
      {currentData && <OfflineBanner updatedAt={query.fulfilledTimeStamp} />}
      {header}
    </Column>
  );

  return (
    <FlatList
      data={items}
      renderItem={renderItem}
      contentContainerStyle={bodyStyle}
      initialNumToRender={6}
      windowSize={9}
      onScroll={reloadLongListAtTop}
      onEndReached={loadNextPage}
      refreshControl={<RefreshControl {...refreshProps} />}
      ListEmptyComponent={renderPlaceholder()}
      ListHeaderComponent={isOnline && !header ? null : listHeader}
      ListFooterComponent={
        <Column style={{paddingBottom: bottomPadding}}>
          {hasNextPage && (
            <Button
              variant="link"
              label={t('common.showMore')}
              isBusy={isFetching}
              onPress={loadNextPage}
            />
          )}
        </Column>
      }
    />
  );
};
