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
    if (wasNeeded.current && !isNeeded) {
      services.scheduler.stop().catch(showError);
    }
    wasNeeded.current = isNeeded;
  }, [isNeeded, services, showError]);

  useEffect(() => {
    if (!isNeeded) {
      return;
    }
    const { scheduler, lifecycle } = services;
    let isScheduled = false;

    // iOS schedules nothing while restricted, so each return to the app tries again.
    async function scheduleChecks(): Promise<void> {
      if (!isScheduled) {
        await scheduler.start(() => runBackgroundTask(services));
        isScheduled = !(await scheduler.isRestricted());
      }
    }
    scheduleChecks().catch(showError);
    return lifecycle.onForeground(() => scheduleChecks().catch(showError));
  }, [isNeeded, services, showError]);
}
