import pLimit from 'p-limit';
import { AppError } from '../../domain/AppError';
import { EMPTY_STORED_DATA, type StoredData } from '../../domain/storedData';
import type { KeyValueStorage } from '../types';
import { encodeChanges } from './encodeChanges';
import { LimitedStorage } from './LimitedStorage';
import { readStoredData } from './readStoredData';
import {
  FORMAT_VERSION,
  FORMAT_VERSION_KEY,
  listReferencedKeys,
  RECORD_KEYS,
} from './storageKeys';

interface ConsistentRead {
  data: StoredData;
  values: Record<string, string | null>;
}

/**
 * The stored data and its copy in memory. Operations run one at a time, and the
 * copy changes only after its write has succeeded.
 */
export class Database {
  private readonly storage: KeyValueStorage;
  private readonly runSerially = pLimit(1);
  private data: StoredData | null = null;
  private hasFormatVersion = false;

  constructor(
    storage: KeyValueStorage,
    private readonly onChange: (data: StoredData) => void,
  ) {
    this.storage = new LimitedStorage(storage);
  }

  /** Reads storage on the first successful call; later calls read nothing. */
  loadData(): Promise<{ isNewInstallation: boolean }> {
    return this.runSerially(async () => {
      if (!this.data) {
        const storedData = await readStoredData(this.storage);
        this.hasFormatVersion = storedData !== null;
        this.publishData(storedData ?? EMPTY_STORED_DATA);
      }
      return { isNewInstallation: !this.hasFormatVersion };
    });
  }

  /** Throws before `loadData` succeeds, so unread values cannot be overwritten. */
  getData(): StoredData {
    if (!this.data) {
      throw new AppError(
        'storageReadFailed',
        'getData was called before loadData succeeded',
      );
    }
    return this.data;
  }

  /** Stores the changed values and `rowEntries` in one atomic write. */
  updateData(
    transformData: (data: StoredData) => StoredData,
    rowEntries: Record<string, string> = {},
  ): Promise<void> {
    return this.runSerially(async () => {
      const previous = this.getData();
      const next = transformData(previous);
      const entries = { ...rowEntries, ...encodeChanges(previous, next) };
      if (!this.hasFormatVersion) {
        entries[FORMAT_VERSION_KEY] = String(FORMAT_VERSION);
      }
      await this.storage.setMany(entries);
      this.hasFormatVersion = true;
      this.publishData(next);
    });
  }

  /** Returns the values with the data that was current when they were read. */
  readValues(storageKeys: string[]): Promise<ConsistentRead> {
    return this.runSerially(async () => ({
      data: this.getData(),
      values: await this.storage.getMany(storageKeys),
    }));
  }

  /** Removes the rows of pruned days and the values of deleted reports. */
  removeObsoleteValues(): Promise<void> {
    return this.runSerially(async () => {
      const storageKeys = await this.storage.getAllKeys();
      const referencedKeys = listReferencedKeys(this.getData());
      await this.storage.removeMany(
        storageKeys.filter(storageKey => !referencedKeys.has(storageKey)),
      );
    });
  }

  /** Atomically deletes every record, which makes all other values obsolete. */
  deleteRecords(): Promise<void> {
    return this.runSerially(async () => {
      await this.storage.removeMany([FORMAT_VERSION_KEY, ...RECORD_KEYS]);
      this.hasFormatVersion = false;
      this.publishData(EMPTY_STORED_DATA);
    });
  }

  private publishData(data: StoredData): void {
    this.data = data;
    this.onChange(data);
  }
}
