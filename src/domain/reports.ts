import {
  getSalesDayState,
  getWishlistDayState,
  isReportedState,
  isSalesDayKnownEmpty,
  isSalesRangeFinal,
  isWishlistDayKnownEmpty,
  isWishlistRangeFinal,
} from './dayStates';
import { listUnstoredDates, sumFields } from './dayTableRanges';
import { addDays, getRetentionRange, listDates } from './reportDates';
import {
  createReportDay,
  getSalesDay,
  getWishlistDay,
  isReported,
} from './reportDays';
import { SALES_FIELDS } from './salesTotals';
import type {
  DailyTotals,
  DateRange,
  DayState,
  DayTable,
  IsoDate,
  ReportDay,
  ReportKind,
  SalesTotals,
  WishlistTotals,
} from './types';
import { WISHLIST_FIELDS } from './wishlistTotals';

/** How to read the days of one kind of report. */
export interface Report<Totals> {
  kind: ReportKind;
  /** False when Valve publishes a day for the whole account at once. */
  isPublishedPerGame: boolean;
  fields: (keyof Totals)[];
  getTable(game: DailyTotals): DayTable<Totals>;
  /** A day that is neither stored nor known to be empty is not loaded. */
  isKnownEmpty(game: DailyTotals, date: IsoDate): boolean;
  isRangeFinal(game: DailyTotals, range: DateRange): boolean;
  getDayState(game: DailyTotals, date: IsoDate): DayState;
  getDay(game: DailyTotals, date: IsoDate): ReportDay<Totals>;
}

export const WISHLIST_REPORT: Report<WishlistTotals> = {
  kind: 'wishlist',
  isPublishedPerGame: true,
  fields: WISHLIST_FIELDS,
  getTable: game => game.wishlist.days,
  isKnownEmpty: isWishlistDayKnownEmpty,
  isRangeFinal: isWishlistRangeFinal,
  getDayState: getWishlistDayState,
  getDay: getWishlistDay,
};

export const SALES_REPORT: Report<SalesTotals> = {
  kind: 'sales',
  isPublishedPerGame: false,
  fields: SALES_FIELDS,
  getTable: game => game.sales.days,
  isKnownEmpty: isSalesDayKnownEmpty,
  isRangeFinal: isSalesRangeFinal,
  getDayState: getSalesDayState,
  getDay: getSalesDay,
};

export interface RangeSummary<Totals> {
  range: DateRange;
  /** Null when no day in the range is reported. */
  totals: Totals | null;
  /** Days that are not loaded for at least one game. */
  notLoadedDayCount: number;
}

/** Calls `calculateSum` only if a day in `range` is reported. */
export function aggregateRange<Totals, Sum>(
  report: Report<Totals>,
  games: DailyTotals[],
  range: DateRange,
  calculateSum: () => Sum,
): RangeSummary<Sum> {
  const dates = listDates(range);
  const notLoadedDates = new Set<IsoDate>();
  let hasReportedDay = false;
  games.forEach(game => {
    const missingDates = listUnstoredDates(report.getTable(game), dates).filter(
      date => !report.isKnownEmpty(game, date),
    );
    missingDates.forEach(date => notLoadedDates.add(date));
    hasReportedDay ||=
      missingDates.length < dates.length &&
      dates.some(date => isReportedState(report.getDayState(game, date)));
  });
  return {
    range,
    totals: hasReportedDay ? calculateSum() : null,
    notLoadedDayCount: notLoadedDates.size,
  };
}

export function summarizeRange<Totals>(
  report: Report<Totals>,
  games: DailyTotals[],
  range: DateRange,
): RangeSummary<Totals> {
  return aggregateRange(
    report,
    games,
    range,
    () => sumFields(games.map(report.getTable), report.fields, range) as Totals,
  );
}

export function isRangeComplete<Totals>(
  report: Report<Totals>,
  game: DailyTotals,
  range: DateRange,
): boolean {
  if (report.isRangeFinal(game, range)) {
    return true;
  }
  for (
    let date = range.endDate;
    date >= range.startDate;
    date = addDays(date, -1)
  ) {
    if (report.getDayState(game, date) !== 'complete') {
      return false;
    }
  }
  return true;
}

/** One date across `games`. It is not loaded until every game's day is. */
function getCombinedState<Totals>(
  report: Report<Totals>,
  games: DailyTotals[],
  date: IsoDate,
): DayState {
  const states = new Set<DayState>();
  for (const game of games) {
    const state = report.getDayState(game, date);
    if (state === 'notLoaded') {
      return state;
    }
    states.add(state);
  }
  if (states.has('partial')) {
    return 'partial';
  }
  if (!states.has('complete')) {
    return 'unpublished';
  }
  return report.isPublishedPerGame && states.has('unpublished')
    ? 'partial'
    : 'complete';
}

/** Today, or yesterday while Valve has not published today. */
export function getLatestDay<Totals, Value>(
  report: Report<Totals>,
  games: DailyTotals[],
  today: IsoDate,
  getValue: (date: IsoDate) => Value,
): ReportDay<Value> {
  const getCombinedDay = (date: IsoDate): ReportDay<Value> =>
    createReportDay(date, getCombinedState(report, games, date), () =>
      getValue(date),
    );
  const currentDay = getCombinedDay(today);
  if (currentDay.status !== 'unpublished') {
    return currentDay;
  }
  const previousDay = getCombinedDay(addDays(today, -1));
  return isReported(previousDay) ? previousDay : currentDay;
}

export function findLatestCompleteDate<Totals>(
  report: Report<Totals>,
  games: DailyTotals[],
  today: IsoDate,
): IsoDate | null {
  const { startDate } = getRetentionRange(today);
  for (let date = today; date >= startDate; date = addDays(date, -1)) {
    if (getCombinedState(report, games, date) === 'complete') {
      return date;
    }
  }
  return null;
}
