import pickBy from 'lodash/pickBy';
import uuid from 'react-native-uuid';
import type { Goal } from '../../domain/types';
import type { AppThunk } from '../types';
import { assertProFeature } from './assertProFeature';

export type GoalDraft = Pick<Goal, 'appId' | 'metric' | 'target' | 'deadline'>;

const updateGoals =
  (transformGoals: (goals: Goal[]) => Goal[]): AppThunk =>
  async (_dispatch, getState, { database }) => {
    assertProFeature(getState(), 'goals');
    await database.updateData(data => ({
      ...data,
      goals: transformGoals(data.goals),
    }));
  };

export const addGoal =
  (draft: GoalDraft): AppThunk =>
  (dispatch, _getState, { services }) => {
    const goal = {
      ...draft,
      id: uuid.v4(),
      createdAt: services.clock.getTime(),
      prunedSubtotals: {},
    };
    return dispatch(updateGoals(goals => [...goals, goal]));
  };

function applyDraft(goal: Goal, draft: GoalDraft): Goal {
  // A subtotal cannot be converted to another metric or split at a deadline.
  const prunedSubtotals = pickBy(
    goal.prunedSubtotals,
    ({ throughDate }) =>
      draft.metric === goal.metric &&
      (draft.deadline === null || throughDate <= draft.deadline),
  );
  return { ...goal, ...draft, prunedSubtotals };
}

export const editGoal = (id: string, draft: GoalDraft): AppThunk =>
  updateGoals(goals =>
    goals.map(goal => (goal.id === id ? applyDraft(goal, draft) : goal)),
  );

export const deleteGoal = (id: string): AppThunk =>
  updateGoals(goals => goals.filter(goal => goal.id !== id));
