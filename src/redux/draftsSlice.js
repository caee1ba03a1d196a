import {createSlice} from '@reduxjs/toolkit';
import {accountApi} from '~services/accountApi';
import {listAttachments} from '~utils/attachments';
import {signOut} from './sessionActions';

export const JOB_DRAFT_KEY = 'job';
export const REQUEST_DRAFT_KEY = 'request';

const initialState = {ownerId: null, valuesByKey: {}};

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState,
  reducers: {
    saveDraft: (state, {payload: {draftKey, values}}) => {
      state.valuesByKey[draftKey] = values;
    },
    removeDraft: (state, {payload: draftKey}) => {
      delete state.valuesByKey[draftKey];
    },
  },
  extraReducers: builder => {
    builder
      .addCase(signOut, () => initialState)
      .addMatcher(accountApi.endpoints.verifyCode.matchFulfilled, (state, {payload: {user}}) =>
        state.ownerId === user.id ? state : {...initialState, ownerId: user.id},
      );
  },
  selectors: {
    selectDraft: (state, draftKey) => state.valuesByKey[draftKey],
    selectHasDraft: (state, draftKey) => draftKey in state.valuesByKey,
    selectDraftOwnerId: state => state.ownerId,
  },
});

export const {saveDraft, removeDraft} = draftsSlice.actions;
export const {selectDraft, selectHasDraft, selectDraftOwnerId} = draftsSlice.selectors;

/** Stores the drafts now. redux-persist writes on a timer, which Android pauses in the background. */
export const flushDrafts =
  () =>
  (_dispatch, _getState, {flushStorage}) =>
    flushStorage();

/** Deletes each draft file that no draft references. */
export const deleteUnusedDraftFiles =
  () =>
  async (_dispatch, getState, {platform: {draftFiles}}) => {
    const fileNames = await draftFiles.listFileNames();
    const usedFileNames = Object.values(getState().drafts.valuesByKey)
      .flatMap(listAttachments)
      .map(attachment => attachment.fileName);
    const unusedFileNames = fileNames.filter(fileName => !usedFileNames.includes(fileName));
    await Promise.all(unusedFileNames.map(fileName => draftFiles.deleteFile(fileName)));
  };
