import AsyncStorage from '@react-native-async-storage/async-storage';
import type {TokenStore} from '../../../models/services';
import {restrictToActiveTab} from './activeTab';

export const storage = {
  getItem: (key: string) => AsyncStorage.getItem(key),
  setItem: restrictToActiveTab((key: string, value: string) => AsyncStorage.setItem(key, value)),
  removeItem: restrictToActiveTab((key: string) => AsyncStorage.removeItem(key)),
};

export function createTokenStore(storageKey: string): TokenStore {
  return {
    read: () => storage.getItem(storageKey),
    write: token => storage.setItem(storageKey, token),
    clear: () => storage.removeItem(storageKey),
  };
}
