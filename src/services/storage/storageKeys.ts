import { listDatesWithReport } from '../../domain/dayTable';
import type { StoredData } from '../../domain/storedData';
import type { IsoDate, ReportKind } from '../../domain/types';

export const FORMAT_VERSION = 1;
export const FORMAT_VERSION_KEY = 'formatVersion';

/** Fields of `StoredData` that are stored as JSON under their own name. */
export const RECORD_KEYS = [
  'settings',
  'entitlement',
  'games',
  'events',
  'goals',
  'checkRuns',
  'dimensionLabels',
] as const;

export function getDailyTotalsKey(appId: number): string {
  return `dailyTotals/${appId}`;
}

export function getStoreSnapshotKey(appId: number): string {
  return `storeSnapshot/${appId}`;
}

export function getRowsKey(
  report: ReportKind,
  appId: number,
  date: IsoDate,
): string {
  return `${report}/${appId}/${date}`;
}

/** Every storage key that `data` refers to. Any other key is obsolete. */
export function listReferencedKeys(data: StoredData): Set<string> {
  const storageKeys = new Set<string>([FORMAT_VERSION_KEY, ...RECORD_KEYS]);
  for (const { appId } of data.games) {
    if (data.storeSnapshots[appId]) {
      storageKeys.add(getStoreSnapshotKey(appId));
    }
    const totals = data.dailyTotals[appId];
    if (!totals) {
      continue;
    }
    storageKeys.add(getDailyTotalsKey(appId));
    for (const report of ['wishlist', 'sales'] as const) {
      for (const date of listDatesWithReport(totals[report].days)) {
        storageKeys.add(getRowsKey(report, appId, date));
      }
    }
  }
  return storageKeys;
}
