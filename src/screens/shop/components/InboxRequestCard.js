import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {NearbyPostCard} from '~components/posts';
import {selectToday} from '~redux/marketSlice';
import {formatRequestSize, formatRequestTitle} from '~screens/materials/requestFormat';
import {formatCalendarDate, formatPrice} from '~translations';

/** @param {{request: import('~services/generated/apiSchema').InboxRequest}} props */
export const InboxRequestCard = memo(({request}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const today = useSelector(selectToday);
  const sentLabel =
    request.myReply?.status === 'sent' &&
    t('inbox.youReplied', {price: formatPrice(request.myReply.totalPrice, request.currency)});

  return (
    <NearbyPostCard
      post={request}
      icon="truck-outline"
      title={formatRequestTitle(request)}
      category={formatRequestSize(request)}
      term={{label: t('request.neededBy'), value: formatCalendarDate(request.neededBy, today)}}
      offerLabel={t('reply.send')}
      sentLabel={sentLabel}
      onOpen={() => navigation.navigate('RequestDetail', {requestId: request.id})}
      onOffer={() => navigation.navigate('SendReply', {requestId: request.id})}
    />
  );
});
