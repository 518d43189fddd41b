import { DAY_MS } from '../config/durations';
import { getDayIndex, getFetchTime, hasReport } from './dayTable';
import { memoizeConversion } from './memoizeConversion';
import { getDayEndTime, getReportDate } from './reportDates';
import type {
  DailyTotals,
  DateRange,
  DayState,
  IsoDate,
  ReportKind,
  Timestamp,
} from './types';

/** Valve can publish or extend a day until 24 hours after it ends. */
function getFinalTime(date: IsoDate, report: ReportKind): Timestamp {
  return getDayEndTime(date, report) + DAY_MS;
}

export function isDayFinalAt(
  time: Timestamp,
  date: IsoDate,
  report: ReportKind,
): boolean {
  return time >= getFinalTime(date, report);
}

/** For a day that is not stored: Valve has no wishlist data before `firstDate`. */
export function isWishlistDayKnownEmpty(
  { wishlist: { firstDate } }: DailyTotals,
  date: IsoDate,
): boolean {
  return firstDate !== null && date < firstDate;
}

export function getWishlistDayState(
  game: DailyTotals,
  date: IsoDate,
): DayState {
  const { days } = game.wishlist;
  const fetchedAt = getFetchTime(days, date);
  if (fetchedAt !== null && hasReport(days, date)) {
    return fetchedAt >= getDayEndTime(date, 'wishlist')
      ? 'complete'
      : 'partial';
  }
  if (isWishlistDayKnownEmpty(game, date)) {
    return 'complete';
  }
  if (fetchedAt === null) {
    return 'notLoaded';
  }
  return isDayFinalAt(fetchedAt, date, 'wishlist') ? 'complete' : 'unpublished';
}

/** A quick test that implies that every day of `range` is complete. */
export function isWishlistRangeFinal(
  { wishlist: { days } }: DailyTotals,
  range: DateRange,
): boolean {
  const offset = getDayIndex(days, range.startDate);
  const lastIndex = getDayIndex(days, range.endDate);
  const firstFinalTime = getFinalTime(range.startDate, 'wishlist');
  return (
    offset >= 0 &&
    lastIndex < days.fetchedAt.length &&
    days.fetchedAt
      .slice(offset, lastIndex + 1)
      .every((time, index) => (time ?? 0) >= firstFinalTime + index * DAY_MS)
  );
}

const getRequestDate = memoizeConversion(
  (fetchedAt: Timestamp): IsoDate => getReportDate(fetchedAt, 'sales'),
);

/** For a day that is not stored: changed-dates responses show that it has no rows. */
export function isSalesDayKnownEmpty(
  { sales: { syncState }, isOutsideAccount }: DailyTotals,
  date: IsoDate,
): boolean {
  return (
    syncState !== null &&
    !isOutsideAccount &&
    date >= syncState.startDate &&
    date <= getRequestDate(syncState.changedDatesFetchedAt) &&
    !syncState.pendingSalesDates.includes(date)
  );
}

export function getSalesDayState(game: DailyTotals, date: IsoDate): DayState {
  const { days, syncState } = game.sales;
  const fetchedAt = getFetchTime(days, date);
  if (!syncState || (fetchedAt === null && !isSalesDayKnownEmpty(game, date))) {
    return 'notLoaded';
  }
  const { changedDatesFetchedAt, pendingSalesDates } = syncState;
  if (fetchedAt === null) {
    return isDayFinalAt(changedDatesFetchedAt, date, 'sales')
      ? 'complete'
      : 'unpublished';
  }
  // A changed-dates response that omits a date confirms its stored totals.
  const confirmedAt = pendingSalesDates.includes(date)
    ? fetchedAt
    : Math.max(fetchedAt, changedDatesFetchedAt);
  return confirmedAt >= getDayEndTime(date, 'sales') ? 'complete' : 'partial';
}

/** A quick test that implies that every day of `range` is complete. */
export function isSalesRangeFinal(
  game: DailyTotals,
  range: DateRange,
): boolean {
  const { syncState } = game.sales;
  return (
    syncState?.pendingSalesDates.length === 0 &&
    !game.isOutsideAccount &&
    range.startDate >= syncState.startDate &&
    isDayFinalAt(syncState.changedDatesFetchedAt, range.endDate, 'sales')
  );
}

export function isReportedState(
  state: DayState,
): state is 'complete' | 'partial' {
  return state === 'complete' || state === 'partial';
}
