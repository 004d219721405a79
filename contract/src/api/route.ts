import {compile} from 'path-to-regexp';
import * as z from 'zod';
import type {Permission} from './permissions';

export const API_PREFIX = '/api';

/** How long an upload may take on a poor connection. */
export const UPLOAD_TIMEOUT_MS = 15 * 60_000;

export interface Route {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** An Express path below `API_PREFIX`. Head office's paths start with `/office/`. */
  path: string;
  summary: string;
  permission: Permission;
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** The request is `multipart/form-data` with one part named `file`. */
  upload?: {maxBytes: number};
  /** The route answers 201 and honours the `Idempotency-Key` header. */
  creates?: true;
  /** A JSON schema, or `'binary'` for a download. A route without a response answers 204. */
  response?: z.ZodType | 'binary';
}

export function defineRoutes<const Routes extends Record<string, Route>>(routes: Routes): Routes {
  return routes;
}

/** Returns head office's copy of a supplier route. */
export function createOfficeRoute<R extends {path: string; permission: string}>({
  path,
  permission: _supplierPermission,
  ...route
}: R) {
  return {...route, path: `/office${path}`, permission: 'office.operate' as const};
}

type RequestPart = 'params' | 'query' | 'body';

/** What a client passes to call a route: only the parts that the route declares. */
export type RouteInput<R extends Route> = {[Part in RequestPart & keyof R]: z.input<R[Part]>};

/** The request parts of a route after validation. */
export type ParsedRouteInput<R extends Route> = {
  [Part in RequestPart & keyof R]: z.output<R[Part]>;
};

export type RouteOutput<R extends Route> = R extends {response: z.ZodType}
  ? z.output<R['response']>
  : R extends {response: 'binary'}
    ? Blob
    : void;

/** Returns the axios request for a route. `url` is relative to the server's origin. */
export function buildRequest<R extends Route>(route: R, input: RouteInput<R>) {
  const {
    params = {},
    query,
    body,
  } = input as {params?: Record<string, string | number>; query?: object; body?: unknown};
  const pathValues = Object.entries(params).map(([name, value]) => [name, String(value)] as const);
  return {
    method: route.method,
    url: API_PREFIX + compile(route.path)(Object.fromEntries(pathValues)),
    params: query,
    // Express parses an array from repeated keys without brackets.
    paramsSerializer: {indexes: null},
    data: body,
  };
}

/** A boolean query parameter, which arrives at the server as text. */
export const queryBooleanSchema = z.union([z.boolean(), z.stringbool()]);
