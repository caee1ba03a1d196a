import {createTransform} from 'redux-persist';

export const MAX_PERSISTED_QUERY_COUNT = 80;
export const MAX_PERSISTED_PAGE_COUNT = 2;
// At two UTF-8 bytes per Arabic character, this stays under Android's 2 MB per storage entry.
export const MAX_PERSISTED_CHARACTER_COUNT = 750_000;

const trimPages = data =>
  data.pages
    ? {
        pages: data.pages.slice(0, MAX_PERSISTED_PAGE_COUNT),
        pageParams: data.pageParams.slice(0, MAX_PERSISTED_PAGE_COUNT),
      }
    : data;

// RTK Query drops a `pending` entry on rehydration, so each entry with data is stored as `fulfilled`.
const createPersistedEntry = ({endpointName, originalArgs, fulfilledTimeStamp, data}) => ({
  status: 'fulfilled',
  endpointName,
  originalArgs,
  fulfilledTimeStamp,
  data: trimPages(data),
});

const selectRecentQueries = queries => {
  const recentEntries = Object.entries(queries)
    .filter(([, entry]) => entry.data)
    .sort(([, first], [, second]) => second.fulfilledTimeStamp - first.fulfilledTimeStamp)
    .slice(0, MAX_PERSISTED_QUERY_COUNT);

  const persistedQueries = {};
  let characterCount = 0;
  for (const [cacheKey, entry] of recentEntries) {
    const persistedEntry = createPersistedEntry(entry);
    characterCount += JSON.stringify(persistedEntry).length;
    if (characterCount > MAX_PERSISTED_CHARACTER_COUNT) {
      break;
    }
    persistedQueries[cacheKey] = persistedEntry;
  }
  return persistedQueries;
};

/**
 * Stores the most recently fetched queries with their tags, in the shape that RTK Query rehydrates.
 * The snapshot is written under the `queries` key.
 */
export const cacheTransform = createTransform(
  (queries, _key, apiState) => {
    const recentQueries = selectRecentQueries(queries);
    const tagEntries = Object.keys(recentQueries).map(cacheKey => [
      cacheKey,
      apiState.provided.keys[cacheKey] ?? [],
    ]);
    return {
      queries: recentQueries,
      mutations: {},
      provided: {keys: Object.fromEntries(tagEntries)},
    };
  },
  snapshot => snapshot,
  {whitelist: ['queries']},
);
