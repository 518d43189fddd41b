import { listGoalGames } from './goalProgress';
import { METRICS } from './metrics';
import {
  addDays,
  countDaysBetween,
  getEarlierDate,
  getRangeEndingOn,
  WEEK_DAY_COUNT,
} from './reportDates';
import type { Goal, IsoDate, ReportDates, TotalsByAppId } from './types';

/** A projection further ahead than this carries no information. */
const MAX_PROJECTION_DAY_COUNT = 10 * 365;

export type GoalStatus = 'reached' | 'overdue' | 'onTrack' | 'behind' | 'open';

export interface GoalPace {
  /** `open` when there is no deadline or no `dailyRate` to judge by. */
  status: GoalStatus;
  /** Mean of the last seven complete days; null when one is not loaded. */
  dailyRate: number | null;
  requiredDailyRate: number | null;
  projectedDate: IsoDate | null;
}

/** The total of the last seven complete days. */
function calculateWeeklyTotal(
  goal: Goal,
  games: TotalsByAppId,
  today: IsoDate,
): number | null {
  const metric = METRICS[goal.metric];
  const goalGames = listGoalGames(goal, games);
  const endDate = metric.findLatestCompleteDate(goalGames, today);
  if (endDate === null) {
    return null;
  }
  const week = metric.summarizeRange(
    goalGames,
    getRangeEndingOn(endDate, WEEK_DAY_COUNT),
  );
  return week.notLoadedDayCount > 0 ? null : week.totals;
}

function projectDate(
  remaining: number,
  weeklyTotal: number | null,
  today: IsoDate,
): IsoDate | null {
  if (weeklyTotal === null || weeklyTotal <= 0) {
    return null;
  }
  // One division of integers, so that a rounding error cannot add a day.
  const dayCount = Math.ceil((remaining * WEEK_DAY_COUNT) / weeklyTotal);
  return dayCount > MAX_PROJECTION_DAY_COUNT ? null : addDays(today, dayCount);
}

export function calculateGoalPace(
  goal: Goal,
  progressValue: number,
  games: TotalsByAppId,
  dates: ReportDates,
): GoalPace {
  const today = dates[METRICS[goal.metric].report];
  const { deadline } = goal;
  const remaining = goal.target - progressValue;
  if (remaining <= 0 || (deadline !== null && deadline < today)) {
    return {
      status: remaining <= 0 ? 'reached' : 'overdue',
      dailyRate: null,
      requiredDailyRate: null,
      projectedDate: null,
    };
  }

  const weeklyTotal = calculateWeeklyTotal(goal, games, today);
  const dailyRate = weeklyTotal === null ? null : weeklyTotal / WEEK_DAY_COUNT;
  const projectedDate = projectDate(remaining, weeklyTotal, today);
  if (deadline === null) {
    return {
      status: 'open',
      dailyRate,
      requiredDailyRate: null,
      projectedDate,
    };
  }
  const requiredDailyRate =
    remaining / Math.max(1, countDaysBetween(today, deadline));
  const rates = { dailyRate, requiredDailyRate };
  if (dailyRate === null || dailyRate < requiredDailyRate) {
    return {
      ...rates,
      status: dailyRate === null ? 'open' : 'behind',
      projectedDate,
    };
  }
  // On the deadline itself, the projection would otherwise be the next day.
  return {
    ...rates,
    status: 'onTrack',
    projectedDate: getEarlierDate(projectedDate ?? deadline, deadline),
  };
}
