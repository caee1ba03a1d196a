import {api} from './api';

const contactsApi = api.injectEndpoints({
  endpoints: build => ({
    getContact: build.query({
      /** @param {{jobId: string} | {requestId: string}} target */
      query: ({jobId, requestId}) => ({
        url: jobId ? `/jobs/${jobId}/contact` : `/requests/${requestId}/contact`,
      }),
      providesTags: (_result, _error, {jobId, requestId}) => [
        jobId ? {type: 'Job', id: jobId} : {type: 'Request', id: requestId},
      ],
    }),
  }),
});

export const {useGetContactQuery} = contactsApi;

export const prefetchContact = target => api.util.prefetch('getContact', target, {force: false});

/** Refetches every cached contact, so that one revoked while the app was closed is removed. */
export const revalidateContacts = () => (dispatch, getState) => {
  for (const target of api.util.selectCachedArgsForQuery(getState(), 'getContact')) {
    dispatch(api.util.prefetch('getContact', target, {force: true}));
  }
};
