import type {
  EndpointBuilder,
  fakeBaseQuery,
  MutationDefinition,
  QueryDefinition,
} from '@reduxjs/toolkit/query';
import type {ApiFailure, Page, Route, RouteInput, RouteOutput} from '@seamlane/contract';
import type {TAG_TYPES} from './api';
import {callRoute, type StoreApi} from './callRoute';

type BaseQuery = ReturnType<typeof fakeBaseQuery<ApiFailure>>;
type Tag = (typeof TAG_TYPES)[number];
type Builder = EndpointBuilder<BaseQuery, Tag, 'api'>;
type RouteQuery<R extends Route> = QueryDefinition<
  EndpointArgument<R>,
  BaseQuery,
  Tag,
  RouteOutput<R>,
  'api'
>;
type RouteMutation<R extends Route> = MutationDefinition<
  EndpointArgument<R>,
  BaseQuery,
  Tag,
  RouteOutput<R>,
  'api'
>;
type EndpointArgument<R extends Route> = keyof RouteInput<R> extends never ? void : RouteInput<R>;

export const infiniteQueryOptions = {
  initialPageParam: null,
  getNextPageParam: (lastPage: Page<unknown>) => lastPage.nextCursor,
};

function createQueryFn<R extends Route>(route: R) {
  return (
    input: EndpointArgument<R>,
    storeApi: StoreApi,
  ): Promise<{data: RouteOutput<R>} | {error: ApiFailure}> =>
    callRoute(storeApi, route, (input ?? {}) as RouteInput<R>);
}

/**
 * Defines a query whose argument is the route's `{params, query, body}`. Its types come from `route`
 * alone, whereas `build.query` infers `any` as soon as one option is a callback.
 */
export function defineQuery<R extends Route>(
  build: Builder,
  route: R,
  options: Pick<RouteQuery<NoInfer<R>>, 'providesTags'> = {},
): RouteQuery<R> {
  return build.query<RouteOutput<R>, EndpointArgument<R>>({
    ...options,
    queryFn: createQueryFn(route),
  });
}

/** The counterpart of `defineQuery` for a route that changes data. */
export function defineMutation<R extends Route>(
  build: Builder,
  route: R,
  options: Pick<RouteMutation<NoInfer<R>>, 'invalidatesTags' | 'onQueryStarted'> = {},
): RouteMutation<R> {
  return build.mutation<RouteOutput<R>, EndpointArgument<R>>({
    ...options,
    queryFn: createQueryFn(route),
  });
}
