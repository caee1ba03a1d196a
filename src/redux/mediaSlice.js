import {createSlice} from '@reduxjs/toolkit';

export const mediaSlice = createSlice({
  name: 'media',
  initialState: {activePlayerId: null, uploadProgressByFileName: {}},
  reducers: {
    startPlayback: (state, {payload: playerId}) => {
      state.activePlayerId = playerId;
    },
    stopPlayback: state => {
      state.activePlayerId = null;
    },
    setUploadProgress: (state, {payload: {fileName, fraction}}) => {
      state.uploadProgressByFileName[fileName] = fraction;
    },
    clearUploadProgress: state => {
      state.uploadProgressByFileName = {};
    },
  },
  selectors: {
    selectIsActivePlayer: (state, playerId) => state.activePlayerId === playerId,
    selectUploadProgress: (state, fileName) => state.uploadProgressByFileName[fileName],
  },
});

export const {startPlayback, stopPlayback, setUploadProgress, clearUploadProgress} =
  mediaSlice.actions;
export const {selectIsActivePlayer, selectUploadProgress} = mediaSlice.selectors;
