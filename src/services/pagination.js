/** Defines an infinite query on a cursor-paged route. `getConfig(arg)` returns `{url, params?}`. */
export const definePagedQuery = (getConfig, providesTags) => ({
  query: ({queryArg, pageParam}) => {
    const {url, params} = getConfig(queryArg);
    return {url, params: {...params, cursor: pageParam}};
  },
  infiniteQueryOptions: {initialPageParam: null, getNextPageParam: page => page?.nextCursor},
  providesTags,
});

/** A page is null after a 403 or 404. */
export const flattenPages = data => data?.pages.flatMap(page => page?.items ?? []) ?? [];

/** Returns the cached items of a paged endpoint that takes no argument, without fetching. */
export const selectCachedItems = (state, endpoint) => flattenPages(endpoint.select()(state).data);
