const MAX_SHORT_LIST_PAGE_COUNT = 2;

/** Defines an infinite query on a cursor-paged route. `getConfig(arg)` returns `{url, params?}`. */
export const definePagedQuery = (getConfig, providesTags) => ({
  query: ({queryArg, pageParam}) => {
    const {url, params} = getConfig(queryArg);
    return {url, params: {...params, cursor: pageParam}};
  },
  infiniteQueryOptions: {initialPageParam: null, getNextPageParam: page => page?.nextCursor},
  providesTags,
});

/**
 * A refetch requests every loaded page in sequence. A long list therefore skips it on focus and on
 * a new post, and `PaginatedList` reloads the first page when the user scrolls back to the top.
 */
export const isLongList = data => data?.pages?.length > MAX_SHORT_LIST_PAGE_COUNT;

/** A page is null after a 403 or 404. */
export const flattenPages = data => data?.pages.flatMap(page => page?.items ?? []) ?? [];

/** Returns the cached items of a paged endpoint that takes no argument, without fetching. */
export const selectCachedItems = (state, endpoint) => flattenPages(endpoint.select()(state).data);
