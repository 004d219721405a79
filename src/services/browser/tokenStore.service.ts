import AsyncStorage from '@react-native-async-storage/async-storage';
import type {TokenStore} from '../../../models/services';

const STORAGE_KEY = 'seamlane.token';

export const tokenStore: TokenStore = {
  read: () => AsyncStorage.getItem(STORAGE_KEY),
  write: token => AsyncStorage.setItem(STORAGE_KEY, token),
  clear: () => AsyncStorage.removeItem(STORAGE_KEY),
};
