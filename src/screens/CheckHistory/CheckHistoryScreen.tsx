import type { ReactElement } from 'react';
import { AppText, Caption } from '../../components/AppText/AppText';
import { Badge, type BadgeProps } from '../../components/Badge/Badge';
import { Card, CardPanel } from '../../components/Card/Card';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { LabeledValue } from '../../components/LabeledValue/LabeledValue';
import { ScreenList } from '../../components/Screen/Screen';
import { StackScreen } from '../../components/StackScreen/StackScreen';
import { MAX_CHECK_RUN_COUNT } from '../../config/limits';
import type { CheckRun, CheckStatus } from '../../domain/types';
import { useAppSelector } from '../../store/hooks';
import {
  describeCheckFailure,
  describeStoredCounts,
} from '../../utils/describeCheckRun';
import { ERROR_MESSAGES } from '../../utils/errorMessages';
import { formatDateTime } from '../../utils/formatDates';

const STATUS_BADGES: Record<CheckStatus, BadgeProps> = {
  running: { label: 'Running', icon: 'arrows-rotate' },
  ok: { label: 'Complete', icon: 'check', tone: 'positive' },
  partial: { label: 'Partial', icon: 'triangle-exclamation', tone: 'warning' },
  failed: { label: 'Failed', icon: 'xmark', tone: 'negative' },
};

function listProblems({ error, failures }: CheckRun): string[] {
  const problems = failures.map(describeCheckFailure);
  const isErrorListed = failures.some(({ code }) => code === error);
  return error && !isErrorListed
    ? [ERROR_MESSAGES[error], ...problems]
    : problems;
}

function RunCard({ run }: { run: CheckRun }): ReactElement {
  const problems = listProblems(run);
  return (
    <Card accessible>
      <LabeledValue value={<Badge {...STATUS_BADGES[run.status]} />}>
        <AppText variant="item">{formatDateTime(run.startedAt)}</AppText>
        <Caption>
          {run.kind === 'manual' ? 'Manual check' : 'Background check'}
        </Caption>
      </LabeledValue>
      {run.finishedAt !== null && (
        <AppText color="textSecondary">{describeStoredCounts(run)}</AppText>
      )}
      {problems.length > 0 && (
        <CardPanel>
          {problems.map(problem => (
            <AppText key={problem}>{problem}</AppText>
          ))}
        </CardPanel>
      )}
    </Card>
  );
}

export function CheckHistoryScreen(): ReactElement {
  const runs = useAppSelector(state => state.data.checkRuns);
  return (
    <StackScreen title="Check history">
      <ScreenList
        hasGaps
        data={runs}
        keyExtractor={run => run.id}
        renderItem={({ item }) => <RunCard run={item} />}
        ListEmptyComponent={
          <EmptyState
            icon="clock-rotate-left"
            title="No checks yet"
            message={`Your last ${MAX_CHECK_RUN_COUNT} checks appear here, with what each one loaded.`}
          />
        }
      />
    </StackScreen>
  );
}
