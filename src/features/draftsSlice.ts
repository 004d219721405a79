import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {signedOut} from './authSlice';

const initialState: {byUser: Record<string, Record<string, unknown>>} = {byUser: {}};

/** Unsent input that survives a restart. */
export const draftsSlice = createSlice({
  name: 'drafts',
  initialState,
  reducers: {
    /** An undefined `value` deletes the draft. */
    draftChanged(
      state,
      {payload: {userId, key, value}}: PayloadAction<{userId: string; key: string; value: unknown}>,
    ) {
      const {[key]: previousValue, ...otherDrafts} = state.byUser[userId] ?? {};
      state.byUser[userId] = value === undefined ? otherDrafts : {...otherDrafts, [key]: value};
    },
  },
  extraReducers: builder =>
    builder.addCase(signedOut, (state, {payload}) => {
      delete state.byUser[payload.userId];
    }),
});

export const {draftChanged} = draftsSlice.actions;
