import {formatFieldNumber} from '~translations';
import {readNumber} from '~utils/numbers';
import {trimToNull} from '~utils/text';

/** @import {ReplyDetails, ReplyInput} from '~services/generated/apiSchema' */

const DEFAULT_DELIVERY_HOURS = 24;

/** @param {ReplyDetails | null} reply */
export const getReplyValues = reply => ({
  price: formatFieldNumber(reply?.totalPrice),
  deliveryHours: formatFieldNumber(reply?.deliveryHours ?? DEFAULT_DELIVERY_HOURS),
  note: reply?.note ?? '',
});

/** @returns {ReplyInput} */
export const buildReplyBody = values => ({
  totalPrice: readNumber(values.price),
  deliveryHours: readNumber(values.deliveryHours),
  note: trimToNull(values.note),
});
