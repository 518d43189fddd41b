import type { IsoDate, ReportedDay } from '../domain/types';
import { formatShortDate } from './formatDates';
import { formatQuantity } from './formatNumbers';

export const EMPTY_RANGE_MESSAGE =
  'Valve has not published reports for this range.';

export const OUTSIDE_ACCOUNT_MESSAGE = 'Not in this partner account';

export const DAY_STATUS_LABELS = {
  unpublished: 'Not published yet',
  notLoaded: 'Not loaded yet',
};

/** The note beside a total that omits days; null when it omits none. */
export function describeNotLoadedDays(dayCount: number): string | null {
  return dayCount > 0
    ? `${formatQuantity(dayCount, 'day')} not loaded yet`
    : null;
}

/** Such as `Jan 8`, or `Jan 8 so far` when it was fetched before it ended. */
export function describeReportedDay(
  { date, isComplete }: ReportedDay<unknown>,
  today: IsoDate,
): string {
  const dateText = date === today ? 'Today' : formatShortDate(date);
  return isComplete ? dateText : `${dateText} so far`;
}
