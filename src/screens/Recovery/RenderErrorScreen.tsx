import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { Button } from '../../components/Button/Button';
import { RecoveryLayout } from './RecoveryLayout';

export function RenderErrorScreen({
  resetErrorBoundary,
}: Pick<FallbackProps, 'resetErrorBoundary'>): ReactElement {
  return (
    <RecoveryLayout
      icon="screwdriver-wrench"
      title="This screen ran into a problem"
      message="Your key, reports, events and goals are safe. Start again from the Dashboard.">
      <Button label="Start again" onPress={() => resetErrorBoundary()} />
    </RecoveryLayout>
  );
}
