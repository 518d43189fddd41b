import { DAY_MS } from '../config/durations';
import { addDays, getDayEndTime, listDates } from './reportDates';
import { ZERO_SALES_TOTALS } from './salesTotals';
import type {
  DailyTotals,
  DateRange,
  IsoDate,
  ReportDay,
  ReportedDay,
  ReportKind,
  SalesTotals,
  Timestamp,
  WishlistTotals,
} from './types';
import { ZERO_WISHLIST_TOTALS } from './wishlistTotals';

export const EMPTY_DAILY_TOTALS: DailyTotals = {
  wishlist: { days: {}, firstDate: null, balanceCheckpoint: null },
  sales: { days: {}, syncState: null },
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

function createCompleteDay<Value>(
  date: IsoDate,
  value: Value,
): ReportDay<Value> {
  return { date, status: 'reported', value, isComplete: true };
}

export function getWishlistDay(
  { wishlist }: DailyTotals,
  date: IsoDate,
): ReportDay<WishlistTotals> {
  const storedDay = wishlist.days[date];
  if (storedDay?.totals) {
    return {
      date,
      status: 'reported',
      value: storedDay.totals,
      isComplete: storedDay.fetchedAt >= getDayEndTime(date, 'wishlist'),
    };
  }
  if (wishlist.firstDate !== null && date < wishlist.firstDate) {
    return createCompleteDay(date, ZERO_WISHLIST_TOTALS);
  }
  if (!storedDay) {
    return { date, status: 'notLoaded' };
  }
  return isDayFinalAt(storedDay.fetchedAt, date, 'wishlist')
    ? createCompleteDay(date, ZERO_WISHLIST_TOTALS)
    : { date, status: 'unpublished' };
}

export function getSalesDay(
  { sales: { days, syncState }, isOutsideAccount }: DailyTotals,
  date: IsoDate,
): ReportDay<SalesTotals> {
  if (!syncState || date < syncState.startDate) {
    return { date, status: 'notLoaded' };
  }
  const { changedDatesFetchedAt, pendingSalesDates } = syncState;
  const isPending = pendingSalesDates.includes(date);
  const storedDay = days[date];
  if (storedDay) {
    // A changed-dates response that omits a date confirms its stored totals.
    const confirmedAt = isPending
      ? storedDay.fetchedAt
      : Math.max(storedDay.fetchedAt, changedDatesFetchedAt);
    return {
      date,
      status: 'reported',
      value: storedDay.totals,
      isComplete: confirmedAt >= getDayEndTime(date, 'sales'),
    };
  }
  if (isPending || isOutsideAccount) {
    return { date, status: 'notLoaded' };
  }
  if (isDayFinalAt(changedDatesFetchedAt, date, 'sales')) {
    return createCompleteDay(date, ZERO_SALES_TOTALS);
  }
  const startsAfterRequest =
    getDayEndTime(addDays(date, -1), 'sales') > changedDatesFetchedAt;
  return { date, status: startsAfterRequest ? 'notLoaded' : 'unpublished' };
}

/** False when Valve sent nothing for the range, even if its days count as zeros. */
export function hasReportsInRange(
  game: DailyTotals,
  report: ReportKind,
  range: DateRange,
): boolean {
  return listDates(range).some(date => game[report].days[date]?.totals);
}
