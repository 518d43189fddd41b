import maxBy from 'lodash/maxBy';
import sumBy from 'lodash/sumBy';
import { METRICS } from './metrics';
import {
  addDays,
  getEarlierDate,
  getReportDate,
  getRetentionRange,
} from './reportDates';
import type {
  DailyTotals,
  DateRange,
  Goal,
  IsoDate,
  PrunedSubtotal,
  ReportDates,
  TotalsByAppId,
} from './types';

export interface GoalProgress {
  value: number;
  /** The day since which `value` has been at the target; null once it is pruned. */
  reachedDate: IsoDate | null;
  /** Some days left retention before they were completely loaded. */
  hasUnfetchableDays: boolean;
  /** Days that a check can still fetch. */
  notLoadedDayCount: number;
}

/** The part of `games` that counts toward the goal. */
function filterGoalGames(goal: Goal, games: TotalsByAppId): TotalsByAppId {
  if (goal.appId === null) {
    return games;
  }
  const game = games.get(goal.appId);
  return new Map(game && [[goal.appId, game]]);
}

export function listGoalGames(goal: Goal, games: TotalsByAppId): DailyTotals[] {
  return [...filterGoalGames(goal, games).values()];
}

function limitToDeadline(goal: Goal, date: IsoDate): IsoDate {
  return goal.deadline === null ? date : getEarlierDate(date, goal.deadline);
}

/** A subtotal that ends on the day before the goal's first day. */
function createEmptySubtotal(goal: Goal): PrunedSubtotal {
  const startDate = getReportDate(goal.createdAt, METRICS[goal.metric].report);
  return {
    value: 0,
    throughDate: addDays(startDate, -1),
    hasMissingDays: false,
  };
}

/** The last day before retention that counts toward the goal. */
function getLastPrunedDate(goal: Goal, today: ReportDates): IsoDate {
  const { startDate } = getRetentionRange(today[METRICS[goal.metric].report]);
  return limitToDeadline(goal, addDays(startDate, -1));
}

/** Returns `subtotal` itself if it already includes `throughDate`. */
function extendSubtotal(
  goal: Goal,
  subtotal: PrunedSubtotal,
  game: DailyTotals,
  throughDate: IsoDate,
): PrunedSubtotal {
  if (throughDate <= subtotal.throughDate) {
    return subtotal;
  }
  const metric = METRICS[goal.metric];
  const range = {
    startDate: addDays(subtotal.throughDate, 1),
    endDate: throughDate,
  };
  return {
    value: subtotal.value + metric.sumRange([game], range),
    throughDate,
    hasMissingDays:
      subtotal.hasMissingDays || !metric.isRangeComplete(game, range),
  };
}

/** Adds the days outside retention to the goal. Returns `goal` if there are none. */
export function addPrunedDaysToGoal(
  goal: Goal,
  games: TotalsByAppId,
  today: ReportDates,
): Goal {
  const emptySubtotal = createEmptySubtotal(goal);
  const lastPrunedDate = getLastPrunedDate(goal, today);
  const extendedSubtotals: Goal['prunedSubtotals'] = {};
  filterGoalGames(goal, games).forEach((game, appId) => {
    const subtotal = goal.prunedSubtotals[appId] ?? emptySubtotal;
    const extendedSubtotal = extendSubtotal(
      goal,
      subtotal,
      game,
      lastPrunedDate,
    );
    if (extendedSubtotal !== subtotal) {
      extendedSubtotals[appId] = extendedSubtotal;
    }
  });
  return Object.keys(extendedSubtotals).length === 0
    ? goal
    : {
        ...goal,
        prunedSubtotals: { ...goal.prunedSubtotals, ...extendedSubtotals },
      };
}

/** The last day of `range` that began below the target. */
function findReachedDate(
  goal: Goal,
  games: DailyTotals[],
  range: DateRange,
  initialValue: number,
): IsoDate | null {
  let value = initialValue;
  let reachedDate: IsoDate | null = null;
  METRICS[goal.metric].sumByDay(games, range).forEach((dayValue, dayIndex) => {
    if (value < goal.target) {
      reachedDate = addDays(range.startDate, dayIndex);
    }
    value += dayValue;
  });
  return reachedDate;
}

export function calculateGoalProgress(
  goal: Goal,
  games: TotalsByAppId,
  today: ReportDates,
): GoalProgress {
  const metric = METRICS[goal.metric];
  const emptySubtotal = createEmptySubtotal(goal);
  const lastPrunedDate = getLastPrunedDate(goal, today);
  const goalGames = listGoalGames(goal, games);
  const subtotals: PrunedSubtotal[] = [];
  filterGoalGames(goal, games).forEach((game, appId) => {
    const subtotal = goal.prunedSubtotals[appId] ?? emptySubtotal;
    subtotals.push(extendSubtotal(goal, subtotal, game, lastPrunedDate));
  });
  // Pruning extends every subtotal of a goal to the same date.
  const { throughDate } = maxBy(subtotals, 'throughDate') ?? emptySubtotal;

  const range = {
    startDate: addDays(throughDate, 1),
    endDate: limitToDeadline(goal, today[metric.report]),
  };
  const { totals, notLoadedDayCount } = metric.summarizeRange(goalGames, range);
  const prunedValue = sumBy(subtotals, 'value');
  const value = prunedValue + (totals ?? 0);
  return {
    value,
    reachedDate:
      value >= goal.target
        ? findReachedDate(goal, goalGames, range, prunedValue)
        : null,
    hasUnfetchableDays: subtotals.some(subtotal => subtotal.hasMissingDays),
    notLoadedDayCount,
  };
}
