import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {EmptyState, NoCommissionBanner, PaginatedList, TabScreen} from '~components/common';
import {POST_BUTTON_CLEARANCE, PostButton, PostMenuButton} from '~components/posts';
import {selectRole} from '~redux/sessionSlice';
import {useListRequestsInfiniteQuery} from '~services/requestsApi';
import {OwnRequestCard} from './components/OwnRequestCard';

const renderRequest = ({item}) => <OwnRequestCard request={item} />;

export const MyRequestsScreen = ({navigation}) => {
  const {t} = useTranslation();
  const role = useSelector(selectRole);
  const requestsQuery = useListRequestsInfiniteQuery();
  const openForm = () => navigation.navigate('PostRequest');

  const emptyState = (
    <EmptyState
      illustration="materials"
      title={t('myRequests.emptyTitle')}
      message={t('myRequests.emptyMessage')}
      actionLabel={t('requestForm.title')}
      onAction={openForm}
    />
  );

  return (
    <TabScreen title={t('myRequests.title')} subtitle={t('myRequests.subtitle')}>
      <PaginatedList
        query={requestsQuery}
        renderItem={renderRequest}
        header={<NoCommissionBanner message={t('promise.payShop')} />}
        emptyState={emptyState}
        bottomPadding={POST_BUTTON_CLEARANCE}
      />
      {role === 'client' ? <PostMenuButton /> : <PostButton onPress={openForm} />}
    </TabScreen>
  );
};
