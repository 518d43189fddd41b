import type { Timestamp } from '../domain/types';
import { useAppSelector } from '../store/hooks';
import { formatTimeAgo } from '../utils/formatDates';

/** Such as `12 minutes ago`; null when `time` is. */
export function useTimeAgo(time: Timestamp | null): string | null {
  const currentTime = useAppSelector(state => state.device.currentTime);
  return time === null ? null : formatTimeAgo(time, currentTime);
}
