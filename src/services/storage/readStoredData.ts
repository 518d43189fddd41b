import mapValues from 'lodash/mapValues';
import type { GenericSchema } from 'valibot';
import { AppError } from '../../domain/AppError';
import {
  invalidateSalesDays,
  invalidateWishlistDays,
} from '../../domain/dailyTotalsUpdates';
import { listStoredDates } from '../../domain/dayTable';
import {
  EMPTY_STORED_DATA,
  failInterruptedRun,
  type StoredData,
} from '../../domain/storedData';
import type { DailyTotals, Game } from '../../domain/types';
import type { KeyValueStorage } from '../types';
import { decodeValue } from './decodeValue';
import {
  checkRunsSchema,
  dimensionLabelsSchema,
  entitlementSchema,
  eventsSchema,
  gamesSchema,
  goalsSchema,
  settingsSchema,
} from './recordSchemas';
import { dailyTotalsSchema } from './reportValues/dailyTotals';
import { storeSnapshotSchema } from './reportValues/storeSnapshot';
import {
  FORMAT_VERSION,
  FORMAT_VERSION_KEY,
  getDailyTotalsKey,
  getStoreSnapshotKey,
  RECORD_KEYS,
} from './storageKeys';

type StoredValues = Record<string, string | null>;

function assertSupportedFormat(values: StoredValues): void {
  const formatVersion = Number(values[FORMAT_VERSION_KEY]);
  if (formatVersion !== FORMAT_VERSION) {
    throw new AppError(
      formatVersion > FORMAT_VERSION ? 'newerFormat' : 'userDataUnreadable',
      `Expected formatVersion=${FORMAT_VERSION}, found ${formatVersion}`,
    );
  }
}

/** What the user typed cannot be fetched again, so it is never replaced. */
function decodeUserRecords<Item>(
  values: StoredValues,
  storageKey: string,
  schema: GenericSchema<Item[]>,
): Item[] {
  const text = values[storageKey] ?? null;
  const records = text === null ? [] : decodeValue(text, schema);
  if (!records) {
    throw new AppError(
      'userDataUnreadable',
      `Cannot decode storageKey=${storageKey}`,
    );
  }
  return records;
}

function invalidateAllDays(game: DailyTotals): DailyTotals {
  return invalidateWishlistDays(
    invalidateSalesDays(game, listStoredDates(game.sales.days)),
    listStoredDates(game.wishlist.days),
  );
}

/** Omits an unreadable value, so that the next check fetches it again. */
async function readGameValues(
  storage: KeyValueStorage,
  games: Game[],
): Promise<Pick<StoredData, 'dailyTotals' | 'storeSnapshots'>> {
  const values = await storage.getMany(
    games.flatMap(({ appId }) => [
      getDailyTotalsKey(appId),
      getStoreSnapshotKey(appId),
    ]),
  );
  const dailyTotals: StoredData['dailyTotals'] = {};
  const storeSnapshots: StoredData['storeSnapshots'] = {};
  for (const { appId } of games) {
    const totals = decodeValue(
      values[getDailyTotalsKey(appId)],
      dailyTotalsSchema,
    );
    if (totals) {
      dailyTotals[appId] = totals;
    }
    const snapshot = decodeValue(
      values[getStoreSnapshotKey(appId)],
      storeSnapshotSchema,
    );
    if (snapshot) {
      storeSnapshots[appId] = snapshot;
    }
  }
  return { dailyTotals, storeSnapshots };
}

/** Writes nothing. Null when this installation has never stored anything. */
export async function readStoredData(
  storage: KeyValueStorage,
): Promise<StoredData | null> {
  const values = await storage.getMany([FORMAT_VERSION_KEY, ...RECORD_KEYS]);
  if (Object.values(values).every(value => value === null)) {
    return null;
  }
  assertSupportedFormat(values);
  const games = decodeUserRecords(values, 'games', gamesSchema);
  const { dailyTotals, storeSnapshots } = await readGameValues(storage, games);
  const labels = decodeValue(values.dimensionLabels, dimensionLabelsSchema);
  // Names arrive only with the reports that use them.
  const areLabelsLost = !labels && typeof values.dimensionLabels === 'string';
  return {
    games,
    events: decodeUserRecords(values, 'events', eventsSchema),
    goals: decodeUserRecords(values, 'goals', goalsSchema),
    settings:
      decodeValue(values.settings, settingsSchema) ??
      EMPTY_STORED_DATA.settings,
    entitlement:
      decodeValue(values.entitlement, entitlementSchema) ??
      EMPTY_STORED_DATA.entitlement,
    checkRuns: (decodeValue(values.checkRuns, checkRunsSchema) ?? []).map(
      failInterruptedRun,
    ),
    dimensionLabels: labels ?? EMPTY_STORED_DATA.dimensionLabels,
    dailyTotals: areLabelsLost
      ? mapValues(dailyTotals, invalidateAllDays)
      : dailyTotals,
    storeSnapshots,
  };
}
