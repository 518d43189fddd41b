import { addDays, getRetentionRange, listDates } from './reportDates';
import {
  getSalesDay,
  getWishlistDay,
  isComplete,
  isReported,
  listReportedValues,
} from './reportDays';
import { sumSalesTotals } from './salesTotals';
import type {
  DailyTotals,
  DateRange,
  IsoDate,
  ReportDay,
  ReportKind,
  SalesTotals,
  WishlistTotals,
} from './types';
import { sumWishlistTotals } from './wishlistTotals';

/** How to read and add the days of one kind of report. */
export interface Report<Totals> {
  kind: ReportKind;
  /** False when Valve publishes a day for the whole account at once. */
  isPublishedPerGame: boolean;
  getDay(game: DailyTotals, date: IsoDate): ReportDay<Totals>;
  /** A day that has stored totals is always reported. */
  getStoredTotals(game: DailyTotals, date: IsoDate): Totals | null | undefined;
  sumTotals(list: Totals[]): Totals;
}

export const WISHLIST_REPORT: Report<WishlistTotals> = {
  kind: 'wishlist',
  isPublishedPerGame: true,
  getDay: getWishlistDay,
  getStoredTotals: (game, date) => game.wishlist.days[date]?.totals,
  sumTotals: sumWishlistTotals,
};

export const SALES_REPORT: Report<SalesTotals> = {
  kind: 'sales',
  isPublishedPerGame: false,
  getDay: getSalesDay,
  getStoredTotals: (game, date) => game.sales.days[date]?.totals,
  sumTotals: sumSalesTotals,
};

export interface RangeSummary<Totals> {
  range: DateRange;
  /** Null when no day in the range is reported. */
  totals: Totals | null;
  /** Days that are not loaded for at least one game. */
  notLoadedDayCount: number;
}

/** Passes the totals of every game's reported days in `range` to `sumTotals`. */
export function aggregateRange<Totals, Sum>(
  report: Report<Totals>,
  games: DailyTotals[],
  range: DateRange,
  sumTotals: (list: Totals[]) => Sum,
): RangeSummary<Sum> {
  const reportedTotals: Totals[] = [];
  let notLoadedDayCount = 0;
  for (const date of listDates(range)) {
    let isLoaded = true;
    games.forEach(game => {
      // Most days have stored totals, and reading them costs far less than getDay.
      const storedTotals = report.getStoredTotals(game, date);
      if (storedTotals) {
        reportedTotals.push(storedTotals);
        return;
      }
      const day = report.getDay(game, date);
      if (day.status === 'reported') {
        reportedTotals.push(day.value);
      } else if (day.status === 'notLoaded') {
        isLoaded = false;
      }
    });
    notLoadedDayCount += isLoaded ? 0 : 1;
  }
  return {
    range,
    totals: reportedTotals.length > 0 ? sumTotals(reportedTotals) : null,
    notLoadedDayCount,
  };
}

export function summarizeRange<Totals>(
  report: Report<Totals>,
  games: DailyTotals[],
  range: DateRange,
): RangeSummary<Totals> {
  return aggregateRange(report, games, range, report.sumTotals);
}

/** One date across `games`. It is not loaded until every game's day is. */
function getCombinedDay<Totals>(
  report: Report<Totals>,
  games: DailyTotals[],
  date: IsoDate,
): ReportDay<Totals> {
  const days: ReportDay<Totals>[] = [];
  for (const game of games) {
    const day = report.getDay(game, date);
    if (day.status === 'notLoaded') {
      return day;
    }
    days.push(day);
  }
  const reportedDays = days.filter(isReported);
  if (reportedDays.length === 0) {
    return { date, status: 'unpublished' };
  }
  const requiredDays = report.isPublishedPerGame ? days : reportedDays;
  return {
    date,
    status: 'reported',
    value: report.sumTotals(listReportedValues(reportedDays)),
    isComplete: requiredDays.every(isComplete),
  };
}

/** Today, or yesterday while Valve has not published today. */
export function getLatestDay<Totals>(
  report: Report<Totals>,
  games: DailyTotals[],
  today: IsoDate,
): ReportDay<Totals> {
  const currentDay = getCombinedDay(report, games, today);
  if (currentDay.status !== 'unpublished') {
    return currentDay;
  }
  const previousDay = getCombinedDay(report, games, addDays(today, -1));
  return isReported(previousDay) ? previousDay : currentDay;
}

export function findLatestCompleteDate<Totals>(
  report: Report<Totals>,
  games: DailyTotals[],
  today: IsoDate,
): IsoDate | null {
  const datesNewestFirst = listDates(getRetentionRange(today)).reverse();
  return (
    datesNewestFirst.find(date =>
      isComplete(getCombinedDay(report, games, date)),
    ) ?? null
  );
}
