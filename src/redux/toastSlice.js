import {createSlice} from '@reduxjs/toolkit';
import {isSessionEnd} from './sessionActions';

/** The state is null or `{title, body?, icon?, tone?, target?}`. */
export const toastSlice = createSlice({
  name: 'toast',
  initialState: null,
  reducers: {
    showToast: (_state, {payload}) => payload,
    dismissToast: () => null,
  },
  extraReducers: builder => builder.addMatcher(isSessionEnd, () => null),
});

export const {showToast, dismissToast} = toastSlice.actions;
export const selectToast = state => state.toast;
