import { useCallback, useEffect } from 'react';
import { type AsyncValue, useAsyncValue } from '../../hooks/useAsyncValue';
import { useServices } from '../../hooks/useServices';
import type { NotificationPermission } from '../../services/types';

interface SystemStatus {
  permission: NotificationPermission;
  isBackgroundRestricted: boolean;
}

/** Read again when the user returns from the system's settings. */
export function useSystemStatus(): AsyncValue<SystemStatus> {
  const { push, scheduler, lifecycle } = useServices();
  const status = useAsyncValue(
    useCallback(
      async () => ({
        permission: await push.getPermission(),
        isBackgroundRestricted: await scheduler.isRestricted(),
      }),
      [push, scheduler],
    ),
  );
  useEffect(
    () => lifecycle.onForeground(status.reloadValue),
    [lifecycle, status.reloadValue],
  );
  return status;
}
