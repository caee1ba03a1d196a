import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {useSelector} from 'react-redux';
import {OwnOfferCard} from '~components/offers';
import {selectToday} from '~redux/marketSlice';
import {formatReplyTerms, getReplyDisplayStatus} from '~screens/materials/replyFormat';
import {formatRequestTitle} from '~screens/materials/requestFormat';
import {addDays} from '~utils/calendarDates';

/** @import {ReplyWithRequest} from '~services/generated/apiSchema' */

/**
 * A request has no completed status, so a delivery counts as ongoing until its delivery time has
 * passed after the needed-by date. The request's screen shows the contact after that too.
 *
 * @param {ReplyWithRequest} reply
 */
export const getOngoingDeliveryTarget = (reply, today) => {
  const lastDate = addDays(reply.request.neededBy, Math.ceil(reply.deliveryHours / 24));
  const isOngoing = getReplyDisplayStatus(reply, reply.request) === 'accepted' && today <= lastDate;
  return isOngoing ? {requestId: reply.requestId} : null;
};

/** @param {{reply: ReplyWithRequest}} props */
export const OwnReplyCard = memo(({reply}) => {
  const navigation = useNavigation();
  const today = useSelector(selectToday);
  const {request} = reply;

  return (
    <OwnOfferCard
      offer={reply}
      icon="truck-outline"
      title={formatRequestTitle(request)}
      district={request.district}
      status={getReplyDisplayStatus(reply, request)}
      terms={formatReplyTerms(reply)}
      price={reply.totalPrice}
      contactTarget={getOngoingDeliveryTarget(reply, today)}
      onPress={() => navigation.navigate('RequestDetail', {requestId: request.id})}
    />
  );
});
