import {getDistanceKm, revealContact} from './privacy';
import {assertCondition, assertMediaExists, createPage, getRow} from './responses';
import {serializeInboxRequest, serializeOwnRequest} from './serializers';

const isInInbox = (request, user) =>
  request.status === 'open' && getDistanceKm(request, user) <= user.shop.radiusKm;

const getOwnRequest = ({database, user, pathId}) =>
  getRow(database.materialRequests, pathId, request => request.requesterId === user.id);

const getInboxRequest = ({database, user, pathId}) => {
  const hasReply = database.replies.some(row => row.requestId === pathId && row.shopId === user.id);
  return getRow(database.materialRequests, pathId, request => hasReply || isInInbox(request, user));
};

export const materialRoutes = {
  'POST /requests': ({database, user, body, idempotencyKey}) => {
    const existingRequest = database.materialRequests.find(
      request => request.idempotencyKey === idempotencyKey,
    );
    if (idempotencyKey && existingRequest) {
      return {data: serializeOwnRequest(database, existingRequest)};
    }
    assertMediaExists(database, body);
    const request = database.insertMaterialRequest({...body, requesterId: user.id, idempotencyKey});
    return {status: 201, data: serializeOwnRequest(database, request)};
  },

  'GET /requests': ({database, user, query}) => {
    const requests = database.materialRequests
      .filter(request => request.requesterId === user.id)
      .map(request => serializeOwnRequest(database, request));
    return {data: createPage(requests, query.cursor)};
  },

  'GET /requests/{id}': context => ({
    data: serializeOwnRequest(context.database, getOwnRequest(context)),
  }),

  'GET /inbox': ({database, user, query}) => {
    const requests = database.materialRequests
      .filter(request => isInInbox(request, user))
      .map(request => serializeInboxRequest(database, request, user));
    return {data: createPage(requests, query.cursor)};
  },

  'GET /inbox/{requestId}': context => ({
    data: serializeInboxRequest(context.database, getInboxRequest(context), context.user),
  }),

  'POST /requests/{id}/replies': context => {
    const {database, user, body} = context;
    const request = getInboxRequest(context);
    assertCondition(request.status === 'open', 409, 'request_not_open');
    database.replies = database.replies.filter(
      row => row.requestId !== request.id || row.shopId !== user.id,
    );
    const reply = database.insertReply({...body, requestId: request.id, shopId: user.id});
    return {status: 201, data: reply};
  },

  'GET /requests/{id}/replies': context => {
    const {database} = context;
    const items = database.listReplies(getOwnRequest(context)).map(reply => {
      const {shopName, categories} = getRow(database.users, reply.shopId).shop;
      return {...reply, shop: {id: reply.shopId, shopName, categories}};
    });
    return {data: {items, nextCursor: null}};
  },

  'GET /replies': ({database, user, query}) => {
    const replies = database.replies
      .filter(reply => reply.shopId === user.id && reply.status === query.status)
      .map(reply => {
        const request = getRow(database.materialRequests, reply.requestId);
        const {id, items, district, neededBy, status} = request;
        return {...reply, request: {id, items, district, neededBy, status}};
      });
    return {data: createPage(replies, query.cursor)};
  },

  'POST /requests/{id}/accept': context => {
    const {database, body} = context;
    const request = getOwnRequest(context);
    const isReplyActive = database.listReplies(request).some(reply => reply.id === body.replyId);
    assertCondition(!request.acceptedReplyId, 409, 'request_already_accepted');
    assertCondition(request.status === 'open', 409, 'request_not_open');
    assertCondition(isReplyActive, 409, 'reply_unavailable');
    database.acceptReply(request, body.replyId);
    return {data: serializeOwnRequest(database, request)};
  },

  'GET /requests/{id}/contact': ({database, user, pathId}) => {
    const request = getRow(database.materialRequests, pathId, row => row.status === 'accepted');
    const reply = getRow(database.replies, request.acceptedReplyId);
    const owner = getRow(database.users, request.requesterId);
    const provider = getRow(database.users, reply.shopId);
    const contact = revealContact({post: request, owner, provider, user});
    return {data: {...contact, jobId: null, requestId: request.id}};
  },
};
