import { useCallback, useEffect } from 'react';
import type { NotificationPermission } from '../services/types';
import { useAppDispatch } from '../store/hooks';
import { requestNotificationPermission } from '../store/thunks/alerts';
import { useAsyncValue } from './useAsyncValue';
import { useErrorToast } from './useErrorToast';
import { useServices } from './useServices';

export interface SystemStatus {
  /** Undefined until the system has answered. */
  permission?: NotificationPermission;
  isBackgroundRestricted?: boolean;
  /** Shows the system's prompt, if the user has not answered it yet. */
  requestPermission(): void;
}

/** Read again when the user returns from the system's settings. */
export function useSystemStatus(): SystemStatus {
  const dispatch = useAppDispatch();
  const showError = useErrorToast();
  const { push, scheduler, lifecycle } = useServices();
  const { value, reloadValue } = useAsyncValue(
    useCallback(
      async () => ({
        permission: await push.getPermission(),
        isBackgroundRestricted: await scheduler.isRestricted(),
      }),
      [push, scheduler],
    ),
  );
  useEffect(
    () => lifecycle.onForeground(reloadValue),
    [lifecycle, reloadValue],
  );

  function requestPermission(): void {
    if (value?.permission === 'undetermined') {
      dispatch(requestNotificationPermission()).then(reloadValue, showError);
    }
  }

  return { ...value, requestPermission };
}
