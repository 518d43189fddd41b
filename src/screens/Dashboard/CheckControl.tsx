import type { ReactElement } from 'react';
import { Caption } from '../../components/AppText/AppText';
import { Column, Row } from '../../components/Layout/Layout';
import { PillButton } from '../../components/PillButton/PillButton';
import { ProgressBar } from '../../components/ProgressBar/ProgressBar';
import type { CheckProgress } from '../../domain/types';
import { useManualCheck } from '../../hooks/useManualCheck';
import { useTimeAgo } from '../../hooks/useTimeAgo';
import { useAppSelector } from '../../store/hooks';
import { selectCanCheck, selectSettings } from '../../store/selectors';
import { formatQuantity } from '../../utils/formatNumbers';
import { useStyles } from './styles';

function CheckProgressBar({
  finishedDayCount,
  totalDayCount,
}: CheckProgress): ReactElement {
  const styles = useStyles();
  const hasStarted = totalDayCount > 0;
  return (
    <Column gap="xs" style={styles.checkControl}>
      <Row justify="space-between">
        <Caption color="headerTextSecondary">
          {hasStarted
            ? 'Loading reports, newest first'
            : 'Asking Valve what changed'}
        </Caption>
        {hasStarted && (
          <Caption color="headerTextSecondary">
            {finishedDayCount} of {formatQuantity(totalDayCount, 'day')}
          </Caption>
        )}
      </Row>
      <ProgressBar
        label="Check progress"
        fraction={hasStarted ? finishedDayCount / totalDayCount : 0}
        color="primary"
        trackColor="headerControl"
      />
    </Column>
  );
}

/** The last check's time and the button for the next, or the running check. */
export function CheckControl(): ReactElement {
  const styles = useStyles();
  const startCheck = useManualCheck();
  const progress = useAppSelector(state => state.check.progress);
  const canCheck = useAppSelector(selectCanCheck);
  const timeAgo = useTimeAgo(useAppSelector(selectSettings).lastCheckedAt);
  if (progress) {
    return <CheckProgressBar {...progress} />;
  }
  return (
    <Row style={styles.checkControl}>
      <Column grow>
        <Caption color="headerTextSecondary">
          {timeAgo ? `Last checked ${timeAgo}` : 'Not checked yet'}
        </Caption>
      </Column>
      <PillButton
        icon="arrows-rotate"
        label="Check now"
        tone="primary"
        disabled={!canCheck}
        onPress={startCheck}
      />
    </Row>
  );
}
