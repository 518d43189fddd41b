import type { ReactElement } from 'react';
import { useManualCheck } from '../../hooks/useManualCheck';
import { useAppSelector } from '../../store/hooks';
import {
  selectCanCheck,
  selectCountedTotals,
  selectIsChecking,
} from '../../store/selectors';
import type { Action } from '../Banner/Banner';
import { EmptyState } from '../EmptyState/EmptyState';
import type { IconName } from '../Icon/Icon';
import { LoadingCard } from '../LoadingCard/LoadingCard';

export interface NotLoadedStateProps {
  /** Null for all games. */
  appId: number | null;
  icon?: IconName;
  title: string;
  /** Offered besides a check. */
  action?: Action;
}

/** Shown in place of data that no check has loaded. */
export function NotLoadedState({
  appId,
  icon,
  title,
  action,
}: NotLoadedStateProps): ReactElement {
  const startCheck = useManualCheck();
  const canCheck = useAppSelector(selectCanCheck);
  const isChecking = useAppSelector(selectIsChecking);
  const isCounted = useAppSelector(
    state => appId === null || selectCountedTotals(state).has(appId),
  );
  if (isChecking && isCounted) {
    return <LoadingCard />;
  }
  return (
    <EmptyState
      icon={icon}
      title={title}
      message={
        isCounted
          ? 'The next check fills this in.'
          : 'Checks don’t load this game at the moment.'
      }
      action={
        canCheck && isCounted
          ? { label: 'Check now', onPress: startCheck }
          : undefined
      }
      secondaryAction={action}
    />
  );
}
