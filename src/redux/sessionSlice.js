import {createSlice, isAnyOf} from '@reduxjs/toolkit';
import {accountApi} from '~services/accountApi';
import {expireSession, signOut} from './sessionActions';

/** @import {Account} from '~services/generated/apiSchema' */

const {verifyCode, getAccount, updatePreferences, saveProfile} = accountApi.endpoints;

/** @type {{token: string | null, account: Account | null, hasExpired: boolean}} */
const initialState = {token: null, account: null, hasExpired: false};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {},
  extraReducers: builder => {
    builder
      .addCase(signOut, () => initialState)
      .addCase(expireSession, () => ({...initialState, hasExpired: true}))
      .addMatcher(verifyCode.matchFulfilled, (_state, {payload}) => ({
        ...initialState,
        token: payload.token,
        account: payload.user,
      }))
      .addMatcher(
        isAnyOf(
          getAccount.matchFulfilled,
          updatePreferences.matchFulfilled,
          saveProfile.matchFulfilled,
        ),
        (state, {payload}) => {
          // A response without a role can only be older than the state, since the role is set once.
          if (payload?.role) {
            state.account = payload;
          }
        },
      );
  },
  selectors: {
    selectToken: state => state.token,
    selectAccount: state => state.account,
    selectRole: state => state.account?.role,
    selectHasSessionExpired: state => state.hasExpired,
    selectUnreadNotificationCount: state => state.account?.unreadNotificationCount,
  },
});

export const {
  selectToken,
  selectAccount,
  selectRole,
  selectHasSessionExpired,
  selectUnreadNotificationCount,
} = sessionSlice.selectors;
