import mean from 'lodash/mean';
import type { Metric } from './metrics';
import { addDays, getRangeEndingOn, listDates } from './reportDates';
import { listReportedValues } from './reportDays';
import type { DailyTotals, IsoDate } from './types';

const BASELINE_DAY_COUNT = 14;
const MIN_REPORTED_DAY_COUNT = 7;

/** Median of the 14 days before `date`; null unless seven of them are reported. */
export function calculateBaselineMedian(
  metric: Metric,
  game: DailyTotals,
  date: IsoDate,
): number | null {
  const dates = listDates(
    getRangeEndingOn(addDays(date, -1), BASELINE_DAY_COUNT),
  );
  const values = listReportedValues(
    dates.map(baselineDate => metric.getDay(game, baselineDate)),
  );
  if (values.length < MIN_REPORTED_DAY_COUNT) {
    return null;
  }
  values.sort((first, second) => first - second);
  const middleIndex = (values.length - 1) / 2;
  return mean(
    values.slice(Math.floor(middleIndex), Math.ceil(middleIndex) + 1),
  );
}
