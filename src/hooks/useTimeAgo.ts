import type { Timestamp } from '../domain/types';
import { useAppSelector } from '../store/hooks';
import { selectCurrentTime } from '../store/selectors';
import { formatTimeAgo } from '../utils/formatDates';

/** Such as `12 minutes ago`; null when `time` is. */
export function useTimeAgo(time: Timestamp | null): string | null {
  const currentTime = useAppSelector(selectCurrentTime);
  return time === null ? null : formatTimeAgo(time, currentTime);
}
