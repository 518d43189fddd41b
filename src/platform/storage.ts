import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from '../services/types';
import { convertErrors } from './convertErrors';

export function createStorage(): KeyValueStorage {
  // The package's default export is its legacy store, limited to 6 MiB on Android.
  const database = createAsyncStorage('launchtally');

  return {
    getMany: storageKeys =>
      convertErrors('storageReadFailed', 'getMany', async () => {
        const values = await database.getMany(storageKeys);
        return Object.fromEntries(
          storageKeys.map(storageKey => [
            storageKey,
            values[storageKey] ?? null,
          ]),
        );
      }),
    getAllKeys: () =>
      convertErrors('storageReadFailed', 'getAllKeys', () =>
        database.getAllKeys(),
      ),
    setMany: entries =>
      convertErrors('storageWriteFailed', 'setMany', () =>
        database.setMany(entries),
      ),
    removeMany: storageKeys =>
      convertErrors('storageWriteFailed', 'removeMany', () =>
        database.removeMany(storageKeys),
      ),
  };
}
