import {QueryStatus, type InfiniteData} from '@reduxjs/toolkit/query';
import {isRetryable, type ApiFailure} from '@seamlane/contract';
import {isPlainObject, mapValues, orderBy} from 'es-toolkit';
import type {PersistedState, Storage} from 'redux-persist';
import type {CacheStore} from '../../models/services';
import type {api} from './api';

export type ApiState = ReturnType<typeof api.reducer>;
type Queries = ApiState['queries'];
type Query = NonNullable<Queries[string]>;

/** Each group has its own budget, so that browsing lists never evicts a tech pack or a chat. */
const CHARACTER_BUDGETS = {getTechPack: 2_500_000, getRecentMessages: 750_000, other: 1_250_000};
/** Android reads a stored value through a 2 MB window, and a character takes up to 3 bytes. */
const MAX_ENTRY_CHARACTERS = 600_000;
/** Keeps a long list within `MAX_ENTRY_CHARACTERS`. */
const MAX_SAVED_PAGES = 5;
const NON_EMPTY_SEARCH_ARGUMENT = /"search":"[^"]/;

export function isKeptOffline(cacheKey: string, query: Query | undefined): query is Query {
  const wasRefused = query?.error !== undefined && !isRetryable(query.error as ApiFailure);
  return query?.data !== undefined && !wasRefused && !NON_EMPTY_SEARCH_ARGUMENT.test(cacheKey);
}

function getBudgetName({endpointName}: Query): keyof typeof CHARACTER_BUDGETS {
  return endpointName === 'getTechPack' || endpointName === 'getRecentMessages'
    ? endpointName
    : 'other';
}

function truncatePages(data: unknown): unknown {
  if (!isPlainObject(data) || !('pageParams' in data)) {
    return data;
  }
  const {pages, pageParams} = data as InfiniteData<unknown, unknown>;
  return {pages: pages.slice(0, MAX_SAVED_PAGES), pageParams: pageParams.slice(0, MAX_SAVED_PAGES)};
}

const serializedQueries = new WeakMap<Query, string>();

function serializeQuery(query: Query): string {
  const json =
    serializedQueries.get(query) ??
    JSON.stringify({
      ...query,
      data: truncatePages(query.data),
      status: QueryStatus.fulfilled,
      error: undefined,
    });
  serializedQueries.set(query, json);
  return json;
}

/** Serializes the most recently fetched responses that fit `CHARACTER_BUDGETS`, by cache key. */
function serializeWithinBudgets(queries: Queries): Map<string, string> {
  const candidates = Object.entries(queries).flatMap(([cacheKey, query]) =>
    isKeptOffline(cacheKey, query) ? {cacheKey, query} : [],
  );
  const newestFirst = orderBy(candidates, [({query}) => query.fulfilledTimeStamp], ['desc']);
  const remainingCharacters = {...CHARACTER_BUDGETS};
  const entries = new Map<string, string>();
  for (const {cacheKey, query} of newestFirst) {
    const json = serializeQuery(query);
    const budgetName = getBudgetName(query);
    if (json.length <= Math.min(remainingCharacters[budgetName], MAX_ENTRY_CHARACTERS)) {
      remainingCharacters[budgetName] -= json.length;
      entries.set(cacheKey, json);
    }
  }
  return entries;
}

/**
 * A redux-persist storage engine for the unserialized API state. It keeps one entry of `cacheStore`
 * per response, and writes only the entries that changed.
 */
export function createOfflineCacheStorage(cacheStore: CacheStore): Storage {
  let savedEntries = new Map<string, string>();

  async function saveEntries(entries: Map<string, string>) {
    const removedKeys = [...savedEntries.keys()].filter(key => !entries.has(key));
    const changedEntries = [...entries].filter(([key, json]) => savedEntries.get(key) !== json);
    savedEntries = entries;
    await Promise.all([
      removedKeys.length > 0 && cacheStore.removeEntries(removedKeys),
      changedEntries.length > 0 && cacheStore.writeEntries(changedEntries),
    ]);
  }

  /** Also removes the entries that a failed read or write left out of `savedEntries`. */
  function clearEntries() {
    savedEntries = new Map();
    return cacheStore.clear();
  }

  return {
    async getItem() {
      savedEntries = new Map(await cacheStore.readEntries());
      const {_persist, ...queries} = mapValues(
        Object.fromEntries(savedEntries),
        json => JSON.parse(json) as unknown,
      );
      return {_persist, queries};
    },
    setItem(_key, {_persist, queries}: ApiState & NonNullable<PersistedState>) {
      const entries = serializeWithinBudgets(queries);
      return entries.size === 0
        ? clearEntries()
        : saveEntries(entries.set('_persist', JSON.stringify(_persist)));
    },
    removeItem: clearEntries,
  };
}
