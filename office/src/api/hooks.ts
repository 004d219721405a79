import type {Route, RouteInput} from '@seamlane/contract';
import {sessionRoutes} from '@seamlane/contract/sessions';
import {keepPreviousData, useMutation, useQuery} from '@tanstack/react-query';
import {useRef} from 'react';
import {v4 as generateUuid} from 'uuid';
import {callRoute} from './callRoute';
import {LIVE_QUERY_KEY, refreshLiveQueries} from './queryClient';

interface RouteQueryOptions {
  enabled?: boolean;
  /** Shows the previous result while a changed filter or page loads. */
  keepsPreviousData?: boolean;
}

/** Reads `route`, and again after every mutation, socket event and reconnection. */
export function useRouteQuery<R extends Route>(
  route: R,
  input: RouteInput<R>,
  {enabled, keepsPreviousData}: RouteQueryOptions = {},
) {
  return useQuery({
    queryKey: [LIVE_QUERY_KEY, route.path, input],
    queryFn: ({signal}) => callRoute(route, input, {signal}),
    enabled,
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
  });
}

/** Retries of a creating call share an idempotency key until one succeeds, so they create one record. */
export function useRouteMutation<R extends Route>(route: R) {
  const idempotencyKey = useRef<string>(undefined);
  return useMutation({
    mutationFn(input: RouteInput<R>) {
      idempotencyKey.current ??= route.creates && generateUuid();
      return callRoute(route, input, {idempotencyKey: idempotencyKey.current});
    },
    onSuccess() {
      idempotencyKey.current = undefined;
    },
    onSettled: () => void refreshLiveQueries(),
  });
}

export function useCurrentStaff() {
  return useRouteQuery(sessionRoutes.getStaffSession, {}).data;
}
