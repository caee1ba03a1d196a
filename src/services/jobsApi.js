import {api, cacheResponseAs, defineIdempotentPost} from './api';
import {definePagedQuery} from './pagination';
import {invalidateJob, invalidateOnResponse, provideJobTag} from './tags';

/** @import {JobInput} from './generated/apiSchema' */

const jobUpdateOptions = {
  onQueryStarted: cacheResponseAs('getJob'),
  invalidatesTags: invalidateJob,
};

export const jobsApi = api.injectEndpoints({
  endpoints: build => ({
    listJobs: build.infiniteQuery(definePagedQuery(() => ({url: '/jobs'}), ['JobList'])),
    getJob: build.query({query: jobId => ({url: `/jobs/${jobId}`}), providesTags: provideJobTag}),
    createJob: build.mutation({
      ...defineIdempotentPost('/jobs'),
      onQueryStarted: cacheResponseAs('getJob'),
      invalidatesTags: invalidateOnResponse(() => ['JobList', 'Account']),
    }),
    updateJob: build.mutation({
      /** @param {{jobId: string, body: JobInput}} arg */
      query: ({jobId, body}) => ({method: 'put', url: `/jobs/${jobId}`, data: body}),
      ...jobUpdateOptions,
    }),
    hireQuote: build.mutation({
      query: ({jobId, quoteId}) => ({method: 'post', url: `/jobs/${jobId}/hire`, data: {quoteId}}),
      ...jobUpdateOptions,
    }),
    cancelJob: build.mutation({
      query: ({jobId}) => ({method: 'post', url: `/jobs/${jobId}/cancel`}),
      ...jobUpdateOptions,
    }),
    completeJob: build.mutation({
      query: ({jobId}) => ({method: 'post', url: `/jobs/${jobId}/complete`}),
      ...jobUpdateOptions,
    }),
  }),
});

export const {
  useListJobsInfiniteQuery,
  useCreateJobMutation,
  useUpdateJobMutation,
  useHireQuoteMutation,
  useCancelJobMutation,
  useCompleteJobMutation,
} = jobsApi;
