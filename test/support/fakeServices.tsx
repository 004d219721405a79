import {TextInput} from 'react-native';
import {createLocalPushService} from '../../dev/support/localPushService';
import {createInMemoryApi} from './inMemoryApi';
import {createMemoryCacheStore, createMemoryStorage, createMemoryTokenStore} from './memoryStores';
import {createScriptedSocket} from './scriptedSocket';

/** Returns in-memory `Services`. Loading a second store from the same services simulates a restart. */
export function createFakeServices(overrides = {}) {
  const files = createMemoryStorage();
  const createPicker = () => jest.fn(async () => ({status: 'picked', files: []}));
  const networkListeners = new Set();
  let hasNetwork = true;

  return {
    serverUrl: 'https://seamlane.example',
    apiClient: createInMemoryApi(),
    socket: createScriptedSocket(),
    storage: createMemoryStorage(),
    cacheStore: createMemoryCacheStore(),
    tokenStore: createMemoryTokenStore(),
    signedOutTokenStore: createMemoryTokenStore(),
    clearUserData: jest.fn(async () => undefined),
    subscribeToNetwork(listener) {
      networkListeners.add(listener);
      listener(hasNetwork);
      return () => networkListeners.delete(listener);
    },
    setHasNetwork(value) {
      hasNetwork = value;
      networkListeners.forEach(listener => listener(value));
    },
    pickers: {takePhoto: createPicker(), pickPhotos: createPicker(), pickDocuments: createPicker()},
    fileStore: {
      save: (key, file) => files.setItem(key, file.uri),
      getUri: files.getItem,
      remove: files.removeItem,
    },
    share: {
      shareRemoteFile: jest.fn(async () => 200),
      shareText: jest.fn(async () => true),
      copyText: jest.fn(async () => undefined),
    },
    prefetchImages: jest.fn(async () => true),
    push: createLocalPushService(),
    crashReporter: {setUserId: jest.fn(), reportError: jest.fn()},
    DatePicker: ({label, value, onChange}) => (
      <TextInput aria-label={label} value={value} onChangeText={onChange} />
    ),
    locale: {languageTag: 'en-US', timeZone: 'Asia/Shanghai'},
    ...overrides,
  };
}
