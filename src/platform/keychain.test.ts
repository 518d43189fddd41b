import {
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import { keychain } from './keychain';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY:
      'AccessibleAfterFirstUnlockThisDeviceOnly',
  },
  STORAGE_TYPE: { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' },
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
}));

const API_KEY = 'a'.repeat(32);
const ITEM = {
  service: 'com.launchtally.app.apiKey',
  storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
};

it('stores the key for this device only, readable without a prompt', async () => {
  jest.mocked(setGenericPassword).mockResolvedValue(ITEM);

  await keychain.writeApiKey(API_KEY);

  expect(setGenericPassword).toHaveBeenCalledWith('steamworks', API_KEY, {
    service: ITEM.service,
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});

it('reads the stored key', async () => {
  jest
    .mocked(getGenericPassword)
    .mockResolvedValue({ ...ITEM, username: 'steamworks', password: API_KEY });

  expect(await keychain.readApiKey()).toBe(API_KEY);
});

it('returns null when no key is stored', async () => {
  jest.mocked(getGenericPassword).mockResolvedValue(false);

  expect(await keychain.readApiKey()).toBeNull();
});

it('rejects when the stored key is inaccessible', async () => {
  jest
    .mocked(getGenericPassword)
    .mockRejectedValue({ code: 'E_AUTH_INTERACTION_NOT_ALLOWED' });

  await expect(keychain.readApiKey()).rejects.toMatchObject({
    code: 'keychainUnavailable',
    message: 'readApiKey failed with nativeCode=E_AUTH_INTERACTION_NOT_ALLOWED',
  });
});

it('rejects when the write returns false', async () => {
  jest.mocked(setGenericPassword).mockResolvedValue(false);

  await expect(keychain.writeApiKey(API_KEY)).rejects.toMatchObject({
    code: 'keychainUnavailable',
  });
});

it('discards a native error message that contains the key', async () => {
  jest
    .mocked(setGenericPassword)
    .mockRejectedValue(new Error(`Cannot encrypt ${API_KEY}`));

  await expect(keychain.writeApiKey(API_KEY)).rejects.toMatchObject({
    message: 'writeApiKey failed with nativeCode=unknown',
  });
});

it('deletes the item of the same service', async () => {
  await keychain.deleteApiKey();

  expect(resetGenericPassword).toHaveBeenCalledWith({ service: ITEM.service });
});
