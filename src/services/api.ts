import type {Action} from '@reduxjs/toolkit';
import {createApi, fakeBaseQuery} from '@reduxjs/toolkit/query/react';
import type {ApiFailure} from '@seamlane/contract';
import {REHYDRATE} from 'redux-persist';

export const CACHE_STORAGE_KEY = 'cache';

/**
 * `Order`, `Messages`, `Quotes`, `Steps` and `TechPack` take the thread id as their tag id. `Orders`
 * stands for which threads are in which section. A list whose last request failed provides
 * `FailedOrderList`, because RTK Query then drops the tags of its rows.
 */
export const TAG_TYPES = [
  'Session',
  'Account',
  'Application',
  'Team',
  'Profile',
  'AiDraft',
  'Orders',
  'Order',
  'FailedOrderList',
  'Messages',
  'Quotes',
  'Steps',
  'TechPack',
  'Stock',
  'StockRequests',
  'Notifications',
  'NotificationSettings',
  'Todo',
  'Scorecard',
] as const;

/**
 * Options for a list's infinite query hook. A list is at its top when it opens or is pulled down, so
 * it then fetches the first page and drops the rest. An invalidation still refetches every loaded page.
 */
export const LIST_QUERY_OPTIONS = {refetchCachedPages: false};

function isCacheRehydration(
  action: Action,
): action is Action & {payload?: {queries: Record<string, never>}} {
  return action.type === REHYDRATE && 'key' in action && action.key === CACHE_STORAGE_KEY;
}

/** Each `<area>Api.ts` injects its endpoints here. A screen shows cached data while it refetches. */
export const api = createApi({
  baseQuery: fakeBaseQuery<ApiFailure>(),
  tagTypes: TAG_TYPES,
  refetchOnMountOrArgChange: true,
  extractRehydrationInfo: action =>
    isCacheRehydration(action) && action.payload
      ? ({queries: action.payload.queries, mutations: {}, provided: {tags: {}, keys: {}}} as never)
      : undefined,
  endpoints: () => ({}),
});
