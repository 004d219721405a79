import AsyncStorage from '@react-native-async-storage/async-storage';
import {createApiClient, createSocket} from '@seamlane/client';
import type {Services} from '../../../models/services';
import {subscribeToNetwork} from '../network.service';
import {DatePicker} from './DatePicker';
import {createUploadBody, fileStore} from './files.service';
import {pickers} from './pickers.service';
import {share} from './share.service';
import {tokenStore} from './tokenStore.service';

export function createBrowserServices(): Services {
  const serverUrl = window.location.origin;
  return {
    serverUrl,
    apiClient: createApiClient(serverUrl, createUploadBody),
    socket: createSocket(serverUrl),
    storage: AsyncStorage,
    tokenStore,
    subscribeToNetwork,
    pickers,
    fileStore,
    share,
    DatePicker,
    locale: {
      languageTag: navigator.language,
      timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    },
  };
}
