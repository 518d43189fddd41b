import type { ReactElement } from 'react';
import { EMPTY_RANGE_MESSAGE } from '../../utils/describeCoverage';
import { EmptyState } from '../EmptyState/EmptyState';
import {
  NotLoadedState,
  type NotLoadedStateProps,
} from '../NotLoadedState/NotLoadedState';

interface EmptyRangeProps
  extends Pick<NotLoadedStateProps, 'appId' | 'action'> {
  notLoadedDayCount: number;
}

/** Shown in place of a report whose range has no figures. */
export function EmptyRange({
  appId,
  notLoadedDayCount,
  action,
}: EmptyRangeProps): ReactElement {
  return notLoadedDayCount > 0 ? (
    <NotLoadedState
      appId={appId}
      title="These days are not loaded yet."
      action={action}
    />
  ) : (
    <EmptyState
      title={EMPTY_RANGE_MESSAGE}
      message="Valve decides when reports update."
      action={action}
    />
  );
}
