import type {Dispatch} from '@reduxjs/toolkit';
import type {ApiResult, RequestOptions} from '@seamlane/client';
import type {Route, RouteInput, RouteOutput} from '@seamlane/contract';
import {sessionRoutes} from '@seamlane/contract/sessions';
import type {LocalFile, Services} from '../../models/services';
import {sessionExpired, type AuthState} from '../features/authSlice';
import {requestSettled} from '../features/connectionSlice';
import {api} from './api';

/** The part of a thunk's or a query's API that a request needs. `extra` holds the services. */
export interface StoreApi {
  dispatch: Dispatch;
  getState: () => unknown;
  extra: unknown;
  signal?: AbortSignal;
}

/** Calls `route` as the signed-in user. A 401 for the current token returns the app to Sign in. */
export async function callRoute<R extends Route>(
  {dispatch, getState, extra, signal}: StoreApi,
  route: R,
  input: RouteInput<R>,
  options?: Omit<RequestOptions<LocalFile>, 'token'>,
): Promise<ApiResult<RouteOutput<R>>> {
  const {apiClient, crashReporter} = extra as Services;
  const getToken = () => (getState() as {auth: AuthState}).auth.token;
  const token = getToken();
  const {serverTime, ...result} = await apiClient.request(route, input, {
    token,
    signal,
    ...options,
  });
  if (!signal?.aborted) {
    dispatch(
      requestSettled({
        isServerReachable: result.error?.code !== 'server_unreachable',
        clockOffsetMs: serverTime && serverTime - Date.now(),
      }),
    );
  }
  // The response of a previous user must not reach the cache of the current one.
  if (token !== null && getToken() !== null && token !== getToken()) {
    return {error: {status: 401, code: 'unauthenticated'}};
  }
  if (result.error?.code === 'unauthenticated' && token !== null && token === getToken()) {
    dispatch(sessionExpired());
  }
  // A 403 means that the role has changed. The refetched session hides the control.
  if (result.error?.status === 403 && route.path !== sessionRoutes.getSession.path) {
    dispatch(api.util.invalidateTags(['Session']));
  }
  if (result.error && result.error.status >= 500) {
    crashReporter.reportError(
      new Error(`${route.method} ${route.path} answered ${result.error.status}`),
    );
  }
  return result;
}
