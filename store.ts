import {
  combineReducers,
  configureStore,
  type Reducer,
  type ThunkAction,
  type UnknownAction,
} from '@reduxjs/toolkit';
import {persistReducer, persistStore, type PersistConfig} from 'redux-persist';
import type {Services} from './models/services';
import {authSlice, tokenRestored} from './src/features/authSlice';
import {connectionSlice} from './src/features/connectionSlice';
import {draftsSlice} from './src/features/draftsSlice';
import {outboxSlice} from './src/features/outboxSlice';
import {settingsSlice} from './src/features/settingsSlice';
import {createAuthMiddleware} from './src/middleware/auth.middleware';
import {offlineCacheMiddleware} from './src/middleware/offlineCache.middleware';
import {createOutboxMiddleware} from './src/middleware/outbox.middleware';
import {createRevocationMiddleware} from './src/middleware/revocation.middleware';
import {api, CACHE_STORAGE_KEY} from './src/services/api';
import {createOfflineCacheStorage} from './src/services/offlineCache';

/** A change to the shape of saved state needs a higher version and a `migrate` step for its slice. */
const SAVED_STATE_VERSION = 1;

function createRootReducer({storage, cacheStore}: Services) {
  function persistSlice<State>(
    key: string,
    reducer: Reducer<State>,
    // redux-persist's typings omit its `deserialize` option.
    options: Partial<PersistConfig<State>> & {deserialize?: boolean} = {},
  ) {
    // With a timeout, a slow read would start from empty state and overwrite what was saved.
    const config = {key, storage, version: SAVED_STATE_VERSION, timeout: 0, ...options};
    return persistReducer(config, reducer) as unknown as Reducer<State>;
  }

  return combineReducers({
    auth: persistSlice('auth', authSlice.reducer, {whitelist: ['session']}),
    connection: persistSlice('connection', connectionSlice.reducer, {whitelist: ['clockOffsetMs']}),
    settings: persistSlice('settings', settingsSlice.reducer),
    drafts: persistSlice('drafts', draftsSlice.reducer),
    outbox: persistSlice('outbox', outboxSlice.reducer),
    api: persistSlice(CACHE_STORAGE_KEY, api.reducer, {
      whitelist: ['queries'],
      storage: createOfflineCacheStorage(cacheStore),
      serialize: false,
      deserialize: false,
      stateReconciler: false,
      throttle: 500,
    }),
  });
}

/** Resolves to a store that holds the saved state and the saved token. */
export async function loadStore(services: Services) {
  const store = configureStore({
    reducer: createRootReducer(services),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument: services},
        serializableCheck: false,
        immutableCheck: false,
      })
        .prepend(
          createAuthMiddleware(services),
          createRevocationMiddleware(services),
          createOutboxMiddleware(services.fileStore),
          offlineCacheMiddleware,
        )
        .concat(api.middleware),
  });
  const [token] = await Promise.all([
    // A keychain entry restored from another device cannot be decrypted, and counts as signed out.
    services.tokenStore.read().catch(() => null),
    new Promise<void>(resolve => persistStore(store, null, resolve)),
  ]);
  if (token && store.getState().auth.session) {
    store.dispatch(tokenRestored(token));
  }
  return store;
}

export type AppStore = Awaited<ReturnType<typeof loadStore>>;
export type RootState = ReturnType<ReturnType<typeof createRootReducer>>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, Services, UnknownAction>;
