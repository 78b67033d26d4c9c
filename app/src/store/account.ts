import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Me} from '@workplace/core/accounts';

export interface AccountState {
  /** With no trailing slash. */
  serverUrl: string | null;
  me: Me | null;
  /** Whether the user has made their choice of company, which may have been Skip. */
  settled: boolean;
}

const initialState: AccountState = {serverUrl: null, me: null, settled: false};

export const account = createSlice({
  name: 'account',
  initialState,
  reducers: {
    restored: (_, {payload}: PayloadAction<AccountState>) => payload,
    serverChosen: (_, {payload}: PayloadAction<string | null>) => ({
      ...initialState,
      serverUrl: payload,
    }),
    userLoaded: (state, {payload: me}: PayloadAction<Me>) => ({
      ...state,
      me,
      settled: state.settled || me.company !== null,
    }),
    companySkipped: state => ({...state, settled: true}),
    signedOut: state => ({...initialState, serverUrl: state.serverUrl}),
  },
});

/** Names one user on one server. The queue, drafts and cache are each kept under it. */
export const accountKeyFor = (serverUrl: string | null, userId: string): string =>
  `${serverUrl}|${userId}`;
