import sumBy from 'lodash/sumBy';
import {
  aggregateRange,
  findLatestCompleteDate,
  getLatestDay,
  type RangeSummary,
  type Report,
  SALES_REPORT,
  WISHLIST_REPORT,
} from './reports';
import {
  countKeyActivations,
  countUnitsDiscounted,
  countUnitsReturned,
  countUnitsSold,
} from './salesTotals';
import type {
  DailyTotals,
  DateRange,
  IsoDate,
  ReportDay,
  ReportKind,
  SalesRow,
  SalesTotals,
} from './types';
import { calculateWishlistNet } from './wishlistTotals';

export type MetricUnit = 'count' | 'usd';

/** One additive figure of a report. Its methods hide the report's totals type. */
export interface Metric {
  report: ReportKind;
  unit: MetricUnit;
  getDay(game: DailyTotals, date: IsoDate): ReportDay<number>;
  getLatestDay(games: DailyTotals[], today: IsoDate): ReportDay<number>;
  summarizeRange(games: DailyTotals[], range: DateRange): RangeSummary<number>;
  findLatestCompleteDate(games: DailyTotals[], today: IsoDate): IsoDate | null;
}

export interface ReportMetric<Totals> extends Metric {
  getValue(totals: Totals): number;
}

interface SalesMetric extends ReportMetric<SalesTotals> {
  getRowValue(row: SalesRow): number;
}

function defineMetric<Totals>(
  report: Report<Totals>,
  unit: MetricUnit,
  getValue: (totals: Totals) => number,
): ReportMetric<Totals> {
  function convertDay(day: ReportDay<Totals>): ReportDay<number> {
    if (day.status !== 'reported') {
      return day;
    }
    const { date, status, isComplete } = day;
    return { date, status, isComplete, value: getValue(day.value) };
  }

  return {
    report: report.kind,
    unit,
    getValue,
    getDay: (game, date) => convertDay(report.getDay(game, date)),
    getLatestDay: (games, today) =>
      convertDay(getLatestDay(report, games, today)),
    summarizeRange: (games, range) =>
      aggregateRange(report, games, range, list => sumBy(list, getValue)),
    findLatestCompleteDate: (games, today) =>
      findLatestCompleteDate(report, games, today),
  };
}

function defineSalesMetric(
  unit: MetricUnit,
  field: keyof SalesTotals,
  getRowValue: (row: SalesRow) => number,
): SalesMetric {
  return {
    ...defineMetric(SALES_REPORT, unit, day => day[field]),
    getRowValue,
  };
}

export const WISHLIST_METRICS = {
  wishlist_adds: defineMetric(WISHLIST_REPORT, 'count', day => day.adds),
  wishlist_removes: defineMetric(WISHLIST_REPORT, 'count', day => day.removes),
  wishlist_purchases: defineMetric(
    WISHLIST_REPORT,
    'count',
    day => day.purchases,
  ),
  wishlist_gifts: defineMetric(WISHLIST_REPORT, 'count', day => day.gifts),
  wishlist_net: defineMetric(WISHLIST_REPORT, 'count', calculateWishlistNet),
};

export const SALES_METRICS = {
  net_usd: defineSalesMetric('usd', 'netUsd', row => row.netUsd),
  gross_usd: defineSalesMetric('usd', 'grossUsd', row => row.grossUsd),
  returns_usd: defineSalesMetric('usd', 'returnsUsd', row => row.returnsUsd),
  tax_usd: defineSalesMetric('usd', 'taxUsd', row => row.taxUsd),
  units: defineSalesMetric('count', 'unitsSold', countUnitsSold),
  units_returned: defineSalesMetric(
    'count',
    'unitsReturned',
    countUnitsReturned,
  ),
  units_discounted: defineSalesMetric(
    'count',
    'unitsDiscounted',
    countUnitsDiscounted,
  ),
  key_activations: defineSalesMetric(
    'count',
    'keyActivations',
    countKeyActivations,
  ),
};

export type WishlistMetricId = keyof typeof WISHLIST_METRICS;
export type SalesMetricId = keyof typeof SALES_METRICS;
export type MetricId = WishlistMetricId | SalesMetricId;

export const METRICS: Record<MetricId, Metric> = {
  ...WISHLIST_METRICS,
  ...SALES_METRICS,
};
