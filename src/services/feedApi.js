import {api} from './api';
import {definePagedQuery} from './pagination';
import {provideJobTag, provideNearbyListTags} from './tags';

export const feedApi = api.injectEndpoints({
  endpoints: build => ({
    listFeedJobs: build.infiniteQuery(
      definePagedQuery(() => ({url: '/feed'}), provideNearbyListTags('JobList')),
    ),
    getFeedJob: build.query({
      query: jobId => ({url: `/feed/${jobId}`}),
      providesTags: provideJobTag,
    }),
  }),
});

export const {useListFeedJobsInfiniteQuery} = feedApi;
