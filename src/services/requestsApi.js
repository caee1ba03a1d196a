import {api, cacheResponseAs, defineIdempotentPost} from './api';
import {definePagedQuery} from './pagination';
import {invalidateOnResponse, invalidateRequest, provideRequestTag} from './tags';

/** @import {MaterialRequestInput} from './generated/apiSchema' */

const requestUpdateOptions = {
  onQueryStarted: cacheResponseAs('getRequest'),
  invalidatesTags: invalidateRequest,
};

export const requestsApi = api.injectEndpoints({
  endpoints: build => ({
    listRequests: build.infiniteQuery(
      definePagedQuery(() => ({url: '/requests'}), ['RequestList']),
    ),
    getRequest: build.query({
      query: requestId => ({url: `/requests/${requestId}`}),
      providesTags: provideRequestTag,
    }),
    createRequest: build.mutation({
      ...defineIdempotentPost('/requests'),
      onQueryStarted: cacheResponseAs('getRequest'),
      invalidatesTags: invalidateOnResponse(() => ['RequestList', 'Account']),
    }),
    updateRequest: build.mutation({
      /** @param {{requestId: string, body: MaterialRequestInput}} arg */
      query: ({requestId, body}) => ({method: 'put', url: `/requests/${requestId}`, data: body}),
      ...requestUpdateOptions,
    }),
    acceptReply: build.mutation({
      query: ({requestId, replyId}) => ({
        method: 'post',
        url: `/requests/${requestId}/accept`,
        data: {replyId},
      }),
      ...requestUpdateOptions,
    }),
    closeRequest: build.mutation({
      query: ({requestId}) => ({method: 'post', url: `/requests/${requestId}/close`}),
      ...requestUpdateOptions,
    }),
  }),
});

export const {
  useListRequestsInfiniteQuery,
  useCreateRequestMutation,
  useUpdateRequestMutation,
  useAcceptReplyMutation,
  useCloseRequestMutation,
} = requestsApi;
