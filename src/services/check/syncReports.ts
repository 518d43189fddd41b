import groupBy from 'lodash/groupBy';
import noop from 'lodash/noop';
import sortBy from 'lodash/sortBy';
import pLimit from 'p-limit';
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
  const tasks = [...listSalesTasks(context), ...listWishlistTasks(context)];
  const tasksByDay = sortBy(
    Object.values(groupBy(tasks, 'ageInDays')),
    ([task]) => task?.ageInDays,
  );
  const totalDayCount = tasksByDay.length;
  let finishedDayCount = 0;
  onProgress({ finishedDayCount, totalDayCount });

  // A task has one request in flight at a time, so this limits requests too.
  const queue = pLimit(MAX_CONCURRENT_REQUEST_COUNT);

  async function runDayTasks(dayTasks: ReportTask[]): Promise<void> {
    await queue.map(dayTasks, task =>
      tracker.runStep(task.report, task.syncDay),
    );
    finishedDayCount += 1;
    if (!tracker.abortCode) {
      onProgress({ finishedDayCount, totalDayCount });
    }
  }

  // Queuing 4,600 tasks at once would block the thread, so a day is queued only
  // when the previous one has left a free slot.
  const dayResults: Promise<void>[] = [];
  for (const dayTasks of tasksByDay) {
    dayResults.push(runDayTasks(dayTasks));
    await queue(noop);
  }
  await Promise.all(dayResults);
}
