import {createSlice} from '@reduxjs/toolkit';

export const connectivitySlice = createSlice({
  name: 'connectivity',
  initialState: {hasNetwork: true, isServerReachable: true, refetchRequestCount: 0},
  reducers: {
    setHasNetwork: (state, {payload}) => {
      if (payload && !state.hasNetwork) {
        state.refetchRequestCount += 1;
      }
      state.hasNetwork = payload;
    },
    setServerReachable: (state, {payload}) => {
      state.isServerReachable = payload;
    },
    // Makes the focused screen refetch. Invalidating every tag would do that too, but RTK Query
    // then deletes the entries that no screen shows, which are the offline cache.
    requestRefetch: state => {
      state.refetchRequestCount += 1;
    },
  },
  selectors: {
    selectHasNetwork: state => state.hasNetwork,
    selectIsOnline: state => state.hasNetwork && state.isServerReachable,
    selectRefetchRequestCount: state => state.refetchRequestCount,
  },
});

export const {setHasNetwork, setServerReachable, requestRefetch} = connectivitySlice.actions;
export const {selectHasNetwork, selectIsOnline, selectRefetchRequestCount} =
  connectivitySlice.selectors;
