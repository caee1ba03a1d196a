import {api} from './api';
import {definePagedQuery} from './pagination';
import {provideNearbyListTags, provideRequestTag} from './tags';

export const inboxApi = api.injectEndpoints({
  endpoints: build => ({
    listInboxRequests: build.infiniteQuery(
      definePagedQuery(() => ({url: '/inbox'}), provideNearbyListTags('RequestList')),
    ),
    getInboxRequest: build.query({
      query: requestId => ({url: `/inbox/${requestId}`}),
      providesTags: provideRequestTag,
    }),
  }),
});

export const {useListInboxRequestsInfiniteQuery} = inboxApi;
