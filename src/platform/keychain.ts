import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import { AppError } from '../domain/AppError';
import type { Keychain } from '../services/types';
import { convertErrors } from './convertErrors';

const SERVICE = 'com.launchtally.app.apiKey';
const ACCOUNT_NAME = 'steamworks';

export const keychain: Keychain = {
  readApiKey: () =>
    convertErrors('keychainUnavailable', 'readApiKey', async () => {
      const credentials = await getGenericPassword({ service: SERVICE });
      return credentials ? credentials.password : null;
    }),

  writeApiKey: apiKey =>
    convertErrors('keychainUnavailable', 'writeApiKey', async () => {
      const result = await setGenericPassword(ACCOUNT_NAME, apiKey, {
        service: SERVICE,
        // A background check reads the key while the phone is locked.
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
      if (!result) {
        throw new AppError(
          'keychainUnavailable',
          'setGenericPassword returned false',
        );
      }
    }),

  deleteApiKey: () =>
    convertErrors('keychainUnavailable', 'deleteApiKey', async () => {
      await resetGenericPassword({ service: SERVICE });
    }),
};
