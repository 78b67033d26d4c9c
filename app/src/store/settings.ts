import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Language} from '@workplace/core';
import type {NoticeKind} from '@workplace/core/events';

export interface SettingsState {
  /** Null follows the device. */
  language: Language | null;
  muted: NoticeKind[];
}

const initialState: SettingsState = {language: null, muted: []};

export const settings = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    changed: (state, {payload}: PayloadAction<Partial<SettingsState>>) => ({...state, ...payload}),
  },
});
