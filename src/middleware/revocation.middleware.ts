import {createListenerMiddleware, type Middleware} from '@reduxjs/toolkit';
import {isRetryable} from '@seamlane/contract';
import {sessionRoutes} from '@seamlane/contract/sessions';
import {once} from 'es-toolkit';
import type {Services} from '../../models/services';
import {signedIn, signedOut, type AuthState} from '../features/authSlice';
import {networkChanged} from '../features/connectionSlice';

/**
 * Revokes the token of a user who signs out. Until the server answers, the token stays in
 * `signedOutTokenStore`, and the call is repeated at launch, at sign-in and when the network returns.
 */
export function createRevocationMiddleware({apiClient, signedOutTokenStore}: Services): Middleware {
  const {middleware, startListening} = createListenerMiddleware<{auth: AuthState}>();

  const loadTokens = once(async () => {
    const savedTokens = await signedOutTokenStore.read().catch(() => null);
    return new Set(savedTokens?.split(' '));
  });

  function saveTokens(tokens: Set<string>) {
    return tokens.size > 0
      ? signedOutTokenStore.write([...tokens].join(' '))
      : signedOutTokenStore.clear();
  }

  async function revokeTokens(tokens: Set<string>) {
    for (const token of tokens) {
      const {error} = await apiClient.request(sessionRoutes.signOut, {}, {token});
      if (!error || !isRetryable(error)) {
        tokens.delete(token);
        await saveTokens(tokens);
      }
    }
  }

  startListening({
    actionCreator: signedOut,
    async effect(_action, listenerApi) {
      const {token} = listenerApi.getOriginalState().auth;
      if (token !== null) {
        const tokens = (await loadTokens()).add(token);
        await saveTokens(tokens).finally(() => revokeTokens(tokens));
      }
    },
  });
  startListening({
    predicate: action => signedIn.match(action) || (networkChanged.match(action) && action.payload),
    effect: async () => revokeTokens(await loadTokens()),
  });
  return middleware as Middleware;
}
