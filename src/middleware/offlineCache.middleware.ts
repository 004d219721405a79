import type {Middleware} from '@reduxjs/toolkit';
import {api} from '../services/api';
import {isKeptOffline, type ApiState} from '../services/offlineCache';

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
