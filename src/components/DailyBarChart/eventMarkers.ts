import sortBy from 'lodash/sortBy';
import {
  countDaysBetween,
  getEarlierDate,
  getLaterDate,
} from '../../domain/reportDates';
import type { DateRange, GameEvent } from '../../domain/types';
import type { Tone } from '../../styles/colors';
import { EVENT_STYLES } from '../EventIcon/eventStyles';
import { type ChartLayout, MARKER_RADIUS } from './chartLayout';

/** An event's first and last day on the chart. */
export interface EventSpan {
  event: GameEvent;
  startIndex: number;
  endIndex: number;
}

/** One circle above the plot, for one event or for several that would overlap. */
export interface EventMarker {
  x: number;
  events: [GameEvent, ...GameEvent[]];
}

export function listEventSpans(
  events: GameEvent[],
  range: DateRange,
): EventSpan[] {
  return sortBy(events, 'date')
    .map(event => ({
      event,
      startIndex: countDaysBetween(
        range.startDate,
        getLaterDate(event.date, range.startDate),
      ),
      endIndex: countDaysBetween(
        range.startDate,
        getEarlierDate(event.endDate ?? event.date, range.endDate),
      ),
    }))
    .filter(({ startIndex, endIndex }) => startIndex <= endIndex);
}

export function groupIntoMarkers(
  spans: EventSpan[],
  layout: ChartLayout,
): EventMarker[] {
  const markers: EventMarker[] = [];
  for (const { event, startIndex } of spans) {
    const x = Math.min(
      layout.getCenterX(startIndex),
      layout.width - MARKER_RADIUS,
    );
    const previousMarker = markers[markers.length - 1];
    if (previousMarker && x - previousMarker.x < 2 * MARKER_RADIUS) {
      previousMarker.events.push(event);
    } else {
      markers.push({ x, events: [event] });
    }
  }
  return markers;
}

export function getMarkerTone({ events }: EventMarker): Tone {
  return events.length > 1 ? 'plain' : EVENT_STYLES[events[0].type].tone;
}
