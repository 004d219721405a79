import {createApiClient, createSocket} from '@seamlane/client';
import type {Services} from '../../../models/services';
import {createCrashReporter} from '../crashReporter.service';
import {subscribeToNetwork} from '../network.service';
import {createSocketPushService} from '../push.service';
import {cacheStore} from './cache.service';
import {DatePicker} from './DatePicker';
import {createUploadBody, fileStore, prefetchImages} from './files.service';
import {createSystemNotifications} from './notifications.service';
import {pickers} from './pickers.service';
import {share} from './share.service';
import {createTokenStore, storage} from './storage.service';

/** The server names the DSN in the page. The SDK is downloaded only when there is one. */
async function loadSentry() {
  const dsn = document.querySelector<HTMLMetaElement>('meta[name=sentry-dsn]')?.content;
  return dsn ? (await import('./sentry')).startSentry(dsn) : null;
}

function preventUnload() {
  const listener = (event: BeforeUnloadEvent) => event.preventDefault();
  window.addEventListener('beforeunload', listener);
  return () => window.removeEventListener('beforeunload', listener);
}

export function createBrowserServices(): Services {
  const serverUrl = window.location.origin;
  const socket = createSocket(serverUrl);
  return {
    serverUrl,
    apiClient: createApiClient(serverUrl, createUploadBody),
    socket,
    push: createSocketPushService(socket, createSystemNotifications()),
    storage,
    cacheStore,
    tokenStore: createTokenStore('seamlane.token'),
    signedOutTokenStore: createTokenStore('seamlane.signedOutTokens'),
    // Images are served with `Vary: Authorization`, so the HTTP cache gives them to no other user.
    clearUserData: () => Promise.resolve(),
    subscribeToNetwork,
    preventUnload,
    pickers,
    fileStore,
    prefetchImages,
    share,
    crashReporter: createCrashReporter(loadSentry()),
    DatePicker,
    locale: {
      languageTag: navigator.language,
      timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    },
  };
}
