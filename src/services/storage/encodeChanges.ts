import type { StoredData } from '../../domain/storedData';
import {
  getDailyTotalsKey,
  getStoreSnapshotKey,
  RECORD_KEYS,
} from './storageKeys';

/**
 * `setMany` cannot delete, so a deleted value is overwritten with this in the
 * same atomic write, and its key is removed afterwards.
 */
const DELETED_VALUE = 'null';

function encodeGameValues<Value>(
  previous: Record<number, Value>,
  next: Record<number, Value>,
  getStorageKey: (appId: number) => string,
): Record<string, string> {
  const entries: Record<string, string> = {};
  for (const appId of Object.keys({ ...previous, ...next }).map(Number)) {
    const value = next[appId];
    if (value !== previous[appId]) {
      entries[getStorageKey(appId)] = value
        ? JSON.stringify(value)
        : DELETED_VALUE;
    }
  }
  return entries;
}

/** The storage entries of the values whose reference differs between the two. */
export function encodeChanges(
  previous: StoredData,
  next: StoredData,
): Record<string, string> {
  const changedKeys = RECORD_KEYS.filter(
    storageKey => previous[storageKey] !== next[storageKey],
  );
  return {
    ...Object.fromEntries(
      changedKeys.map(storageKey => [
        storageKey,
        JSON.stringify(next[storageKey]),
      ]),
    ),
    ...encodeGameValues(
      previous.dailyTotals,
      next.dailyTotals,
      getDailyTotalsKey,
    ),
    ...encodeGameValues(
      previous.storeSnapshots,
      next.storeSnapshots,
      getStoreSnapshotKey,
    ),
  };
}
