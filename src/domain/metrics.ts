import { getDayFields } from './dayTable';
import { sumFields, sumFieldsByDay } from './dayTableRanges';
import { createReportDay } from './reportDays';
import {
  aggregateRange,
  findLatestCompleteDate,
  getLatestDay,
  isRangeComplete,
  type RangeSummary,
  type Report,
  SALES_REPORT,
  WISHLIST_REPORT,
} from './reports';
import type {
  DailyTotals,
  DateRange,
  IsoDate,
  ReportDay,
  ReportKind,
} from './types';
import { calculateWishlistNet, WISHLIST_FIELDS } from './wishlistTotals';

export type MetricUnit = 'count' | 'usd';

/** One additive figure of a report. Its methods hide the report's totals type. */
export interface Metric {
  report: ReportKind;
  unit: MetricUnit;
  getDay(game: DailyTotals, date: IsoDate): ReportDay<number>;
  getLatestDay(games: DailyTotals[], today: IsoDate): ReportDay<number>;
  isRangeComplete(game: DailyTotals, range: DateRange): boolean;
  /** A day without a report adds zero. */
  sumRange(games: DailyTotals[], range: DateRange): number;
  /** `sumRange` of each day, oldest first. */
  sumByDay(games: DailyTotals[], range: DateRange): number[];
  summarizeRange(games: DailyTotals[], range: DateRange): RangeSummary<number>;
  findLatestCompleteDate(games: DailyTotals[], today: IsoDate): IsoDate | null;
}

export interface ReportMetric<Totals> extends Metric {
  getValue(totals: Totals): number;
}

interface FieldMetric<Totals> extends ReportMetric<Totals> {
  field: keyof Totals;
}

/** `getValue` may read only `fields`, because no other column is summed. */
function defineMetric<
  Totals extends Record<Field, number>,
  Field extends string,
>(
  report: Report<Totals>,
  unit: MetricUnit,
  fields: Field[],
  getValue: (totals: Record<Field, number>) => number,
): ReportMetric<Totals> {
  const sumRange = (games: DailyTotals[], range: DateRange): number =>
    getValue(sumFields(games.map(report.getTable), fields, range));

  return {
    report: report.kind,
    unit,
    getValue,
    getDay: (game, date) =>
      createReportDay(date, report.getDayState(game, date), () =>
        getValue(getDayFields(report.getTable(game), fields, date)),
      ),
    getLatestDay: (games, today) =>
      getLatestDay(report, games, today, date =>
        sumRange(games, { startDate: date, endDate: date }),
      ),
    isRangeComplete: (game, range) => isRangeComplete(report, game, range),
    sumRange,
    sumByDay: (games, range) =>
      sumFieldsByDay(games.map(report.getTable), fields, range).map(getValue),
    summarizeRange: (games, range) =>
      aggregateRange(report, games, range, () => sumRange(games, range)),
    findLatestCompleteDate: (games, today) =>
      findLatestCompleteDate(report, games, today),
  };
}

function defineFieldMetric<
  Totals extends Record<Field, number>,
  Field extends string,
>(report: Report<Totals>, unit: MetricUnit, field: Field): FieldMetric<Totals> {
  return {
    ...defineMetric(report, unit, [field], totals => totals[field]),
    field,
  };
}

export const WISHLIST_METRICS = {
  wishlist_adds: defineFieldMetric(WISHLIST_REPORT, 'count', 'adds'),
  wishlist_removes: defineFieldMetric(WISHLIST_REPORT, 'count', 'removes'),
  wishlist_purchases: defineFieldMetric(WISHLIST_REPORT, 'count', 'purchases'),
  wishlist_gifts: defineFieldMetric(WISHLIST_REPORT, 'count', 'gifts'),
  wishlist_net: defineMetric(
    WISHLIST_REPORT,
    'count',
    WISHLIST_FIELDS,
    calculateWishlistNet,
  ),
};

export const SALES_METRICS = {
  net_usd: defineFieldMetric(SALES_REPORT, 'usd', 'netUsd'),
  gross_usd: defineFieldMetric(SALES_REPORT, 'usd', 'grossUsd'),
  returns_usd: defineFieldMetric(SALES_REPORT, 'usd', 'returnsUsd'),
  tax_usd: defineFieldMetric(SALES_REPORT, 'usd', 'taxUsd'),
  units: defineFieldMetric(SALES_REPORT, 'count', 'unitsSold'),
  units_returned: defineFieldMetric(SALES_REPORT, 'count', 'unitsReturned'),
  units_discounted: defineFieldMetric(SALES_REPORT, 'count', 'unitsDiscounted'),
  key_activations: defineFieldMetric(SALES_REPORT, 'count', 'keyActivations'),
};

export type WishlistMetricId = keyof typeof WISHLIST_METRICS;
export type SalesMetricId = keyof typeof SALES_METRICS;
export type MetricId = WishlistMetricId | SalesMetricId;

export const METRICS: Record<MetricId, Metric> = {
  ...WISHLIST_METRICS,
  ...SALES_METRICS,
};
