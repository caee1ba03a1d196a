import {createApi} from '@reduxjs/toolkit/query/react';
import {REHYDRATE} from 'redux-persist';
import {executeQuery} from './httpClient';

/** Each `*Api.js` file adds the endpoints of one resource. */
export const api = createApi({
  reducerPath: 'api',
  baseQuery: executeQuery,
  tagTypes: [
    'Account',
    'Job',
    'JobList',
    'Request',
    'RequestList',
    'NewPost',
    'Pro',
    'NotificationList',
  ],
  // Entries without a subscriber are the offline cache; `cacheTransform` bounds what is stored.
  keepUnusedDataFor: Infinity,
  refetchOnMountOrArgChange: true,
  // The default waits until no request is pending, which would defer refetches during an upload.
  invalidationBehavior: 'immediately',
  extractRehydrationInfo: (action, {reducerPath}) =>
    action.type === REHYDRATE && action.key === reducerPath ? action.payload?.queries : undefined,
  endpoints: () => ({}),
});

/** Returns an `onQueryStarted` handler that caches a mutation's response as `endpointName(id)`. */
export const cacheResponseAs =
  endpointName =>
  async (_arg, {dispatch, queryFulfilled}) => {
    // The caller of the mutation handles a rejection.
    const [result] = await Promise.allSettled([queryFulfilled]);
    if (result.status === 'fulfilled') {
      const record = result.value.data;
      dispatch(api.util.upsertQueryEntries([{endpointName, arg: record.id, value: record}]));
    }
  };

/** Defines a `POST` that is safe to repeat. The result has `isRepeat` if the row existed already. */
export const defineIdempotentPost = url => ({
  query: ({body, idempotencyKey}) => ({
    method: 'post',
    url,
    data: body,
    headers: {'Idempotency-Key': idempotencyKey},
  }),
  transformResponse: (record, {status}) => ({...record, isRepeat: status === 200}),
});
