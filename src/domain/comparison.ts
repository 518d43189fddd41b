import type { Metric } from './metrics';
import { addDays, getRangeEndingOn, WEEK_DAY_COUNT } from './reportDates';
import {
  findLatestCompleteDate,
  type RangeSummary,
  type Report,
  summarizeRange,
} from './reports';
import type { DailyTotals, DateRange, IsoDate } from './types';

export type ComparisonMode = 'includingToday' | 'completeDays';

export interface Comparison<Totals> {
  current: RangeSummary<Totals>;
  prior: RangeSummary<Totals>;
}

interface Change {
  absolute: number;
  /** Null when the prior value is zero. */
  percent: number | null;
}

export function calculateChange(current: number, prior: number): Change {
  const absolute = current - prior;
  // Dividing by the absolute value makes a rise from a negative value positive.
  return {
    absolute,
    percent: prior === 0 ? null : (absolute * 100) / Math.abs(prior),
  };
}

function summarizeTwoWeeks<Totals>(
  endDate: IsoDate,
  summarizeWeek: (range: DateRange) => RangeSummary<Totals>,
): Comparison<Totals> {
  const priorEndDate = addDays(endDate, -WEEK_DAY_COUNT);
  return {
    current: summarizeWeek(getRangeEndingOn(endDate, WEEK_DAY_COUNT)),
    prior: summarizeWeek(getRangeEndingOn(priorEndDate, WEEK_DAY_COUNT)),
  };
}

/** Null when `mode` is `completeDays` and no day is complete. */
export function compareWeeks<Totals>(
  report: Report<Totals>,
  games: DailyTotals[],
  today: IsoDate,
  mode: ComparisonMode,
): Comparison<Totals> | null {
  const endDate =
    mode === 'includingToday'
      ? today
      : findLatestCompleteDate(report, games, today);
  return endDate === null
    ? null
    : summarizeTwoWeeks(endDate, range => summarizeRange(report, games, range));
}

/** Null unless both weeks are loaded and have a value. */
export function calculateWeeklyChange<Totals>(
  { current, prior }: Comparison<Totals>,
  getValue: (totals: Totals) => number | null,
): Change | null {
  const isLoaded = current.notLoadedDayCount + prior.notLoadedDayCount === 0;
  if (!isLoaded || current.totals === null || prior.totals === null) {
    return null;
  }
  const currentValue = getValue(current.totals);
  const priorValue = getValue(prior.totals);
  return currentValue === null || priorValue === null
    ? null
    : calculateChange(currentValue, priorValue);
}

/** Percentage change of the last seven complete days over the seven before. */
export function calculateTrend(
  metric: Metric,
  games: DailyTotals[],
  today: IsoDate,
): number | null {
  const endDate = metric.findLatestCompleteDate(games, today);
  if (endDate === null) {
    return null;
  }
  const comparison = summarizeTwoWeeks(endDate, range =>
    metric.summarizeRange(games, range),
  );
  return calculateWeeklyChange(comparison, total => total)?.percent ?? null;
}
