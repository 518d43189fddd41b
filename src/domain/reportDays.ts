import { DAY_MS } from '../config/durations';
import {
  createDayTable,
  getDayTotals,
  getFetchTime,
  hasReport,
} from './dayTable';
import { addDays, getDayEndTime, listDates } from './reportDates';
import { SALES_FIELDS } from './salesTotals';
import type {
  DailyTotals,
  DateRange,
  DayState,
  IsoDate,
  ReportDay,
  ReportedDay,
  ReportKind,
  SalesTotals,
  Timestamp,
  WishlistTotals,
} from './types';
import { WISHLIST_FIELDS } from './wishlistTotals';

export const EMPTY_DAILY_TOTALS: DailyTotals = {
  wishlist: {
    days: createDayTable(WISHLIST_FIELDS),
    firstDate: null,
    balanceCheckpoint: null,
  },
  sales: { days: createDayTable(SALES_FIELDS), syncState: null },
  isOutsideAccount: false,
};

/** Valve can publish or extend a day until 24 hours after it ends. */
export function isDayFinalAt(
  time: Timestamp,
  date: IsoDate,
  report: ReportKind,
): boolean {
  return time >= getDayEndTime(date, report) + DAY_MS;
}

export function isReported<Value>(
  day: ReportDay<Value>,
): day is ReportedDay<Value> {
  return day.status === 'reported';
}

export function isComplete<Value>(day: ReportDay<Value>): boolean {
  return isReported(day) && day.isComplete;
}

export function getReportedValue<Value>(day: ReportDay<Value>): Value | null {
  return isReported(day) ? day.value : null;
}

export function listReportedValues<Value>(days: ReportDay<Value>[]): Value[] {
  return days.filter(isReported).map(day => day.value);
}

export function getWishlistDayState(
  { wishlist: { days, firstDate } }: DailyTotals,
  date: IsoDate,
): DayState {
  const isStoredReport = hasReport(days, date);
  if (!isStoredReport && firstDate !== null && date < firstDate) {
    return 'complete';
  }
  const fetchedAt = getFetchTime(days, date);
  if (fetchedAt === null) {
    return 'notLoaded';
  }
  if (isStoredReport) {
    return fetchedAt >= getDayEndTime(date, 'wishlist')
      ? 'complete'
      : 'partial';
  }
  return isDayFinalAt(fetchedAt, date, 'wishlist') ? 'complete' : 'unpublished';
}

export function getSalesDayState(
  { sales: { days, syncState }, isOutsideAccount }: DailyTotals,
  date: IsoDate,
): DayState {
  if (!syncState || date < syncState.startDate) {
    return 'notLoaded';
  }
  const { changedDatesFetchedAt, pendingSalesDates } = syncState;
  const isPending = pendingSalesDates.includes(date);
  const fetchedAt = getFetchTime(days, date);
  if (fetchedAt !== null) {
    // A changed-dates response that omits a date confirms its stored totals.
    const confirmedAt = isPending
      ? fetchedAt
      : Math.max(fetchedAt, changedDatesFetchedAt);
    return confirmedAt >= getDayEndTime(date, 'sales') ? 'complete' : 'partial';
  }
  if (isPending || isOutsideAccount) {
    return 'notLoaded';
  }
  if (isDayFinalAt(changedDatesFetchedAt, date, 'sales')) {
    return 'complete';
  }
  const startsAfterRequest =
    getDayEndTime(addDays(date, -1), 'sales') > changedDatesFetchedAt;
  return startsAfterRequest ? 'notLoaded' : 'unpublished';
}

/** Calls `getValue` only for a reported day. */
export function createReportDay<Value>(
  date: IsoDate,
  state: DayState,
  getValue: () => Value,
): ReportDay<Value> {
  if (state === 'unpublished' || state === 'notLoaded') {
    return { date, status: state };
  }
  return {
    date,
    status: 'reported',
    value: getValue(),
    isComplete: state === 'complete',
  };
}

export function getWishlistDay(
  game: DailyTotals,
  date: IsoDate,
): ReportDay<WishlistTotals> {
  return createReportDay(date, getWishlistDayState(game, date), () =>
    getDayTotals(game.wishlist.days, date),
  );
}

export function getSalesDay(
  game: DailyTotals,
  date: IsoDate,
): ReportDay<SalesTotals> {
  return createReportDay(date, getSalesDayState(game, date), () =>
    getDayTotals(game.sales.days, date),
  );
}

/** False when Valve sent nothing for the range, even if its days count as zeros. */
export function hasReportsInRange(
  game: DailyTotals,
  report: ReportKind,
  range: DateRange,
): boolean {
  return listDates(range).some(date => hasReport(game[report].days, date));
}
