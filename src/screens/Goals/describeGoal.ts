import { RETENTION_DAY_COUNT } from '../../config/limits';
import type { GoalPace } from '../../domain/goalPace';
import type { GoalProgress } from '../../domain/goalProgress';
import { METRICS, type MetricUnit } from '../../domain/metrics';
import { MONEY_PER_USD } from '../../domain/money';
import type { Goal, IsoDate } from '../../domain/types';
import type { GoalFigures } from '../../store/selectors/goals';
import { describeNotLoadedDays } from '../../utils/describeCoverage';
import { formatNearbyDate, formatShortDate } from '../../utils/formatDates';
import {
  formatMetric,
  formatTenths,
  formatUsd,
  NO_VALUE,
} from '../../utils/formatNumbers';

const SMALL_RATE = 10;

/** A small count per day keeps its decimal, so that 0.4 does not read as 0. */
function formatDailyRate(dailyRate: number, unit: MetricUnit): string {
  const needsDecimal =
    unit === 'count' &&
    Math.abs(dailyRate) < SMALL_RATE &&
    !Number.isInteger(dailyRate);
  return needsDecimal ? formatTenths(dailyRate) : formatMetric(dailyRate, unit);
}

/** Rounding down would give a rate that misses the deadline. */
function formatRequiredRate(dailyRate: number, unit: MetricUnit): string {
  const step = unit === 'usd' ? MONEY_PER_USD : 1;
  return formatDailyRate(
    dailyRate < SMALL_RATE * step
      ? dailyRate
      : Math.ceil(dailyRate / step) * step,
    unit,
  );
}

function describeProjection(
  { dailyRate, projectedDate }: GoalPace,
  unit: MetricUnit,
  today: IsoDate,
): string {
  if (dailyRate === null) {
    return `Recent pace: ${NO_VALUE}`;
  }
  const rateText = formatDailyRate(dailyRate, unit);
  if (projectedDate === null) {
    return `Recent pace: ${rateText} a day.`;
  }
  const dateText = formatNearbyDate(projectedDate, today);
  return `At ${rateText} a day, you reach it around ${dateText}.`;
}

export function describePace(
  { goal, progress, pace, needsCheck }: GoalFigures,
  today: IsoDate,
): string {
  const { unit } = METRICS[goal.metric];
  const { status, requiredDailyRate } = pace;
  if (status === 'reached') {
    return progress.reachedDate
      ? `Reached on ${formatShortDate(progress.reachedDate)}`
      : `Reached more than ${RETENTION_DAY_COUNT} days ago`;
  }
  if (status === 'overdue') {
    const shortfall = formatMetric(goal.target - progress.value, unit);
    return needsCheck
      ? 'The deadline has passed. The next check shows how it ended.'
      : `Ended ${shortfall} short of the target`;
  }
  const projection = describeProjection(pace, unit, today);
  if (requiredDailyRate === null) {
    return projection;
  }
  const requiredText = formatRequiredRate(requiredDailyRate, unit);
  return `Needs ${requiredText} a day. ${projection}`;
}

export function describeMissingDays({
  hasUnfetchableDays,
  notLoadedDayCount,
}: GoalProgress): string | null {
  return hasUnfetchableDays
    ? `Some days older than ${RETENTION_DAY_COUNT} days can no longer be loaded, so the true figure may differ.`
    : describeNotLoadedDays(notLoadedDayCount);
}

/** Unlike a headline figure, a target keeps its cents. */
export function formatTarget({ metric, target }: Goal): string {
  const { unit } = METRICS[metric];
  return unit === 'usd' && target % MONEY_PER_USD !== 0
    ? formatUsd(target)
    : formatMetric(target, unit);
}
