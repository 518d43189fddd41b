import { type ReactElement, useState } from 'react';
import { AddButton } from '../../components/AddButton/AddButton';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { LeavePreviewDialog } from '../../components/LeavePreviewDialog/LeavePreviewDialog';
import { ScreenList } from '../../components/Screen/Screen';
import type { Goal } from '../../domain/types';
import { usePreviewMode } from '../../hooks/usePreviewMode';
import { useAppSelector } from '../../store/hooks';
import { selectGoalFigures } from '../../store/selectors/goals';
import { GoalCard } from './GoalCard';
import { GoalSheet } from './GoalSheet';

export function GoalList(): ReactElement {
  const { isPreview } = usePreviewMode();
  const goalFigures = useAppSelector(selectGoalFigures);
  const [editedGoal, setEditedGoal] = useState<Goal | null>(null);
  const [isAdding, setIsAdding] = useState(false);
  const addAction = { label: 'Add goal', onPress: () => setIsAdding(true) };
  const stopAdding = (): void => setIsAdding(false);
  return (
    <>
      <ScreenList
        hasGaps
        hasAddButton
        data={goalFigures}
        keyExtractor={({ goal }) => goal.id}
        renderItem={({ item }) => (
          <GoalCard figures={item} onPress={() => setEditedGoal(item.goal)} />
        )}
        ListEmptyComponent={
          <EmptyState
            icon="bullseye"
            title="No goals yet"
            message="Set a target for wishlists, net sales or units, and see when you will reach it."
            action={addAction}
            isActionPrimary
          />
        }
      />
      {goalFigures.length > 0 && <AddButton {...addAction} />}
      {editedGoal && (
        <GoalSheet goal={editedGoal} onClose={() => setEditedGoal(null)} />
      )}
      {isAdding && !isPreview && <GoalSheet onClose={stopAdding} />}
      {isAdding && isPreview && (
        <LeavePreviewDialog
          title="Set your own goal?"
          destination={{ name: 'Tabs', params: { screen: 'Goals' } }}
          onClose={stopAdding}
        />
      )}
    </>
  );
}
