import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {EmptyState, TabScreen} from '~components/common';
import {OwnOfferList} from '~components/offers';
import {selectToday} from '~redux/marketSlice';
import {repliesApi} from '~services/repliesApi';
import {getOngoingDeliveryTarget, OwnReplyCard} from './components/OwnReplyCard';

const renderReply = ({item}) => <OwnReplyCard reply={item} />;

export const MyRepliesScreen = ({navigation}) => {
  const {t} = useTranslation();
  const today = useSelector(selectToday);

  const renderEmptyState = status => (
    <EmptyState
      illustration="offers"
      title={t(`emptyReplies.${status}.title`)}
      message={t(`emptyReplies.${status}.message`)}
      actionLabel={t('reply.openInbox')}
      onAction={() => navigation.navigate('Inbox')}
    />
  );

  return (
    <TabScreen title={t('tabs.MyReplies')} subtitle={t('promise.keepEverything')}>
      <OwnOfferList
        endpoint={repliesApi.endpoints.listOwnReplies}
        chosenStatus="accepted"
        getOngoingTarget={reply => getOngoingDeliveryTarget(reply, today)}
        renderItem={renderReply}
        renderEmptyState={renderEmptyState}
      />
    </TabScreen>
  );
};
