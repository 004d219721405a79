import {sessionRoutes} from '@seamlane/contract/sessions';
import type {AppThunk} from '../../store';
import {signedOut} from './authSlice';

/** Signs out on the device at once, and asks the server to revoke the token. */
export function signOut(): AppThunk {
  return (dispatch, getState, {apiClient}) => {
    const {token, session} = getState().auth;
    if (session) {
      dispatch(signedOut({userId: session.user.id}));
      void apiClient.request(sessionRoutes.signOut, {}, {token});
    }
  };
}
