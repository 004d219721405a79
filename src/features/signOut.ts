import type {AppThunk} from '../../store';
import {signedOut} from './authSlice';

/** Signs out on the device at once, with or without a network. */
export function signOut(): AppThunk {
  return (dispatch, getState) => {
    const {session} = getState().auth;
    if (session) {
      dispatch(signedOut({userId: session.user.id}));
    }
  };
}
