import {createListenerMiddleware, isAnyOf, type Middleware} from '@reduxjs/toolkit';
import type {Services} from '../../models/services';
import {sessionExpired, sessionRefreshed, signedIn, signedOut} from '../features/authSlice';
import {api} from '../services/api';
import {sessionApi} from '../services/sessionApi';

/** Keeps the token store in step with the session, and empties the cache whenever the user changes. */
export function createAuthMiddleware({tokenStore, clearUserData}: Services): Middleware {
  const {middleware, startListening} = createListenerMiddleware();
  startListening({
    actionCreator: signedIn,
    async effect({payload}, {dispatch}) {
      dispatch(api.util.resetApiState());
      await tokenStore.write(payload.token);
    },
  });
  startListening({
    matcher: isAnyOf(signedOut, sessionExpired),
    async effect(_action, {dispatch}) {
      dispatch(api.util.resetApiState());
      await Promise.all([tokenStore.clear(), clearUserData()]);
    },
  });
  startListening({
    matcher: sessionApi.endpoints.getSession.matchFulfilled,
    effect({payload}, {dispatch}) {
      dispatch(sessionRefreshed(payload));
    },
  });
  return middleware;
}
