import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Session, SignInResult} from '@seamlane/contract/sessions';

export interface AuthState {
  /** Kept in the token store, never in the persisted state. */
  token: string | null;
  session: Session | null;
  /** The server ended the last session, which the Sign in screen explains. */
  hasExpired: boolean;
}

const initialState: AuthState = {token: null, session: null, hasExpired: false};

export const authSlice = createSlice({
  name: 'auth',
  initialState,
  reducers: {
    tokenRestored(state, {payload: token}: PayloadAction<string>) {
      state.token = token;
    },
    signedIn: (_state, {payload}: PayloadAction<SignInResult>) => ({...payload, hasExpired: false}),
    sessionRefreshed(state, {payload: session}: PayloadAction<Session>) {
      if (state.session?.user.id === session.user.id) {
        state.session = session;
      }
    },
    /** The user chose to leave, so their drafts and queued messages are deleted too. */
    signedOut: (_state, _action: PayloadAction<{userId: string}>) => initialState,
    sessionExpired: () => ({...initialState, hasExpired: true}),
  },
});

export const {tokenRestored, signedIn, sessionRefreshed, signedOut, sessionExpired} =
  authSlice.actions;
