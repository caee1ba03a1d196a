import {isLongList} from './pagination';

export const provideJobTag = (_result, _error, jobId) => [{type: 'Job', id: jobId}];

export const provideRequestTag = (_result, _error, requestId) => [{type: 'Request', id: requestId}];

/** Builds the `providesTags` option of the feed or the inbox. */
export const provideNearbyListTags = listTag => data =>
  isLongList(data) ? [listTag] : [listTag, 'NewPost'];

const getJobTags = ({jobId}) => [{type: 'Job', id: jobId}, 'JobList', 'Account'];

const getRequestTags = ({requestId}) => [
  {type: 'Request', id: requestId},
  'RequestList',
  'Account',
];

/**
 * Builds an `invalidatesTags` option. A 4xx response invalidates too, since it implies a stale
 * cache. A network or server error does not: invalidation deletes entries that are needed offline.
 */
export const invalidateOnResponse = getTags => (_result, error, arg) =>
  !error || error.status < 500 ? getTags(arg) : [];

export const invalidateJob = invalidateOnResponse(getJobTags);

export const invalidateRequest = invalidateOnResponse(getRequestTags);

/** Returns the tags that a socket event makes stale. */
export const getEventTags = event => {
  if (event.type === 'job.created' || event.type === 'request.created') {
    return ['NewPost'];
  }
  return [...(event.jobId ? getJobTags(event) : getRequestTags(event)), 'NotificationList'];
};
