import { buildDailyTotals, TODAY } from '../../test/buildRecords';
import { METRICS } from './metrics';
import {
  findLatestCompleteDate,
  SALES_REPORT,
  summarizeRange,
  WISHLIST_REPORT,
} from './reports';

describe('summarizeRange', () => {
  const range = { startDate: '2027-01-08', endDate: '2027-01-09' };

  it('sums the days in the range over all games without rounding', () => {
    const games = [
      buildDailyTotals({
        sales: {
          '2027-01-07': { netUsd: 9_0000 },
          '2027-01-08': { netUsd: 1_0040 },
        },
      }),
      buildDailyTotals({ sales: { '2027-01-09': { netUsd: 2_0040 } } }),
    ];

    expect(summarizeRange(SALES_REPORT, games, range).totals?.netUsd).toBe(
      3_0080,
    );
  });

  it('counts a date once when several games have not loaded it', () => {
    const game = buildDailyTotals({ wishlist: { '2027-01-09': { adds: 5 } } });

    expect(summarizeRange(WISHLIST_REPORT, [game, game], range)).toMatchObject({
      totals: { adds: 10 },
      notLoadedDayCount: 1,
    });
  });

  it('has no totals when every day is unpublished', () => {
    const game = buildDailyTotals({ sales: {} });

    expect(summarizeRange(SALES_REPORT, [game], range)).toMatchObject({
      totals: null,
      notLoadedDayCount: 0,
    });
  });

  it('has no totals without games', () => {
    expect(summarizeRange(SALES_REPORT, [], range).totals).toBeNull();
  });
});

describe('getLatestDay', () => {
  it('returns today once it is published', () => {
    const game = buildDailyTotals({
      wishlist: { '2027-01-08': { adds: 12 }, '2027-01-09': { adds: 3 } },
    });

    expect(METRICS.wishlist_adds.getLatestDay([game], TODAY)).toMatchObject({
      date: '2027-01-09',
      value: 3,
      isComplete: false,
    });
  });

  it('returns yesterday while today is unpublished', () => {
    const game = buildDailyTotals({
      wishlist: { '2027-01-08': { adds: 12 }, '2027-01-09': null },
    });

    expect(METRICS.wishlist_adds.getLatestDay([game], TODAY)).toMatchObject({
      date: '2027-01-08',
      value: 12,
    });
  });

  it('returns an unpublished today when yesterday is unpublished too', () => {
    const game = buildDailyTotals({ sales: {} });

    expect(METRICS.net_usd.getLatestDay([game], TODAY)).toEqual({
      date: '2027-01-09',
      status: 'unpublished',
    });
  });

  it('is not loaded until every game has loaded today', () => {
    const games = [
      buildDailyTotals({ wishlist: { '2027-01-09': { adds: 3 } } }),
      buildDailyTotals(),
    ];

    expect(METRICS.wishlist_adds.getLatestDay(games, TODAY).status).toBe(
      'notLoaded',
    );
  });
});

describe('findLatestCompleteDate', () => {
  it('skips a day that was fetched before it ended', () => {
    const game = buildDailyTotals({
      wishlist: { '2027-01-03': { adds: 8 }, '2027-01-04': { adds: 5 } },
      checkedAt: '2027-01-04T12:00:00Z',
    });

    expect(findLatestCompleteDate(WISHLIST_REPORT, [game], TODAY)).toBe(
      '2027-01-03',
    );
  });

  it('waits for the wishlist report of every game', () => {
    const games = [
      buildDailyTotals({
        wishlist: { '2027-01-07': { adds: 1 }, '2027-01-08': { adds: 1 } },
      }),
      buildDailyTotals({
        wishlist: { '2027-01-07': { adds: 1 }, '2027-01-08': null },
      }),
    ];

    expect(findLatestCompleteDate(WISHLIST_REPORT, games, TODAY)).toBe(
      '2027-01-07',
    );
  });

  it('accepts a sales day on which one game sold nothing', () => {
    const games = [
      buildDailyTotals({ sales: { '2027-01-08': { unitsSold: 1 } } }),
      buildDailyTotals({ sales: {} }),
    ];

    expect(findLatestCompleteDate(SALES_REPORT, games, TODAY)).toBe(
      '2027-01-08',
    );
  });

  it.each([
    ['2026-10-12', '2026-10-12'],
    ['2026-10-11', null],
  ])('searches retention only: a report on %s gives %p', (date, expected) => {
    const game = buildDailyTotals({ wishlist: { [date]: { adds: 1 } } });

    expect(findLatestCompleteDate(WISHLIST_REPORT, [game], TODAY)).toBe(
      expected,
    );
  });
});
