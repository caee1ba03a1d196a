import {useSelector} from 'react-redux';
import {feedApi} from '~services/feedApi';
import {inboxApi} from '~services/inboxApi';
import {jobsApi} from '~services/jobsApi';
import {selectCachedItems} from '~services/pagination';
import {requestsApi} from '~services/requestsApi';

/** Returns the user's own jobs and material requests from the cached lists. */
export const selectCachedOwnPosts = state => [
  ...selectCachedItems(state, jobsApi.endpoints.listJobs),
  ...selectCachedItems(state, requestsApi.endpoints.listRequests),
];

/**
 * Returns `[record, query]`. A list item has the shape of its detail, so the cached item is the
 * record until the detail is fetched.
 */
const useDetailQuery = (detailEndpoint, listEndpoint, id) => {
  const query = detailEndpoint.useQuery(id);
  const listItem = useSelector(state =>
    selectCachedItems(state, listEndpoint).find(item => item.id === id),
  );
  return [query.currentData === undefined ? listItem : query.currentData, query];
};

export const useOwnJob = jobId =>
  useDetailQuery(jobsApi.endpoints.getJob, jobsApi.endpoints.listJobs, jobId);

export const useFeedJob = jobId =>
  useDetailQuery(feedApi.endpoints.getFeedJob, feedApi.endpoints.listFeedJobs, jobId);

export const useOwnRequest = requestId =>
  useDetailQuery(requestsApi.endpoints.getRequest, requestsApi.endpoints.listRequests, requestId);

export const useInboxRequest = requestId =>
  useDetailQuery(
    inboxApi.endpoints.getInboxRequest,
    inboxApi.endpoints.listInboxRequests,
    requestId,
  );
