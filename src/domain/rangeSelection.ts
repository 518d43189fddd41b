import { RETENTION_DAY_COUNT } from '../config/limits';
import {
  getEarlierDate,
  getLaterDate,
  getRangeEndingOn,
  getRetentionRange,
} from './reportDates';
import type { DateRange, IsoDate } from './types';

export const PRESET_DAY_COUNTS = [7, 30, RETENTION_DAY_COUNT];

/** A count of days ending today, or fixed dates. */
export type RangeSelection = number | DateRange;

/** Clamps fixed dates to retention, which differs between the two reports. */
export function resolveRange(
  selection: RangeSelection,
  today: IsoDate,
): DateRange {
  if (typeof selection === 'number') {
    return getRangeEndingOn(today, selection);
  }
  const { startDate } = getRetentionRange(today);
  const clampDate = (date: IsoDate): IsoDate =>
    getEarlierDate(getLaterDate(date, startDate), today);
  return {
    startDate: clampDate(selection.startDate),
    endDate: clampDate(selection.endDate),
  };
}
