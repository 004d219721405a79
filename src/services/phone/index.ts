import AsyncStorage from '@react-native-async-storage/async-storage';
import {createApiClient, createSocket} from '@seamlane/client';
import {getLocales, getTimeZone} from 'react-native-localize';
import type {Services} from '../../../models/services';
import {subscribeToNetwork} from '../network.service';
import {DatePicker} from './DatePicker';
import {createUploadBody, fileStore} from './files.service';
import {pickers} from './pickers.service';
import {share} from './share.service';
import {tokenStore} from './tokenStore.service';

export function createPhoneServices(serverUrl: string): Services {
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
    locale: {languageTag: getLocales()[0]?.languageTag ?? 'en', timeZone: getTimeZone()},
  };
}
