import {configureStore} from '@reduxjs/toolkit';
import {persistReducer, persistStore} from 'redux-persist';
import {api} from '~services/api';
import {createHttpClient} from '~services/httpClient';
import {cacheTransform} from './cacheTransform';
import {connectivitySlice} from './connectivitySlice';
import {draftsSlice} from './draftsSlice';
import {marketSlice} from './marketSlice';
import {mediaSlice} from './mediaSlice';
import {preferencesSlice} from './preferencesSlice';
import {isSessionEnd} from './sessionActions';
import {sessionSlice} from './sessionSlice';
import {toastSlice} from './toastSlice';

/** A change to a stored shape raises this version and adds a `migrate` option to `persistSlice`. */
const STORAGE_VERSION = 1;

const resetCacheOnSessionEnd = store => next => action => {
  const result = next(action);
  if (isSessionEnd(action)) {
    store.dispatch(api.util.resetApiState());
  }
  return result;
};

/** @param {import('~context/platformTypes').Platform} platform */
export const createAppStore = platform => {
  // With a timeout, a slow read would rehydrate nothing and the next write would erase the drafts.
  const persistSlice = ({reducerPath, reducer}, options) =>
    persistReducer(
      {
        key: reducerPath,
        storage: platform.storage,
        version: STORAGE_VERSION,
        timeout: 0,
        ...options,
      },
      reducer,
    );

  const extraArgument = {
    platform,
    httpClient: createHttpClient(platform),
    flushStorage: () => persistor.flush(),
  };

  const store = configureStore({
    reducer: {
      api: persistSlice(api, {
        whitelist: ['queries'],
        transforms: [cacheTransform],
        stateReconciler: false,
      }),
      session: persistSlice(sessionSlice),
      market: persistSlice(marketSlice),
      preferences: persistSlice(preferencesSlice),
      drafts: persistSlice(draftsSlice),
      connectivity: connectivitySlice.reducer,
      media: mediaSlice.reducer,
      toast: toastSlice.reducer,
    },
    // Both development checks traverse the whole query cache on every action.
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument},
        immutableCheck: false,
        serializableCheck: false,
      }).concat(resetCacheOnSessionEnd, api.middleware),
  });
  const persistor = persistStore(store);

  return {store, persistor};
};
