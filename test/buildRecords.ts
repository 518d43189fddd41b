import { listFields } from '../src/domain/columns';
import { createDayTable, setStoredDay } from '../src/domain/dayTable';
import { addDays } from '../src/domain/reportDates';
import {
  convertToSalesColumns,
  sumSalesColumns,
} from '../src/domain/salesColumns';
import { ZERO_SALES_TOTALS } from '../src/domain/salesTotals';
import type {
  DailyTotals,
  DayTable,
  Game,
  GameEvent,
  Goal,
  IsoDate,
  ReportDates,
  SalesRow,
  SalesTotals,
  Timestamp,
  WishlistTotals,
} from '../src/domain/types';
import { ZERO_WISHLIST_TOTALS } from '../src/domain/wishlistTotals';

// Tests write `Money` with a separator at the decimal point: 19_9900 is $19.99.

export const TODAY = '2027-01-09';
export const REPORT_DATES: ReportDates = { wishlist: TODAY, sales: TODAY };

/** The first of the 90 days that end on `TODAY`. */
const RETENTION_START_DATE = '2026-10-12';

interface DailyTotalsOptions {
  /** Null is a day for which Valve sent no report. */
  wishlist?: Record<IsoDate, Partial<WishlistTotals> | null>;
  /** Without this option, sales have never been requested. */
  sales?: Record<IsoDate, Partial<SalesTotals>>;
  pendingSalesDates?: IsoDate[];
  firstDate?: IsoDate;
  /** The ISO time of every request. The default is Pacific noon on `TODAY`. */
  checkedAt?: string;
  isOutsideAccount?: boolean;
}

export function buildSalesTotals(fields: Partial<SalesTotals>): SalesTotals {
  return { ...ZERO_SALES_TOTALS, ...fields };
}

export function buildWishlistTotals(
  fields: Partial<WishlistTotals>,
): WishlistTotals {
  return { ...ZERO_WISHLIST_TOTALS, ...fields };
}

function buildDayTable<Totals extends Record<keyof Totals, number>>(
  zeroTotals: Totals,
  fieldsByDate: Record<IsoDate, Partial<Totals> | null>,
  fetchedAt: Timestamp,
): DayTable<Totals> {
  let table = createDayTable<Totals>(listFields(zeroTotals));
  for (const [date, fields] of Object.entries(fieldsByDate)) {
    const totals = fields && { ...zeroTotals, ...fields };
    table = setStoredDay(table, date, { totals, fetchedAt, rowCount: 1 });
  }
  return table;
}

export function buildDailyTotals({
  wishlist,
  sales,
  pendingSalesDates = [],
  firstDate,
  checkedAt = '2027-01-09T20:00:00Z',
  isOutsideAccount = false,
}: DailyTotalsOptions = {}): DailyTotals {
  const fetchedAt = Date.parse(checkedAt);
  const syncState = {
    highWatermark: '1',
    changedDatesFetchedAt: fetchedAt,
    startDate: RETENTION_START_DATE,
    pendingSalesDates,
  };
  return {
    wishlist: {
      days: buildDayTable(ZERO_WISHLIST_TOTALS, wishlist ?? {}, fetchedAt),
      firstDate: firstDate ?? null,
      balanceCheckpoint: null,
    },
    sales: {
      days: buildDayTable(ZERO_SALES_TOTALS, sales ?? {}, fetchedAt),
      syncState: sales ? syncState : null,
    },
    isOutsideAccount,
  };
}

/** `dayCount` consecutive dates from `startDate`, each with `value`. */
export function repeatDays<Value>(
  startDate: IsoDate,
  dayCount: number,
  value: Value,
): Record<IsoDate, Value> {
  return Object.fromEntries(
    Array.from({ length: dayCount }, (_item, index) => [
      addDays(startDate, index),
      value,
    ]),
  );
}

export function buildSalesRow(fields: Partial<SalesRow> = {}): SalesRow {
  return {
    category: 'package',
    packageId: 100,
    bundleId: null,
    countryCode: 'US',
    platform: 'Windows',
    discountPct: null,
    shareTier: 0,
    unitsGross: 0,
    unitsReturned: 0,
    grossUsd: 0,
    returnsUsd: 0,
    taxUsd: 0,
    netUsd: 0,
    ...fields,
  };
}

export function sumSalesRows(rows: SalesRow[]): SalesTotals {
  return sumSalesColumns(convertToSalesColumns(rows));
}

export function buildGame(fields: Partial<Game> = {}): Game {
  return {
    appId: 10,
    name: 'Emberwake',
    addedAt: 0,
    sortOrder: 0,
    alertThreshold: null,
    lastAlertedGmtDate: null,
    ...fields,
  };
}

export function buildEvent(fields: Partial<GameEvent> = {}): GameEvent {
  return {
    id: 'event',
    appId: 10,
    type: 'festival',
    title: 'Next Fest',
    date: '2027-01-01',
    endDate: null,
    note: '',
    ...fields,
  };
}

export function buildGoal(fields: Partial<Goal> = {}): Goal {
  return {
    id: 'goal',
    appId: null,
    metric: 'wishlist_adds',
    target: 100,
    deadline: null,
    createdAt: Date.parse('2027-01-07T12:00:00Z'),
    prunedSubtotals: {},
    ...fields,
  };
}
