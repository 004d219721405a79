import type {Middleware} from '@reduxjs/toolkit';
import {QueryStatus} from '@reduxjs/toolkit/query';
import {isRetryable, type ApiFailure} from '@seamlane/contract';
import {orderBy} from 'es-toolkit';
import {createTransform} from 'redux-persist';
import {api} from '../services/api';

type ApiState = ReturnType<typeof api.reducer>;
type Queries = ApiState['queries'];
type Query = NonNullable<Queries[string]>;

/** Android reads a stored value through a 2 MB window, and a character takes up to 3 bytes. */
const MAX_CACHE_CHARACTERS = 600_000;
const NON_EMPTY_SEARCH_ARGUMENT = /"search":"[^"]/;

function isKeptOffline(cacheKey: string, query: Query | undefined): boolean {
  const wasRefused = query?.error !== undefined && !isRetryable(query.error as ApiFailure);
  return query?.data !== undefined && !wasRefused && !NON_EMPTY_SEARCH_ARGUMENT.test(cacheKey);
}

/** Stops RTK Query from evicting the data of closed screens, which must still open offline. */
export const offlineCacheMiddleware: Middleware<object, {api: ApiState}> =
  store => next => action => {
    if (api.internalActions.removeQueryResult.match(action)) {
      const {queryCacheKey} = action.payload;
      if (isKeptOffline(queryCacheKey, store.getState().api.queries[queryCacheKey])) {
        return action;
      }
    }
    return next(action);
  };

/** Selects the most recently fetched responses that fit `MAX_CACHE_CHARACTERS`. */
function selectPersistedQueries(queries: Queries): Queries {
  const candidates = Object.entries(queries).filter(([cacheKey, query]) =>
    isKeptOffline(cacheKey, query),
  );
  const newestFirst = orderBy(candidates, [([, query]) => query?.fulfilledTimeStamp], ['desc']);
  const persisted: Queries = {};
  let remainingCharacters = MAX_CACHE_CHARACTERS;
  for (const [cacheKey, query] of newestFirst) {
    const characterCount = JSON.stringify(query).length;
    if (characterCount <= remainingCharacters) {
      remainingCharacters -= characterCount;
      persisted[cacheKey] = {...query, status: QueryStatus.fulfilled, error: undefined} as Query;
    }
  }
  return persisted;
}

export const offlineCacheTransform = createTransform(selectPersistedQueries, null, {
  whitelist: ['queries'],
});
