import uniq from 'lodash/uniq';
import { AppError } from '../../domain/AppError';
import {
  applyChangedDates,
  applySalesDay,
} from '../../domain/dailyTotalsUpdates';
import { mergeLabels } from '../../domain/dimensionLabels';
import { getRetentionRange, mergeDates } from '../../domain/reportDates';
import {
  convertToSalesColumns,
  sumSalesColumns,
} from '../../domain/salesColumns';
import {
  getDailyTotals,
  pruneStoredData,
  updateDailyTotals,
  updateSettings,
} from '../../domain/storedData';
import type {
  IsoDate,
  SalesSyncState,
  SalesTotals,
  StoredDay,
} from '../../domain/types';
import { encodeSalesColumns } from '../storage/reportValues/salesRows';
import { getRowsKey } from '../storage/storageKeys';
import { INITIAL_WATERMARK } from '../valve/changedDates';
import type { CheckContext } from './types';

/** Rows that are summed and encoded between two yields to the event loop. */
const CHUNK_ROW_COUNT = 2000;

function getSyncState(
  { database }: CheckContext,
  appId: number,
): SalesSyncState | null {
  return getDailyTotals(database.getData(), appId).sales.syncState;
}

/** Rows of inactive games are discarded, so a game that joins needs every date. */
function chooseWatermark(context: CheckContext): string {
  const [watermark, ...otherWatermarks] = uniq(
    context.appIds.map(appId => getSyncState(context, appId)?.highWatermark),
  );
  return watermark && otherWatermarks.length === 0
    ? watermark
    : INITIAL_WATERMARK;
}

/** Stores the new watermark and the dates that it covers in one write. */
export async function syncChangedDates(context: CheckContext): Promise<void> {
  const { client, database, clock, tracker, appIds, today } = context;
  const requestedWatermark = chooseWatermark(context);
  const fetchedAt = clock.getTime();
  const changedDates = await client.fetchChangedDates(requestedWatermark);
  tracker.hasReachedValve = true;

  await database.updateData(data => {
    // Pruning comes first: under the new state, expired days that were never
    // fetched would count toward goals as zeros.
    const prunedData = updateSettings(pruneStoredData(data, today), {
      hasSalesAccess: changedDates !== null,
    });
    if (!changedDates) {
      return prunedData;
    }
    const retentionStartDate = getRetentionRange(today.sales).startDate;
    // Watermark 0 lists every date in the account's history.
    const dates = changedDates.dates.filter(date => date >= retentionStartDate);
    return updateDailyTotals(prunedData, appIds, totals =>
      applyChangedDates(totals, {
        dates,
        highWatermark: changedDates.highWatermark,
        requestedWatermark,
        fetchedAt,
        retentionStartDate,
      }),
    );
  });

  if (!changedDates && appIds.some(appId => getSyncState(context, appId))) {
    throw new AppError(
      'noSalesAccess',
      'Changed-dates response is empty for a key that returned sales before',
    );
  }
}

export function listPendingSalesDates(context: CheckContext): IsoDate[] {
  return mergeDates(
    context.appIds.map(
      appId => getSyncState(context, appId)?.pendingSalesDates ?? [],
    ),
  );
}

/** Replaces the date's rows and totals, and clears it as pending, in one write. */
export async function syncSalesDate(
  context: CheckContext,
  pacificDate: IsoDate,
): Promise<void> {
  const { client, database, clock, tracker } = context;
  const appIds = context.appIds.filter(appId =>
    getSyncState(context, appId)?.pendingSalesDates.includes(pacificDate),
  );
  const fetchedAt = clock.getTime();
  const { rowsByAppId, labels } = await client.fetchSales(pacificDate, appIds);

  const days = new Map<number, StoredDay<SalesTotals>>();
  const rowEntries: Record<string, string> = {};
  let chunkRowCount = 0;
  for (const [appId, rows] of rowsByAppId) {
    if (rows.length > 0) {
      const columns = convertToSalesColumns(rows);
      days.set(appId, {
        totals: sumSalesColumns(columns),
        fetchedAt,
        rowCount: rows.length,
      });
      rowEntries[getRowsKey('sales', appId, pacificDate)] =
        encodeSalesColumns(columns);
    }
    chunkRowCount += rows.length;
    if (chunkRowCount >= CHUNK_ROW_COUNT) {
      chunkRowCount = 0;
      await clock.waitForDelay(0);
    }
  }
  await database.updateData(
    data => ({
      ...updateDailyTotals(data, appIds, (totals, appId) =>
        applySalesDay(totals, pacificDate, days.get(appId) ?? null),
      ),
      dimensionLabels: mergeLabels(data.dimensionLabels, labels),
    }),
    rowEntries,
  );
  tracker.hasReachedValve = true;
  tracker.recordStoredItem('sales');
}
