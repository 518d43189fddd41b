import { useEffect } from 'react';
import { MINUTE_MS } from '../config/durations';
import { useAppDispatch } from '../store/hooks';
import { setCurrentTime } from '../store/slices/deviceSlice';
import { useServices } from './useServices';

/** Keeps relative times current and rolls the report dates over at midnight. */
export function useClockUpdates(): void {
  const dispatch = useAppDispatch();
  const { clock, lifecycle } = useServices();

  useEffect(() => {
    function updateTime(): void {
      dispatch(setCurrentTime(clock.getTime()));
    }
    updateTime();
    const timer = setInterval(updateTime, MINUTE_MS / 2);
    const unsubscribe = lifecycle.onForeground(updateTime);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [dispatch, clock, lifecycle]);
}
