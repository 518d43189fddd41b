import { parsePositiveAmount } from '../../domain/input/parseAmount';
import { METRICS } from '../../domain/metrics';
import type { Goal, ReportDates } from '../../domain/types';
import type { FormResult } from '../../hooks/useSheetForm';
import type { GoalDraft } from '../../store/thunks/goals';
import { describeAmountProblem } from '../../utils/fieldParsers';
import { DAY_KIND_LABELS, formatShortDate } from '../../utils/formatDates';
import { formatTarget } from './describeGoal';

export interface GoalFormValues extends Omit<GoalDraft, 'target'> {
  targetText: string;
}

export function getInitialValues(goal: Goal | undefined): GoalFormValues {
  return goal
    ? {
        appId: goal.appId,
        metric: goal.metric,
        deadline: goal.deadline,
        targetText: formatTarget(goal),
      }
    : { appId: null, metric: 'wishlist_net', deadline: null, targetText: '' };
}

export function parseGoalForm(
  { targetText, ...values }: GoalFormValues,
  goal: Goal | undefined,
  today: ReportDates,
): FormResult<GoalFormValues, GoalDraft> {
  const { unit, report } = METRICS[values.metric];
  const target = describeAmountProblem(parsePositiveAmount(targetText, unit));
  const { deadline } = values;
  const isNewPastDeadline =
    deadline !== null &&
    deadline !== goal?.deadline &&
    deadline < today[report];
  const deadlineError = isNewPastDeadline
    ? `Choose ${formatShortDate(today[report])} (${
        DAY_KIND_LABELS[report]
      }) or later.`
    : undefined;
  if (target.value === undefined || deadlineError) {
    return { errors: { targetText: target.problem, deadline: deadlineError } };
  }
  return { record: { ...values, target: target.value } };
}
