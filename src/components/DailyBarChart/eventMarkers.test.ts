import { EVENT_DRAFT } from '../../../test/fixtures/drafts';
import { getRetentionRange, listDates } from '../../domain/reportDates';
import { calculateChartLayout } from './chartLayout';
import { groupIntoMarkers, listEventSpans } from './eventMarkers';

const WEEK = { startDate: '2027-01-03', endDate: '2027-01-09' };

function buildEvent(date, endDate = null) {
  return { ...EVENT_DRAFT, id: date, date, endDate };
}

function countEventsPerMarker(events, range) {
  const days = listDates(range).map(date => ({ date, status: 'notLoaded' }));
  const markers = groupIntoMarkers(
    listEventSpans(events, range),
    calculateChartLayout(days, 'count', 300),
  );
  return markers.map(marker => marker.events.length);
}

describe('listEventSpans', () => {
  it('omits events outside the range', () => {
    expect(
      listEventSpans(
        [buildEvent('2027-01-02'), buildEvent('2027-01-10')],
        WEEK,
      ),
    ).toEqual([]);
  });

  it('clips an event that started before the range', () => {
    expect(
      listEventSpans([buildEvent('2026-12-30', '2027-01-04')], WEEK),
    ).toMatchObject([{ startIndex: 0, endIndex: 1 }]);
  });
});

describe('groupIntoMarkers', () => {
  const events = [
    buildEvent('2027-01-05'),
    buildEvent('2027-01-05'),
    buildEvent('2027-01-06'),
  ];

  it('gives the events of one day one marker', () => {
    expect(countEventsPerMarker(events, WEEK)).toEqual([2, 1]);
  });

  it('merges markers that would overlap on a 90-day chart', () => {
    expect(
      countEventsPerMarker(events, getRetentionRange('2027-01-09')),
    ).toEqual([3]);
  });
});
