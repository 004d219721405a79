import {SENTRY_DSN, SERVER_URL} from '@env';
import AsyncStorage from '@react-native-async-storage/async-storage';
import {createApiClient, createSocket} from '@seamlane/client';
import {Image} from 'expo-image';
import {getLocales, getTimeZone} from 'react-native-localize';
import notifyKit from 'react-native-notify-kit';
import type {Services} from '../../../models/services';
import {createCrashReporter} from '../crashReporter.service';
import {subscribeToNetwork} from '../network.service';
import {createSocketPushService} from '../push.service';
import {cacheStore} from './cache.service';
import {DatePicker} from './DatePicker';
import {createUploadBody, fileStore} from './files.service';
import {createSystemNotifications} from './notifications.service';
import {pickers} from './pickers.service';
import {startSentry} from './sentry';
import {deleteDownloads, share} from './share.service';
import {createTokenStore} from './tokenStore.service';

function clearUserData() {
  return Promise.allSettled([
    Image.clearMemoryCache(),
    Image.clearDiskCache(),
    deleteDownloads(),
    notifyKit.cancelDisplayedNotifications(),
  ]);
}

export function createPhoneServices(): Services {
  if (!SERVER_URL) {
    throw new Error('SERVER_URL was not set when the app was built. See .env.example.');
  }
  const serverUrl = SERVER_URL.replace(/\/$/, '');
  const socket = createSocket(serverUrl);
  return {
    serverUrl,
    apiClient: createApiClient(serverUrl, createUploadBody),
    socket,
    push: createSocketPushService(socket, createSystemNotifications()),
    storage: AsyncStorage,
    cacheStore,
    tokenStore: createTokenStore('seamlane.session'),
    signedOutTokenStore: createTokenStore('seamlane.signedOutTokens'),
    clearUserData,
    subscribeToNetwork,
    pickers,
    fileStore,
    prefetchImages: (urls, headers) => Image.prefetch(urls, {headers, cachePolicy: 'disk'}),
    share,
    crashReporter: createCrashReporter(
      Promise.resolve(SENTRY_DSN ? startSentry(SENTRY_DSN) : null),
    ),
    DatePicker,
    locale: {languageTag: getLocales()[0]?.languageTag ?? 'en', timeZone: getTimeZone()},
  };
}
