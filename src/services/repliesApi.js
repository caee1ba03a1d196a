import {api} from './api';
import {definePagedQuery} from './pagination';
import {invalidateRequest, provideRequestTag} from './tags';

/** @import {ReplyDetails, ReplyInput} from './generated/apiSchema' */

export const repliesApi = api.injectEndpoints({
  endpoints: build => ({
    listRequestReplies: build.query({
      query: requestId => ({url: `/requests/${requestId}/replies`}),
      providesTags: provideRequestTag,
    }),
    listOwnReplies: build.infiniteQuery(
      definePagedQuery(status => ({url: '/replies', params: {status}}), ['RequestList']),
    ),
    sendReply: build.mutation({
      /** @param {{requestId: string, body: ReplyInput}} arg */
      query: ({requestId, body}) => ({
        method: 'post',
        url: `/requests/${requestId}/replies`,
        data: body,
      }),
      invalidatesTags: invalidateRequest,
    }),
    withdrawReply: build.mutation({
      /** @param {ReplyDetails} reply */
      query: reply => ({method: 'post', url: `/replies/${reply.id}/withdraw`}),
      invalidatesTags: invalidateRequest,
    }),
  }),
});

export const {useListRequestRepliesQuery, useSendReplyMutation, useWithdrawReplyMutation} =
  repliesApi;
