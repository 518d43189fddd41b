import { MemoryStorage } from '../src/services/storage/MemoryStorage';

// The limits of async-storage on Android.
const MAX_VALUE_BYTES = 2_000_000;
const MAX_KEY_COUNT = 999;

function assertKeyCount(keyCount: number): void {
  if (keyCount > MAX_KEY_COUNT) {
    throw new Error(`keyCount=${keyCount} exceeds ${MAX_KEY_COUNT}`);
  }
}

export class FakeStorage extends MemoryStorage {
  /** Runs before each write; the write fails if this throws. */
  beforeWrite: () => void | Promise<void> = () => {};

  async getMany(storageKeys: string[]): Promise<Record<string, string | null>> {
    assertKeyCount(storageKeys.length);
    return super.getMany(storageKeys);
  }

  async setMany(entries: Record<string, string>): Promise<void> {
    assertKeyCount(Object.keys(entries).length);
    if (
      Object.values(entries).some(
        value => Buffer.byteLength(value) > MAX_VALUE_BYTES,
      )
    ) {
      throw new Error(`A value exceeds ${MAX_VALUE_BYTES} bytes`);
    }
    await this.beforeWrite();
    return super.setMany(entries);
  }

  async removeMany(storageKeys: string[]): Promise<void> {
    assertKeyCount(storageKeys.length);
    await this.beforeWrite();
    return super.removeMany(storageKeys);
  }

  failWrites(): void {
    this.beforeWrite = () => {
      throw new Error('Disk is full');
    };
  }

  allowWrites(): void {
    this.beforeWrite = () => {};
  }

  getEntries(): Record<string, string> {
    return Object.fromEntries(this.values);
  }
}
