import {
  findLatestCompleteDate,
  getLatestDay,
  type RangeSummary,
  type Report,
  SALES_REPORT,
  summarizeRange,
  WISHLIST_REPORT,
} from './reports';
import type {
  DailyTotals,
  DateRange,
  IsoDate,
  ReportDay,
  ReportKind,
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
    summarizeRange: (games, range) => {
      const summary = summarizeRange(report, games, range);
      return {
        ...summary,
        totals: summary.totals === null ? null : getValue(summary.totals),
      };
    },
    findLatestCompleteDate: (games, today) =>
      findLatestCompleteDate(report, games, today),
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
  net_usd: defineMetric(SALES_REPORT, 'usd', day => day.netUsd),
  gross_usd: defineMetric(SALES_REPORT, 'usd', day => day.grossUsd),
  returns_usd: defineMetric(SALES_REPORT, 'usd', day => day.returnsUsd),
  tax_usd: defineMetric(SALES_REPORT, 'usd', day => day.taxUsd),
  units: defineMetric(SALES_REPORT, 'count', day => day.unitsSold),
  units_returned: defineMetric(SALES_REPORT, 'count', day => day.unitsReturned),
  units_discounted: defineMetric(
    SALES_REPORT,
    'count',
    day => day.unitsDiscounted,
  ),
  key_activations: defineMetric(
    SALES_REPORT,
    'count',
    day => day.keyActivations,
  ),
};

export type WishlistMetricId = keyof typeof WISHLIST_METRICS;
export type SalesMetricId = keyof typeof SALES_METRICS;
export type MetricId = WishlistMetricId | SalesMetricId;

export const METRICS: Record<MetricId, Metric> = {
  ...WISHLIST_METRICS,
  ...SALES_METRICS,
};
