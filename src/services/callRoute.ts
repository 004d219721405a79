import type {Dispatch} from '@reduxjs/toolkit';
import type {ApiResult, RequestOptions} from '@seamlane/client';
import type {ApiFailure, Route, RouteInput, RouteOutput} from '@seamlane/contract';
import type {LocalFile, Services} from '../../models/services';
import {sessionExpired, type AuthState} from '../features/authSlice';
import {requestSettled} from '../features/connectionSlice';

/** The part of a thunk's or a query's API that a request needs. `extra` holds the services. */
interface StoreApi {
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
  if (result.error?.code === 'unauthenticated' && token !== null && token === getToken()) {
    dispatch(sessionExpired());
  }
  if (result.error && result.error.status >= 500) {
    crashReporter.reportError(
      new Error(`${route.method} ${route.path} answered ${result.error.status}`),
    );
  }
  return result;
}

type EndpointArgument<R extends Route> = keyof RouteInput<R> extends never ? void : RouteInput<R>;

/** Returns the `queryFn` of an endpoint whose argument is the route's `{params, query, body}`. */
export function createQueryFn<R extends Route>(route: R) {
  return (
    input: EndpointArgument<R>,
    storeApi: StoreApi,
  ): Promise<{data: RouteOutput<R>} | {error: ApiFailure}> =>
    callRoute(storeApi, route, (input ?? {}) as RouteInput<R>);
}
