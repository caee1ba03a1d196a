import {formatDeliveryTime, i18n} from '~translations';

/** @import {ReplyDetails, ReplyWithShop} from '~services/generated/apiSchema' */

/** @param {ReplyDetails} reply */
export const formatReplyTerms = reply =>
  i18n.t('reply.deliveryTerms', {time: formatDeliveryTime(reply.deliveryHours)});

/** An accepted reply stays `accepted`, so the request's status tells whether it was closed since. */
export const getReplyDisplayStatus = (reply, request) =>
  reply.status === 'accepted' ? request.status : reply.status;

/**
 * Adds the fields that the comparison components read from any offer.
 *
 * @param {ReplyWithShop} reply
 */
export const convertReplyToOffer = reply => ({
  ...reply,
  providerId: reply.shopId,
  name: reply.shop.shopName,
  price: reply.totalPrice,
  terms: formatReplyTerms(reply),
});
