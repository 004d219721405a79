import {deepStrictEqual} from 'node:assert';
import {
  buildRequest,
  type ApiFailure,
  type Route,
  type RouteInput,
  type RouteOutput,
} from '@seamlane/contract';
import axios from 'axios';

type CallInput<R extends Route> = RouteInput<R> & {file?: File; headers?: Record<string, string>};

/** A client that also checks each JSON response against the contract, including for undeclared fields. */
export function createApiClient(baseUrl: string, token?: string) {
  /** Returns the status, headers and body of any response. A binary body is a Buffer. */
  async function send<R extends Route>(route: R, input = {} as CallInput<R>) {
    const request = buildRequest(route, input);
    const {status, headers, data} = await axios.request({
      ...request,
      data: input.file ? axios.toFormData({file: input.file}, new FormData()) : request.data,
      baseURL: baseUrl,
      headers: {...(token && {Authorization: `Bearer ${token}`}), ...input.headers},
      responseType: 'arraybuffer',
      validateStatus: null,
      proxy: false,
    });
    const isSuccess = status < 300;
    if (isSuccess && typeof route.response !== 'object') {
      return {status, headers, body: route.response && data};
    }
    const body = JSON.parse(data.toString());
    if (isSuccess) {
      deepStrictEqual(body, route.response.parse(body));
    }
    return {status, headers, body};
  }

  return {
    send,
    /** Returns the response body, and throws unless the call succeeds. */
    async call<R extends Route>(route: R, input?: CallInput<R>): Promise<RouteOutput<R>> {
      const {status, body} = await send(route, input);
      if (status >= 300) {
        throw new Error(
          `${route.method} ${route.path} answered ${status}: ${JSON.stringify(body)}`,
        );
      }
      return body;
    },
    /** Returns the error with its status, and throws when the call succeeds. */
    async callExpectingFailure<R extends Route>(
      route: R,
      input?: CallInput<R>,
    ): Promise<ApiFailure> {
      const {status, body} = await send(route, input);
      if (status < 300) {
        throw new Error(`${route.method} ${route.path} answered ${status}, expected a failure`);
      }
      return {status, ...body.error};
    },
  };
}
