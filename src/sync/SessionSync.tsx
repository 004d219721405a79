import {useCacheInvalidation} from './useCacheInvalidation';
import {useChatSync} from './useChatSync';
import {useLanguageSync} from './useLanguageSync';
import {useNotificationSync} from './useNotificationSync';
import {useServerConnection} from './useServerConnection';
import {useTechPackPrefetch} from './useTechPackPrefetch';

/** Runs the background work of a signed-in user. */
export function SessionSync() {
  useServerConnection();
  useCacheInvalidation();
  useChatSync();
  useNotificationSync();
  useTechPackPrefetch();
  useLanguageSync();
  return null;
}
