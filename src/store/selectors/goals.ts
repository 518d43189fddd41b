import { createSelector } from '@reduxjs/toolkit';
import { calculateGoalPace, type GoalPace } from '../../domain/goalPace';
import {
  calculateGoalProgress,
  type GoalProgress,
} from '../../domain/goalProgress';
import type { Goal } from '../../domain/types';
import type { RootState } from '../types';
import { selectCountedTotals, selectReportDates } from '.';

export interface GoalFigures {
  goal: Goal;
  progress: GoalProgress;
  pace: GoalPace;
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
      return {
        goal,
        progress,
        pace: calculateGoalPace(goal, progress.value, totals, today),
      };
    }),
);
