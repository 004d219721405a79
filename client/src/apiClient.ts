import {
  buildRequest,
  parseApiFailure,
  SERVER_TIME_HEADER,
  UPLOAD_TIMEOUT_MS,
  type ApiFailure,
  type Route,
  type RouteInput,
  type RouteOutput,
} from '@seamlane/contract';
import axios, {isAxiosError} from 'axios';

export interface RequestOptions<Upload> {
  token: string | null;
  signal?: AbortSignal;
  idempotencyKey?: string;
  /** The content of an `upload` route. */
  file?: Upload;
  /** Receives the uploaded fraction, from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

export type ApiResult<Data> =
  {data: Data; error?: undefined} | {error: ApiFailure; data?: undefined};

export interface ApiClient<Upload> {
  /** Never rejects. `serverTime` is the server's clock in Unix milliseconds. */
  request<R extends Route>(
    route: R,
    input: RouteInput<R>,
    options: RequestOptions<Upload>,
  ): Promise<ApiResult<RouteOutput<R>> & {serverTime?: number}>;
}

const REQUEST_TIMEOUT_MS = 30_000;

/** `Upload` is the platform's representation of a file. */
export function createApiClient<Upload>(
  serverUrl: string,
  createUploadBody: (file: Upload) => FormData | Promise<FormData>,
): ApiClient<Upload> {
  const http = axios.create({baseURL: serverUrl, timeout: REQUEST_TIMEOUT_MS});

  return {
    async request<R extends Route>(
      route: R,
      input: RouteInput<R>,
      {token, signal, idempotencyKey, file, onProgress}: RequestOptions<Upload>,
    ) {
      try {
        const response = await http.request<RouteOutput<R>>({
          ...buildRequest(route, input),
          signal,
          responseType: route.response === 'binary' ? 'blob' : 'json',
          headers: {
            Authorization: token && `Bearer ${token}`,
            'Idempotency-Key': idempotencyKey,
            ...(file && {'Content-Type': 'multipart/form-data'}),
          },
          ...(file && {
            data: await createUploadBody(file),
            timeout: UPLOAD_TIMEOUT_MS,
            onUploadProgress: event => onProgress?.(event.progress ?? 0),
          }),
        });
        const serverTime = Number(response.headers[SERVER_TIME_HEADER]);
        // A Wi-Fi sign-in page answers 200 without the server's header.
        return serverTime ? {data: response.data, serverTime} : {error: parseApiFailure(undefined)};
      } catch (error) {
        return {error: parseApiFailure(isAxiosError(error) ? error.response : undefined)};
      }
    },
  };
}
