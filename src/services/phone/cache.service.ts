import AsyncStorage from '@react-native-async-storage/async-storage';
import type {CacheStore} from '../../../models/services';

const KEY_PREFIX = 'cache:';

async function listStorageKeys() {
  return (await AsyncStorage.getAllKeys()).filter(key => key.startsWith(KEY_PREFIX));
}

export const cacheStore: CacheStore = {
  async readEntries() {
    const entries = await AsyncStorage.multiGet(await listStorageKeys());
    return entries.flatMap(([key, value]) =>
      value ? [[key.slice(KEY_PREFIX.length), value]] : [],
    );
  },
  writeEntries: entries =>
    AsyncStorage.multiSet(entries.map(([key, value]) => [KEY_PREFIX + key, value])),
  removeEntries: keys => AsyncStorage.multiRemove(keys.map(key => KEY_PREFIX + key)),
  async clear() {
    const storageKeys = await listStorageKeys();
    // Android rejects an empty list of keys.
    if (storageKeys.length > 0) {
      await AsyncStorage.multiRemove(storageKeys);
    }
  },
};
