import clamp from 'lodash/clamp';
import type { ReactElement } from 'react';
import { AppText, Caption } from '../../components/AppText/AppText';
import { Badge, type BadgeProps } from '../../components/Badge/Badge';
import { Card } from '../../components/Card/Card';
import {
  Explainable,
  InfoIcon,
} from '../../components/Explainable/Explainable';
import { LabeledValue } from '../../components/LabeledValue/LabeledValue';
import { Column, Row } from '../../components/Layout/Layout';
import { ProgressBar } from '../../components/ProgressBar/ProgressBar';
import { ALL_GAMES_OPTION } from '../../components/Select/gameOptions';
import { Touchable } from '../../components/Touchable/Touchable';
import type { GoalStatus } from '../../domain/goalPace';
import { METRICS } from '../../domain/metrics';
import type { Goal } from '../../domain/types';
import { useAppSelector } from '../../store/hooks';
import {
  selectDailyTotals,
  selectGame,
  selectReportDates,
  selectSettings,
} from '../../store/selectors';
import type { GoalFigures } from '../../store/selectors/goals';
import type { RootState } from '../../store/types';
import { OUTSIDE_ACCOUNT_MESSAGE } from '../../utils/describeCoverage';
import { ERROR_MESSAGES } from '../../utils/errorMessages';
import { EXPLANATIONS } from '../../utils/explanations';
import { formatNearbyDate } from '../../utils/formatDates';
import { formatMetric } from '../../utils/formatNumbers';
import { joinDetails } from '../../utils/formatText';
import { METRIC_LABELS } from '../../utils/metricLabels';
import {
  describeMissingDays,
  describePace,
  formatTarget,
} from './describeGoal';
import { styles } from './styles';

const STATUS_BADGES: Record<GoalStatus, BadgeProps | null> = {
  reached: { label: 'Reached', icon: 'check', tone: 'positive' },
  onTrack: { label: 'On track', tone: 'positive' },
  behind: { label: 'Behind', tone: 'warning' },
  overdue: { label: 'Overdue', tone: 'negative' },
  open: null,
};

function GoalProgressFigures({ goal, progress }: GoalFigures): ReactElement {
  const { unit, report } = METRICS[goal.metric];
  // Rounded down, so that 100% always means reached.
  const percent = clamp(
    Math.floor((progress.value * 100) / goal.target),
    0,
    100,
  );
  const missingDaysNote = describeMissingDays(progress);
  return (
    <Column gap="sm">
      <Row align="baseline" justify="space-between">
        <AppText variant="section">
          {formatMetric(progress.value, unit)}
          <AppText color="textSecondary"> of {formatTarget(goal)}</AppText>
        </AppText>
        <AppText variant="bodyStrong" style={styles.percent}>
          {percent}%
        </AppText>
      </Row>
      <ProgressBar
        fraction={progress.value / goal.target}
        color={report === 'sales' ? 'netSeries' : 'wishlistSeries'}
      />
      {missingDaysNote !== null && (
        <Caption color="warning">{missingDaysNote}</Caption>
      )}
    </Column>
  );
}

/** Why the key cannot measure the goal; null when it can. */
function describeAccessProblem(
  state: RootState,
  { appId, metric }: Goal,
): string | null {
  if (appId !== null && selectDailyTotals(state, appId).isOutsideAccount) {
    return OUTSIDE_ACCOUNT_MESSAGE;
  }
  const lacksSales =
    METRICS[metric].report === 'sales' && !selectSettings(state).hasSalesAccess;
  return lacksSales ? ERROR_MESSAGES.noSalesAccess : null;
}

export function GoalCard({
  figures,
  onPress,
}: {
  figures: GoalFigures;
  onPress(): void;
}): ReactElement {
  const { goal, pace, needsCheck } = figures;
  const { report } = METRICS[goal.metric];
  const today = useAppSelector(selectReportDates)[report];
  const gameName = useAppSelector(
    state => selectGame(state, goal.appId)?.name ?? ALL_GAMES_OPTION.label,
  );
  const accessProblem = useAppSelector(state =>
    describeAccessProblem(state, goal),
  );
  const badge = accessProblem || needsCheck ? null : STATUS_BADGES[pace.status];
  const hasPace = pace.status !== 'reached' && pace.status !== 'overdue';
  return (
    <Card style={styles.card}>
      <Touchable
        accessibilityHint="Edits the goal"
        onPress={onPress}
        style={styles.summary}>
        <LabeledValue value={badge && <Badge {...badge} />}>
          <AppText variant="item">{METRIC_LABELS[goal.metric]}</AppText>
          <Caption>
            {joinDetails(
              gameName,
              goal.deadline
                ? `by ${formatNearbyDate(goal.deadline, today)}`
                : 'no deadline',
            )}
          </Caption>
        </LabeledValue>
        {!accessProblem && <GoalProgressFigures {...figures} />}
      </Touchable>
      {accessProblem ? (
        <Caption color="warning" style={styles.pace}>
          {accessProblem}
        </Caption>
      ) : (
        <Explainable explanation={hasPace ? EXPLANATIONS.goalPace : undefined}>
          <Caption style={styles.pace}>
            {describePace(figures, today)} {hasPace && <InfoIcon />}
          </Caption>
        </Explainable>
      )}
    </Card>
  );
}
