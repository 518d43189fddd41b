import countBy from 'lodash/countBy';
import times from 'lodash/times';
import { MAX_CONCURRENT_REQUEST_COUNT } from '../../config/limits';
import {
  countDaysBetween,
  getRetentionRange,
  listDates,
} from '../../domain/reportDates';
import type { CheckProgress, ReportKind } from '../../domain/types';
import { listPendingSalesDates, syncSalesDate } from './syncSales';
import { needsWishlistFetch, syncWishlistDay } from './syncWishlist';
import type { CheckContext } from './types';

interface ReportTask {
  report: ReportKind;
  /** Days before the report's own today; GMT can be a day ahead of Pacific Time. */
  ageInDays: number;
  syncDay(): Promise<void>;
}

function listSalesTasks(context: CheckContext): ReportTask[] {
  return listPendingSalesDates(context).map(date => ({
    report: 'sales',
    ageInDays: countDaysBetween(date, context.today.sales),
    syncDay: () => syncSalesDate(context, date),
  }));
}

function listWishlistTasks(context: CheckContext): ReportTask[] {
  const today = context.today.wishlist;
  return listDates(getRetentionRange(today)).flatMap(date => {
    const ageInDays = countDaysBetween(date, today);
    return context.appIds
      .filter(appId => needsWishlistFetch(context, appId, date))
      .map(appId => ({
        report: 'wishlist',
        ageInDays,
        syncDay: () => syncWishlistDay(context, appId, date),
      }));
  });
}

/** Fetches pending sales dates and wishlist days, newest first across all games. */
export async function syncReports(
  context: CheckContext,
  onProgress: (progress: CheckProgress) => void,
): Promise<void> {
  const { tracker } = context;
  const tasks = [
    ...listSalesTasks(context),
    ...listWishlistTasks(context),
  ].sort((first, second) => first.ageInDays - second.ageInDays);
  const unfinishedCounts = countBy(tasks, task => task.ageInDays);
  const totalDayCount = Object.keys(unfinishedCounts).length;
  let finishedDayCount = 0;
  onProgress({ finishedDayCount, totalDayCount });

  function recordFinishedTask({ ageInDays }: ReportTask): void {
    const unfinishedCount = (unfinishedCounts[ageInDays] ?? 0) - 1;
    unfinishedCounts[ageInDays] = unfinishedCount;
    if (unfinishedCount === 0 && !tracker.abortCode) {
      finishedDayCount += 1;
      onProgress({ finishedDayCount, totalDayCount });
    }
  }

  async function runWorker(): Promise<void> {
    for (let task = tasks.shift(); task; task = tasks.shift()) {
      await tracker.runStep(task.report, task.syncDay);
      recordFinishedTask(task);
    }
  }

  // A task has one request in flight at a time, so this limits requests too.
  // p-limit would block the thread while it queues the 4,600 tasks of 50 games.
  await Promise.all(times(MAX_CONCURRENT_REQUEST_COUNT, runWorker));
}
