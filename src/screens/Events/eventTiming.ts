import orderBy from 'lodash/orderBy';
import { countDaysBetween } from '../../domain/reportDates';
import type { GameEvent, IsoDate } from '../../domain/types';

export function getEventTiming(
  { date, endDate }: GameEvent,
  today: IsoDate,
): 'Now' | 'Upcoming' | 'Past' {
  if (date > today) {
    return 'Upcoming';
  }
  return (endDate ?? date) >= today ? 'Now' : 'Past';
}

/** Current, upcoming and past events, each with those nearest to today first. */
export function sortEvents(events: GameEvent[], today: IsoDate): GameEvent[] {
  return orderBy(events, [
    event => ['Now', 'Upcoming', 'Past'].indexOf(getEventTiming(event, today)),
    event => Math.abs(countDaysBetween(today, event.date)),
    'title',
  ]);
}
