import {createAction, isAnyOf} from '@reduxjs/toolkit';

/** The user signed out or deleted the account. Everything of that account is cleared. */
export const signOut = createAction('session/signOut');

/** The server rejected the token. Drafts stay until another account signs in. */
export const expireSession = createAction('session/expire');

export const isSessionEnd = isAnyOf(signOut, expireSession);
