import { RETENTION_DAY_COUNT } from '../../config/limits';
import type { GoalProgress } from '../../domain/goalProgress';
import { METRICS, type MetricUnit } from '../../domain/metrics';
import type { IsoDate } from '../../domain/types';
import type { GoalFigures } from '../../store/selectors/goals';
import { describeNotLoadedDays } from '../../utils/describeCoverage';
import { formatNearbyDate, formatShortDate } from '../../utils/formatDates';
import {
  formatMetric,
  formatTenths,
  NO_VALUE,
} from '../../utils/formatNumbers';

/** A small count per day keeps its decimal, so that 0.4 does not read as 0. */
function formatDailyRate(dailyRate: number, unit: MetricUnit): string {
  const needsDecimal =
    unit === 'count' &&
    Math.abs(dailyRate) < 10 &&
    !Number.isInteger(dailyRate);
  return needsDecimal ? formatTenths(dailyRate) : formatMetric(dailyRate, unit);
}

export function describePace(
  { goal, progress, pace }: GoalFigures,
  today: IsoDate,
): string {
  const { unit } = METRICS[goal.metric];
  const { status, dailyRate, requiredDailyRate, projectedDate } = pace;
  if (status === 'reached') {
    return progress.reachedDate
      ? `Reached on ${formatShortDate(progress.reachedDate)}`
      : `Reached more than ${RETENTION_DAY_COUNT} days ago`;
  }
  if (status === 'overdue') {
    return `Ended ${formatMetric(
      goal.target - progress.value,
      unit,
    )} short of the target`;
  }
  const rateText =
    dailyRate === null ? NO_VALUE : formatDailyRate(dailyRate, unit);
  const projection = projectedDate
    ? `At ${rateText} a day, you reach it around ${formatNearbyDate(
        projectedDate,
        today,
      )}.`
    : `Recent pace: ${rateText}${dailyRate === null ? '' : ' a day.'}`;
  return requiredDailyRate === null
    ? projection
    : `Needs ${formatDailyRate(requiredDailyRate, unit)} a day. ${projection}`;
}

export function describeMissingDays({
  hasUnfetchableDays,
  notLoadedDayCount,
}: GoalProgress): string | null {
  return hasUnfetchableDays
    ? `Some days older than ${RETENTION_DAY_COUNT} days can no longer be loaded, so the true figure may differ.`
    : describeNotLoadedDays(notLoadedDayCount);
}
