import chunk from 'lodash/chunk';
import {
  MAX_STORAGE_KEYS_PER_CALL,
  MAX_STORED_VALUE_BYTES,
} from '../../config/limits';
import { AppError, type ErrorCode } from '../../domain/AppError';
import type { KeyValueStorage } from '../types';

async function convertFailure<Result>(
  code: ErrorCode,
  operation: Promise<Result>,
): Promise<Result> {
  try {
    return await operation;
  } catch (error) {
    throw new AppError(code, `Storage call rejected: ${String(error)}`);
  }
}

/** Keeps calls within the phone storage's limits, and rejects with `AppError`. */
export class LimitedStorage implements KeyValueStorage {
  constructor(private readonly storage: KeyValueStorage) {}

  async getMany(storageKeys: string[]): Promise<Record<string, string | null>> {
    const values: Record<string, string | null> = {};
    for (const batch of chunk(storageKeys, MAX_STORAGE_KEYS_PER_CALL)) {
      Object.assign(
        values,
        await convertFailure('storageReadFailed', this.storage.getMany(batch)),
      );
    }
    return values;
  }

  /** Not split, because it must be atomic. It has two entries per game at most. */
  async setMany(entries: Record<string, string>): Promise<void> {
    const encoder = new TextEncoder();
    for (const [storageKey, value] of Object.entries(entries)) {
      if (encoder.encode(value).length > MAX_STORED_VALUE_BYTES) {
        throw new AppError(
          'storedValueLimit',
          `Value exceeds ${MAX_STORED_VALUE_BYTES} bytes for storageKey=${storageKey}`,
        );
      }
    }
    await convertFailure('storageWriteFailed', this.storage.setMany(entries));
  }

  async removeMany(storageKeys: string[]): Promise<void> {
    for (const batch of chunk(storageKeys, MAX_STORAGE_KEYS_PER_CALL)) {
      await convertFailure(
        'storageWriteFailed',
        this.storage.removeMany(batch),
      );
    }
  }

  getAllKeys(): Promise<string[]> {
    return convertFailure('storageReadFailed', this.storage.getAllKeys());
  }
}
