import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Language} from '@seamlane/contract';
import {signedIn} from './authSlice';

export type ThemePreference = 'system' | 'light' | 'dark';

interface SettingsState {
  /** Null follows the device's language. */
  language: Language | null;
  theme: ThemePreference;
  lengthUnit: 'cm' | 'in';
}

const initialState: SettingsState = {language: null, theme: 'system', lengthUnit: 'cm'};

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    settingsChanged: (state, {payload}: PayloadAction<Partial<SettingsState>>) => ({
      ...state,
      ...payload,
    }),
  },
  extraReducers: builder =>
    builder.addCase(signedIn, (state, {payload}) => {
      state.language ??= payload.session.user.language;
    }),
});

export const {settingsChanged} = settingsSlice.actions;
