import {
  getSalesDayState,
  getWishlistDayState,
  isReportedState,
} from './dayStates';
import { createDayTable, getDayTotals, hasReport } from './dayTable';
import { listDates } from './reportDates';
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

/** Calls `getValue` only for a reported day. */
export function createReportDay<Value>(
  date: IsoDate,
  state: DayState,
  getValue: () => Value,
): ReportDay<Value> {
  if (!isReportedState(state)) {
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
