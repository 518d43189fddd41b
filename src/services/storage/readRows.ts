import type { GenericSchema } from 'valibot';
import { AppError } from '../../domain/AppError';
import {
  invalidateSalesDays,
  invalidateWishlistDays,
} from '../../domain/dailyTotalsUpdates';
import { getDayTotals, getRowCount, hasReport } from '../../domain/dayTable';
import type { SalesColumns } from '../../domain/salesColumns';
import {
  getDailyTotals,
  type StoredData,
  updateDailyTotals,
} from '../../domain/storedData';
import type {
  Game,
  IsoDate,
  ReportKind,
  WishlistDay,
} from '../../domain/types';
import type { Database } from './Database';
import { decodeValue } from './decodeValue';
import { salesColumnsSchema } from './reportValues/salesRows';
import { wishlistDetailsSchema } from './reportValues/wishlistDetails';
import { getRowsKey } from './storageKeys';

// These bound the JavaScript work between two storage calls.
const MAX_BATCH_DAY_COUNT = 10;
const MAX_BATCH_ROW_COUNT = 1500;

export interface GameDate {
  game: Game;
  date: IsoDate;
}

type DayVisitor<Rows> = (
  rows: Rows,
  gameDate: GameDate,
) => void | Promise<void>;

export function countStoredRows(
  data: StoredData,
  report: ReportKind,
  { game, date }: GameDate,
): number {
  return getRowCount(getDailyTotals(data, game.appId)[report].days, date) ?? 0;
}

function hasStoredRows(
  data: StoredData,
  report: ReportKind,
  { game, date }: GameDate,
): boolean {
  return hasReport(getDailyTotals(data, game.appId)[report].days, date);
}

function splitIntoBatches(
  data: StoredData,
  report: ReportKind,
  gameDates: GameDate[],
): GameDate[][] {
  const batches: GameDate[][] = [];
  let batchRowCount = 0;
  for (const gameDate of gameDates.filter(candidate =>
    hasStoredRows(data, report, candidate),
  )) {
    const rowCount = countStoredRows(data, report, gameDate);
    const batch = batches[batches.length - 1];
    if (
      batch &&
      batch.length < MAX_BATCH_DAY_COUNT &&
      batchRowCount + rowCount <= MAX_BATCH_ROW_COUNT
    ) {
      batch.push(gameDate);
      batchRowCount += rowCount;
    } else {
      batches.push([gameDate]);
      batchRowCount = rowCount;
    }
  }
  return batches;
}

function invalidateDay(
  data: StoredData,
  report: ReportKind,
  { game, date }: GameDate,
): StoredData {
  const invalidateDays =
    report === 'sales' ? invalidateSalesDays : invalidateWishlistDays;
  return updateDailyTotals(data, [game.appId], totals =>
    invalidateDays(totals, [date]),
  );
}

/**
 * Visits each of `gameDates` that has rows, in order. If some are unreadable, it
 * marks them for the next check and rejects with `reportUnreadable`.
 */
async function visitStoredDays<Rows>(
  database: Database,
  report: ReportKind,
  gameDates: GameDate[],
  schema: GenericSchema<unknown, Rows>,
  visitDay: (
    rows: Rows,
    gameDate: GameDate,
    data: StoredData,
  ) => void | Promise<void>,
): Promise<void> {
  const getStorageKey = ({ game, date }: GameDate): string =>
    getRowsKey(report, game.appId, date);
  const unreadableDays: GameDate[] = [];
  for (const batch of splitIntoBatches(database.getData(), report, gameDates)) {
    const { data, values } = await database.readValues(
      batch.map(getStorageKey),
    );
    // A running check may have deleted a day since the batches were made.
    for (const gameDate of batch.filter(candidate =>
      hasStoredRows(data, report, candidate),
    )) {
      const rows = decodeValue(values[getStorageKey(gameDate)], schema);
      if (rows) {
        await visitDay(rows, gameDate, data);
      } else {
        unreadableDays.push(gameDate);
      }
    }
  }
  if (unreadableDays.length > 0) {
    await database.updateData(data =>
      unreadableDays.reduce(
        (next, gameDate) => invalidateDay(next, report, gameDate),
        data,
      ),
    );
    throw new AppError(
      'reportUnreadable',
      `Cannot decode ${unreadableDays.length} ${report} values`,
    );
  }
}

export function visitSalesDays(
  database: Database,
  gameDates: GameDate[],
  visitDay: DayVisitor<SalesColumns>,
): Promise<void> {
  return visitStoredDays(
    database,
    'sales',
    gameDates,
    salesColumnsSchema,
    visitDay,
  );
}

export function visitWishlistDays(
  database: Database,
  gameDates: GameDate[],
  visitDay: DayVisitor<WishlistDay>,
): Promise<void> {
  return visitStoredDays(
    database,
    'wishlist',
    gameDates,
    wishlistDetailsSchema,
    (details, gameDate, data) => {
      const { days } = getDailyTotals(data, gameDate.game.appId).wishlist;
      const totals = getDayTotals(days, gameDate.date);
      return visitDay({ totals, details }, gameDate);
    },
  );
}
