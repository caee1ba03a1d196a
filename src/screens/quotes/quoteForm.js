import {formatFieldNumber} from '~translations';
import {getVoiceAttachment} from '~utils/attachments';
import {readNumber} from '~utils/numbers';
import {trimToNull} from '~utils/text';

/** @import {QuoteDetails, QuoteInput} from '~services/generated/apiSchema' */

/** @param {QuoteDetails | null} quote */
export const getQuoteValues = quote => ({
  price: formatFieldNumber(quote?.price),
  includesMaterials: quote?.includesMaterials ?? null,
  days: formatFieldNumber(quote?.days ?? 1),
  visitDate: quote?.visitDate ?? null,
  note: quote?.note ?? '',
  voice: quote && getVoiceAttachment(quote),
});

/** @returns {QuoteInput} */
export const buildQuoteBody = (values, {voiceKey}) => ({
  price: readNumber(values.price),
  includesMaterials: values.includesMaterials,
  days: readNumber(values.days),
  visitDate: values.visitDate,
  note: trimToNull(values.note),
  voiceKey,
});
