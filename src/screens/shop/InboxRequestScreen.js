import {useTranslation} from 'react-i18next';
import {
  Banner,
  Button,
  Card,
  CardHeading,
  DetailScreen,
  GoBackButton,
  IconTile,
} from '~components/common';
import {AreaCard} from '~components/location';
import {OwnerContactCard} from '~components/offers';
import {PostPhotos} from '~components/posts';
import {useInboxRequest} from '~hooks/usePostQueries';
import {RequestItems} from '~screens/materials/components/RequestItems';
import {formatRequestClosure} from '~screens/materials/requestFormat';
import {formatRelativeTime} from '~translations';
import {OwnReply} from './components/OwnReply';

export const InboxRequestScreen = ({navigation, route}) => {
  const {requestId} = route.params;
  const {t} = useTranslation();
  const [request, requestQuery] = useInboxRequest(requestId);

  if (!request) {
    return <DetailScreen title={t('inbox.requestTitle')} query={requestQuery} />;
  }

  const reply = request.myReply;
  const isAcceptedShop = reply?.status === 'accepted' && request.status === 'accepted';
  const closedMessage = isAcceptedShop ? null : formatRequestClosure(request);

  const replyButton = request.status === 'open' && (
    <Button
      label={reply?.status === 'sent' ? t('reply.edit') : t('reply.send')}
      onPress={() => navigation.navigate('SendReply', {requestId})}
    />
  );

  return (
    <DetailScreen
      title={t('inbox.requestTitle')}
      footer={closedMessage ? <GoBackButton /> : replyButton}
      query={requestQuery}>
      {closedMessage && <Banner tone="accent" icon="information-outline" message={closedMessage} />}
      {isAcceptedShop && (
        <OwnerContactCard
          title={t('inbox.youAreAccepted')}
          target={{requestId}}
          price={reply.totalPrice}
          currency={reply.currency}
        />
      )}
      {reply && <OwnReply request={request} />}
      <Card>
        <CardHeading
          leading={<IconTile icon="truck-outline" />}
          title={t('request.itemCount', {count: request.items.length})}
          subtitle={formatRelativeTime(request.createdAt)}
        />
        <RequestItems request={request} />
      </Card>
      <PostPhotos post={request} />
      {!isAcceptedShop && (
        <AreaCard post={request} privacyMessage={t('inbox.addressAfterAccept')} />
      )}
    </DetailScreen>
  );
};
