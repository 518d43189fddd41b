import type { KeyValueStorage } from '../types';

/** Storage that lasts as long as the object. Preview mode keeps its data here. */
export class MemoryStorage implements KeyValueStorage {
  readonly values: Map<string, string>;

  constructor(initialEntries: Record<string, string> = {}) {
    this.values = new Map(Object.entries(initialEntries));
  }

  async getMany(storageKeys: string[]): Promise<Record<string, string | null>> {
    return Object.fromEntries(
      storageKeys.map(storageKey => [
        storageKey,
        this.values.get(storageKey) ?? null,
      ]),
    );
  }

  async setMany(entries: Record<string, string>): Promise<void> {
    for (const [storageKey, value] of Object.entries(entries)) {
      this.values.set(storageKey, value);
    }
  }

  async removeMany(storageKeys: string[]): Promise<void> {
    storageKeys.forEach(storageKey => this.values.delete(storageKey));
  }

  async getAllKeys(): Promise<string[]> {
    return [...this.values.keys()];
  }
}
