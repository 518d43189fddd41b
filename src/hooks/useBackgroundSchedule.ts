import { useEffect, useRef } from 'react';
import { runBackgroundTask } from '../store/backgroundTask';
import { useAppSelector } from '../store/hooks';
import { selectNeedsBackgroundChecks } from '../store/selectors';
import { useErrorToast } from './useErrorToast';
import { useServices } from './useServices';

/** Unmounting leaves the schedule in place, because checks must outlive the UI. */
export function useBackgroundSchedule(): void {
  const services = useServices();
  const showError = useErrorToast();
  const isNeeded = useAppSelector(selectNeedsBackgroundChecks);
  const wasNeeded = useRef(false);

  useEffect(() => {
    if (isNeeded) {
      services.scheduler
        .start(() => runBackgroundTask(services))
        .catch(showError);
    } else if (wasNeeded.current) {
      services.scheduler.stop().catch(showError);
    }
    wasNeeded.current = isNeeded;
  }, [isNeeded, services, showError]);
}
