import {api} from './api';
import {definePagedQuery} from './pagination';
import {invalidateJob, invalidateOnResponse} from './tags';

/** @import {ReviewInput, WorkPhotoInput} from './generated/apiSchema' */

const invalidatePro = invalidateOnResponse(() => ['Pro']);

const prosApi = api.injectEndpoints({
  endpoints: build => ({
    getPro: build.query({query: proId => ({url: `/pros/${proId}`}), providesTags: ['Pro']}),
    listProReviews: build.infiniteQuery(
      definePagedQuery(proId => ({url: `/pros/${proId}/reviews`})),
    ),
    createReview: build.mutation({
      /** @param {ReviewInput} data */
      query: data => ({method: 'post', url: '/reviews', data}),
      invalidatesTags: invalidateJob,
    }),
    addWorkPhoto: build.mutation({
      /** @param {WorkPhotoInput} data */
      query: data => ({method: 'post', url: '/me/work-photos', data}),
      invalidatesTags: invalidatePro,
    }),
    deleteWorkPhoto: build.mutation({
      query: photoId => ({method: 'delete', url: `/me/work-photos/${photoId}`}),
      invalidatesTags: invalidatePro,
    }),
  }),
});

export const {
  useGetProQuery,
  useListProReviewsInfiniteQuery,
  useCreateReviewMutation,
  useAddWorkPhotoMutation,
  useDeleteWorkPhotoMutation,
} = prosApi;
