import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type {TokenStore} from '../../../models/services';

/** `service` names the keychain entry. */
export function createTokenStore(service: string): TokenStore {
  return {
    async read() {
      const credentials = await getGenericPassword({service});
      return credentials ? credentials.password : null;
    },
    async write(token) {
      await setGenericPassword('token', token, {
        service,
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      });
    },
    async clear() {
      await resetGenericPassword({service});
    },
  };
}
