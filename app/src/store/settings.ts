import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Language} from '@workplace/core';
import type {NoticeKind} from '@workplace/core/events';
import {account} from './account';

export interface SettingsState {
  /** Null follows the device. */
  language: Language | null;
  muted: NoticeKind[];
  /** The user who signed in last, and whose choice `muted` is. */
  userId: string | null;
}

const initialState: SettingsState = {language: null, muted: [], userId: null};

export const settings = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    changed: (state, {payload}: PayloadAction<Partial<SettingsState>>) => ({...state, ...payload}),
  },
  // Whoever takes over a device must not miss the reminders that its last user silenced.
  extraReducers: builder =>
    builder.addCase(account.actions.userLoaded, (state, {payload: {id}}) =>
      id === state.userId ? state : {...state, muted: [], userId: id},
    ),
});
