import sum from 'lodash/sum';
import { calculateBaselineMedian } from './baseline';
import type { Metric } from './metrics';
import { addDays, getEarlierDate, listDates } from './reportDates';
import { isComplete, listReportedValues } from './reportDays';
import type { DailyTotals, DateRange, GameEvent, IsoDate } from './types';

/** The days measured for an event without an end date. */
const DEFAULT_LIFT_DAY_COUNT = 3;

export interface EventLift {
  /** The total over the complete days, minus `baselineMedian` for each. */
  difference: number;
  /** Null when `baselineMedian` is zero or less, or the total is negative. */
  multiple: number | null;
  baselineMedian: number;
  completeDayCount: number;
}

function getLiftRange(event: GameEvent): DateRange {
  return {
    startDate: event.date,
    endDate: event.endDate ?? addDays(event.date, DEFAULT_LIFT_DAY_COUNT - 1),
  };
}

/** Null without a baseline or a complete day. */
export function calculateEventLift(
  event: GameEvent,
  metric: Metric,
  game: DailyTotals,
  today: IsoDate,
): EventLift | null {
  const baselineMedian = calculateBaselineMedian(metric, game, event.date);
  if (baselineMedian === null) {
    return null;
  }
  const { startDate, endDate } = getLiftRange(event);
  const completeDays = listDates({
    startDate,
    endDate: getEarlierDate(endDate, today),
  })
    .map(date => metric.getDay(game, date))
    .filter(isComplete);
  if (completeDays.length === 0) {
    return null;
  }
  const total = sum(listReportedValues(completeDays));
  const expectedTotal = baselineMedian * completeDays.length;
  return {
    difference: total - expectedTotal,
    multiple: expectedTotal > 0 && total >= 0 ? total / expectedTotal : null,
    baselineMedian,
    completeDayCount: completeDays.length,
  };
}

/** The game's other events that share a measured day with `event`. */
export function listOverlappingEvents(
  event: GameEvent,
  events: GameEvent[],
): GameEvent[] {
  const range = getLiftRange(event);
  return events.filter(other => {
    const otherRange = getLiftRange(other);
    return (
      other.id !== event.id &&
      other.appId === event.appId &&
      otherRange.startDate <= range.endDate &&
      otherRange.endDate >= range.startDate
    );
  });
}
