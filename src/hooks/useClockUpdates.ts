import { useEffect } from 'react';
import { SECOND_MS } from '../config/durations';
import { useAppDispatch } from '../store/hooks';
import { setCurrentTime } from '../store/slices/deviceSlice';
import { useServices } from './useServices';

const UPDATE_INTERVAL_MS = 30 * SECOND_MS;

/** Keeps relative times current and rolls the report dates over at midnight. */
export function useClockUpdates(): void {
  const dispatch = useAppDispatch();
  const { clock, lifecycle } = useServices();

  useEffect(() => {
    function updateTime(): void {
      dispatch(setCurrentTime(clock.getTime()));
    }
    updateTime();
    const timer = setInterval(updateTime, UPDATE_INTERVAL_MS);
    const unsubscribe = lifecycle.onForeground(updateTime);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [dispatch, clock, lifecycle]);
}
