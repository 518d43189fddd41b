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
