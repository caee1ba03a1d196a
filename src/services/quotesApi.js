import {api} from './api';
import {definePagedQuery} from './pagination';
import {invalidateJob, provideJobTag} from './tags';

/** @import {QuoteDetails, QuoteInput} from './generated/apiSchema' */

export const quotesApi = api.injectEndpoints({
  endpoints: build => ({
    listJobQuotes: build.query({
      query: jobId => ({url: `/jobs/${jobId}/quotes`}),
      providesTags: provideJobTag,
    }),
    listOwnQuotes: build.infiniteQuery(
      definePagedQuery(status => ({url: '/quotes', params: {status}}), ['JobList']),
    ),
    sendQuote: build.mutation({
      /** @param {{jobId: string, body: QuoteInput}} arg */
      query: ({jobId, body}) => ({method: 'post', url: `/jobs/${jobId}/quotes`, data: body}),
      invalidatesTags: invalidateJob,
    }),
    withdrawQuote: build.mutation({
      /** @param {QuoteDetails} quote */
      query: quote => ({method: 'post', url: `/quotes/${quote.id}/withdraw`}),
      invalidatesTags: invalidateJob,
    }),
  }),
});

export const {useListJobQuotesQuery, useSendQuoteMutation, useWithdrawQuoteMutation} = quotesApi;
