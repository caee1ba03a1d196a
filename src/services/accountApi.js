import {api} from './api';

/** @import {CodeVerificationInput, PreferencesInput, ProfileInput} from './generated/apiSchema' */

// Signing out waits for the server, and completes without it after this time.
const LOGOUT_TIMEOUT_MS = 5000;

export const accountApi = api.injectEndpoints({
  endpoints: build => ({
    requestCode: build.mutation({
      query: phone => ({method: 'post', url: '/auth/request', data: {phone}}),
    }),
    verifyCode: build.mutation({
      /** @param {CodeVerificationInput} data */
      query: data => ({method: 'post', url: '/auth/verify', data}),
    }),
    revokeSession: build.mutation({
      query: () => ({method: 'post', url: '/auth/logout', timeout: LOGOUT_TIMEOUT_MS}),
    }),
    getAccount: build.query({query: () => ({url: '/me'}), providesTags: ['Account']}),
    updatePreferences: build.mutation({
      /** @param {PreferencesInput} data */
      query: data => ({method: 'patch', url: '/me', data}),
    }),
    saveProfile: build.mutation({
      /** @param {ProfileInput} data */
      query: data => ({method: 'put', url: '/me/profile', data}),
      invalidatesTags: result => (result ? ['JobList', 'RequestList', 'Pro'] : []),
    }),
    deleteAccount: build.mutation({query: () => ({method: 'delete', url: '/me'})}),
  }),
});

export const {
  useRequestCodeMutation,
  useVerifyCodeMutation,
  useRevokeSessionMutation,
  useGetAccountQuery,
  useUpdatePreferencesMutation,
  useSaveProfileMutation,
  useDeleteAccountMutation,
} = accountApi;
