import type { ReactElement } from 'react';
import { ChipGroup } from '../../components/ChipGroup/ChipGroup';
import { DateField } from '../../components/DateField/DateField';
import { FormSheet } from '../../components/FormSheet/FormSheet';
import {
  ALL_GAMES_OPTION,
  listGameOptions,
} from '../../components/Select/gameOptions';
import { Select } from '../../components/Select/Select';
import { TextField } from '../../components/TextField/TextField';
import { METRICS } from '../../domain/metrics';
import { getReportDate } from '../../domain/reportDates';
import { type Goal, GOAL_METRICS } from '../../domain/types';
import { useSheetForm } from '../../hooks/useSheetForm';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectGames, selectReportDates } from '../../store/selectors';
import { showToast } from '../../store/slices/toastSlice';
import {
  addGoal,
  deleteGoal,
  editGoal,
  type GoalDraft,
} from '../../store/thunks/goals';
import { DAY_KIND_LABELS, formatNearbyDate } from '../../utils/formatDates';
import { METRIC_LABELS } from '../../utils/metricLabels';
import {
  getInitialValues,
  type GoalFormValues,
  parseGoalForm,
} from './goalForm';

const METRIC_OPTIONS = GOAL_METRICS.map(metric => ({
  value: metric,
  label: METRIC_LABELS[metric],
}));

interface GoalSheetProps {
  /** Without one, the sheet creates a goal. */
  goal?: Goal;
  onClose(): void;
}

export function GoalSheet({ goal, onClose }: GoalSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const games = useAppSelector(selectGames);
  const today = useAppSelector(selectReportDates);
  const initialValues = getInitialValues(goal);
  const { values, errors, setValue, sheetProps } = useSheetForm<
    GoalFormValues,
    GoalDraft
  >({
    initialValues,
    parseValues: formValues => parseGoalForm(formValues, goal, today),
    saveRecord: async draft => {
      await dispatch(goal ? editGoal(goal.id, draft) : addGoal(draft));
      dispatch(showToast('Goal saved'));
    },
    onClose,
  });
  const { unit, report } = METRICS[values.metric];
  const startDate = goal
    ? getReportDate(goal.createdAt, report)
    : today[report];
  const deletion = goal && {
    title: 'Delete this goal?',
    message: 'This deletes the goal and its progress. Your reports stay.',
    confirmLabel: 'Delete goal',
    onDelete: () => dispatch(deleteGoal(goal.id)),
  };

  return (
    <FormSheet
      title={goal ? 'Edit goal' : 'New goal'}
      submitLabel="Save goal"
      deletion={deletion}
      {...sheetProps}>
      <ChipGroup
        label="Metric"
        options={METRIC_OPTIONS}
        value={values.metric}
        onChange={metric => setValue('metric', metric)}
      />
      <Select<number | null>
        variant="field"
        label="Game"
        options={[ALL_GAMES_OPTION, ...listGameOptions(games)]}
        value={values.appId}
        onChange={appId => setValue('appId', appId)}
      />
      <TextField
        isInSheet
        label="Target"
        note={unit === 'usd' ? 'US dollars' : undefined}
        hint={`Counted from ${formatNearbyDate(startDate, today[report])} (${
          DAY_KIND_LABELS[report]
        }).`}
        inputMode={unit === 'usd' ? 'decimal' : 'numeric'}
        defaultValue={initialValues.targetText}
        error={errors.targetText}
        onChangeText={text => setValue('targetText', text)}
      />
      <DateField
        label="Deadline"
        isOptional
        value={values.deadline}
        minimumDate={today[report]}
        error={errors.deadline}
        onChange={date => setValue('deadline', date)}
        onClear={() => setValue('deadline', null)}
      />
    </FormSheet>
  );
}
