import {
  buildDailyTotals,
  buildEvent,
  repeatDays,
  TODAY,
} from '../../test/buildRecords';
import { calculateEventLift, listOverlappingEvents } from './eventLift';
import { METRICS } from './metrics';

describe('calculateEventLift', () => {
  /** 10 adds a day in December, and 30 a day from January 1 through today. */
  const game = buildDailyTotals({
    wishlist: {
      ...repeatDays('2026-12-18', 14, { adds: 10 }),
      ...repeatDays('2027-01-01', 9, { adds: 30 }),
    },
  });

  it('measures the first three days of an event without an end date', () => {
    const event = buildEvent({ date: '2027-01-01' });

    expect(
      calculateEventLift(event, METRICS.wishlist_adds, game, TODAY),
    ).toEqual({
      difference: 60,
      multiple: 3,
      baselineMedian: 10,
      completeDayCount: 3,
    });
  });

  it('measures through the end date', () => {
    const event = buildEvent({ date: '2027-01-01', endDate: '2027-01-05' });

    expect(
      calculateEventLift(event, METRICS.wishlist_adds, game, TODAY),
    ).toMatchObject({ difference: 100, completeDayCount: 5 });
  });

  it('measures only the complete days of a running event', () => {
    const event = buildEvent({ date: '2027-01-01', endDate: '2027-02-01' });

    expect(
      calculateEventLift(event, METRICS.wishlist_adds, game, TODAY),
    ).toMatchObject({ difference: 160, completeDayCount: 8 });
  });

  it.each([
    ['has no reported days before it', '2026-12-18'],
    ['starts today', '2027-01-09'],
    ['is in the future', '2027-01-12'],
  ])('is null for an event that %s', (_condition, date) => {
    expect(
      calculateEventLift(
        buildEvent({ date }),
        METRICS.wishlist_adds,
        game,
        TODAY,
      ),
    ).toBeNull();
  });

  it.each([
    [10_0000, 5_0000, -15_0000, 0.5],
    [10_0000, 0, -30_0000, 0],
    [10_0000, -5_0000, -45_0000, null],
    [0, 5_0000, 15_0000, null],
    [-1_0000, 5_0000, 18_0000, null],
  ])(
    'converts daily net sales of %p, then %p, to difference=%p and multiple=%p',
    (baselineUsd, eventUsd, difference, multiple) => {
      const event = buildEvent({ date: '2027-01-01' });
      const sellingGame = buildDailyTotals({
        sales: {
          ...repeatDays('2026-12-18', 14, { netUsd: baselineUsd }),
          ...repeatDays('2027-01-01', 3, { netUsd: eventUsd }),
        },
      });

      expect(
        calculateEventLift(event, METRICS.net_usd, sellingGame, TODAY),
      ).toMatchObject({ difference, multiple });
    },
  );
});

describe('listOverlappingEvents', () => {
  const event = buildEvent({ date: '2027-01-04', endDate: '2027-01-08' });

  it.each([
    ['starts on the last day', { date: '2027-01-08' }],
    ['has its third day on the first day', { date: '2027-01-02' }],
    ['spans the whole event', { date: '2026-12-01', endDate: '2027-02-01' }],
  ])('lists an event that %s', (_condition, fields) => {
    const other = buildEvent({ id: 'other', ...fields });

    expect(listOverlappingEvents(event, [event, other])).toEqual([other]);
  });

  it.each([
    ['starts after the last day', { date: '2027-01-09' }],
    ['has its third day before the first day', { date: '2027-01-01' }],
    ['belongs to another game', { date: '2027-01-04', appId: 20 }],
  ])('omits an event that %s', (_condition, fields) => {
    const other = buildEvent({ id: 'other', ...fields });

    expect(listOverlappingEvents(event, [event, other])).toEqual([]);
  });
});
