import {getOwnerFields, getPublicFields} from './privacy';
import {getVoiceDuration} from './responses';

const getLowestPrice = prices => (prices.length > 0 ? Math.min(...prices) : null);

export const serializeQuote = quote => ({
  ...quote,
  voiceDurationSeconds: getVoiceDuration(quote.voiceKey),
});

export const serializePro = ({id, displayName, pro}) => {
  const {kind, verified, ratingAvg, ratingCount, jobsDone} = pro;
  return {id, displayName, kind, verified, ratingAvg, ratingCount, jobsDone};
};

export const serializeOwnJob = (database, job) => {
  const quotes = database.listQuotes(job);
  return {
    ...getOwnerFields(job),
    voiceDurationSeconds: getVoiceDuration(job.voiceKey),
    quoteCount: quotes.length,
    lowestPrice: getLowestPrice(quotes.map(quote => quote.price)),
    hiredPrice: quotes.find(quote => quote.id === job.hiredQuoteId)?.price ?? null,
  };
};

export const serializeFeedJob = (database, job, user) => {
  const quote = database.listQuotes(job).find(row => row.proId === user.id);
  return {
    ...getPublicFields(job, user),
    trade: job.trade,
    title: job.title,
    description: job.description,
    voiceKey: job.voiceKey,
    voiceDurationSeconds: getVoiceDuration(job.voiceKey),
    budgetMin: job.budgetMin,
    budgetMax: job.budgetMax,
    urgency: job.urgency,
    quoteCount: database.listQuotes(job).length,
    myQuote: quote ? serializeQuote(quote) : null,
  };
};

export const serializeOwnRequest = (database, request) => {
  const replies = database.listReplies(request);
  return {
    ...getOwnerFields(request),
    replyCount: replies.length,
    lowestPrice: getLowestPrice(replies.map(reply => reply.totalPrice)),
    acceptedPrice: replies.find(reply => reply.id === request.acceptedReplyId)?.totalPrice ?? null,
  };
};

export const serializeInboxRequest = (database, request, user) => {
  const reply = database.listReplies(request).find(row => row.shopId === user.id);
  return {
    ...getPublicFields(request, user),
    items: request.items,
    neededBy: request.neededBy,
    replyCount: database.listReplies(request).length,
    myReply: reply ?? null,
  };
};
