import {createApiClient, type RequestOptions} from '@seamlane/client';
import type {Route, RouteInput, RouteOutput} from '@seamlane/contract';
import {getToken, setToken} from './token';

const apiClient = createApiClient(window.location.origin, (file: File) => {
  const body = new FormData();
  body.append('file', file);
  return body;
});

let clockOffsetMs = 0;

/** Returns the server's clock in Unix milliseconds. */
export function getServerTime(): number {
  return Date.now() + clockOffsetMs;
}

/** Calls `route` as the signed-in user. It rejects with an error that is also an `ApiFailure`. */
export async function callRoute<R extends Route>(
  route: R,
  input: RouteInput<R>,
  options?: Omit<RequestOptions<File>, 'token'>,
): Promise<RouteOutput<R>> {
  const token = getToken();
  const result = await apiClient.request(route, input, {...options, token});
  if (result.error) {
    if (result.error.code === 'unauthenticated' && token === getToken()) {
      setToken(null);
    }
    throw Object.assign(new Error(result.error.code), result.error);
  }
  clockOffsetMs = (result.serverTime ?? Date.now()) - Date.now();
  return result.data;
}
