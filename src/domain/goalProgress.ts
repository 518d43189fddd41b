import maxBy from 'lodash/maxBy';
import sumBy from 'lodash/sumBy';
import { METRICS } from './metrics';
import {
  addDays,
  getEarlierDate,
  getReportDate,
  getRetentionRange,
  listDates,
} from './reportDates';
import { isComplete } from './reportDays';
import type {
  DailyTotals,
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

export function listGoalGames(
  goal: Goal,
  games: TotalsByAppId,
): [number, DailyTotals][] {
  return [...games].filter(
    ([appId]) => goal.appId === null || goal.appId === appId,
  );
}

function limitToDeadline(goal: Goal, date: IsoDate): IsoDate {
  return goal.deadline === null ? date : getEarlierDate(date, goal.deadline);
}

/** A subtotal that ends on the day before the goal's first day. */
function createEmptySubtotal(goal: Goal): PrunedSubtotal {
  const startDate = getReportDate(goal.createdAt, METRICS[goal.metric].report);
  return { value: 0, throughDate: addDays(startDate, -1), missingDayCount: 0 };
}

/** Extends `subtotal` to the last day before retention; returns it if it is there. */
function extendSubtotal(
  goal: Goal,
  subtotal: PrunedSubtotal,
  game: DailyTotals,
  today: ReportDates,
): PrunedSubtotal {
  const metric = METRICS[goal.metric];
  const { startDate } = getRetentionRange(today[metric.report]);
  const throughDate = limitToDeadline(goal, addDays(startDate, -1));
  if (throughDate <= subtotal.throughDate) {
    return subtotal;
  }
  let { value, missingDayCount } = subtotal;
  for (const date of listDates({
    startDate: addDays(subtotal.throughDate, 1),
    endDate: throughDate,
  })) {
    const day = metric.getDay(game, date);
    value += day.status === 'reported' ? day.value : 0;
    missingDayCount += isComplete(day) ? 0 : 1;
  }
  return { value, throughDate, missingDayCount };
}

/** Adds the days outside retention to the goal. Returns `goal` if there are none. */
export function addPrunedDaysToGoal(
  goal: Goal,
  games: TotalsByAppId,
  today: ReportDates,
): Goal {
  const emptySubtotal = createEmptySubtotal(goal);
  let { prunedSubtotals } = goal;
  for (const [appId, game] of listGoalGames(goal, games)) {
    const subtotal = prunedSubtotals[appId] ?? emptySubtotal;
    const extendedSubtotal = extendSubtotal(goal, subtotal, game, today);
    if (extendedSubtotal !== subtotal) {
      prunedSubtotals = { ...prunedSubtotals, [appId]: extendedSubtotal };
    }
  }
  return prunedSubtotals === goal.prunedSubtotals
    ? goal
    : { ...goal, prunedSubtotals };
}

export function calculateGoalProgress(
  goal: Goal,
  games: TotalsByAppId,
  today: ReportDates,
): GoalProgress {
  const metric = METRICS[goal.metric];
  const emptySubtotal = createEmptySubtotal(goal);
  const entries = listGoalGames(goal, games);
  const goalGames = entries.map(([, game]) => game);
  const subtotals = entries.map(([appId, game]) =>
    extendSubtotal(
      goal,
      goal.prunedSubtotals[appId] ?? emptySubtotal,
      game,
      today,
    ),
  );
  // Pruning extends every subtotal of a goal to the same date.
  const { throughDate } = maxBy(subtotals, 'throughDate') ?? emptySubtotal;

  let value = sumBy(subtotals, 'value');
  let reachedDate: IsoDate | null = null;
  let notLoadedDayCount = 0;
  for (const date of listDates({
    startDate: addDays(throughDate, 1),
    endDate: limitToDeadline(goal, today[metric.report]),
  })) {
    if (value < goal.target) {
      reachedDate = date;
    }
    const day = metric.summarizeRange(goalGames, {
      startDate: date,
      endDate: date,
    });
    value += day.totals ?? 0;
    notLoadedDayCount += day.notLoadedDayCount;
  }
  return {
    value,
    reachedDate: value >= goal.target ? reachedDate : null,
    hasUnfetchableDays: subtotals.some(
      subtotal => subtotal.missingDayCount > 0,
    ),
    notLoadedDayCount,
  };
}
