import { createSelector } from '@reduxjs/toolkit';
import { calculateGoalPace, type GoalPace } from '../../domain/goalPace';
import {
  calculateGoalProgress,
  type GoalProgress,
  listGoalGames,
} from '../../domain/goalProgress';
import { METRICS } from '../../domain/metrics';
import type { Goal, ReportDates, TotalsByAppId } from '../../domain/types';
import type { RootState } from '../types';
import { selectCountedTotals, selectReportDates } from '.';

export interface GoalFigures {
  goal: Goal;
  progress: GoalProgress;
  pace: GoalPace;
  /** The goal looks behind or overdue, but a check could still change that. */
  needsCheck: boolean;
}

function isDeadlineIncomplete(
  goal: Goal,
  totals: TotalsByAppId,
  today: ReportDates,
): boolean {
  const metric = METRICS[goal.metric];
  const games = listGoalGames(goal, totals);
  const completeDate = metric.findLatestCompleteDate(
    games,
    today[metric.report],
  );
  return (
    completeDate === null ||
    (goal.deadline !== null && completeDate < goal.deadline)
  );
}

export const selectGoalFigures = createSelector(
  [
    (state: RootState) => state.data.goals,
    selectCountedTotals,
    selectReportDates,
  ],
  (goals, totals, today): GoalFigures[] =>
    goals.map(goal => {
      const progress = calculateGoalProgress(goal, totals, today);
      const pace = calculateGoalPace(goal, progress.value, totals, today);
      const lacksDays = progress.notLoadedDayCount > 0;
      const needsCheck =
        pace.status === 'overdue'
          ? lacksDays || isDeadlineIncomplete(goal, totals, today)
          : pace.status === 'behind' && lacksDays;
      return { goal, progress, pace, needsCheck };
    }),
);
