import {
  buildDailyTotals,
  repeatDays,
  REPORT_DATES,
  TODAY,
} from '../../test/buildRecords';
import { pruneDailyTotals } from './pruning';
import {
  applyEnteredBalance,
  calculateWishlistBalance,
} from './wishlistBalance';

describe('a balance from reports', () => {
  it('sums every day since app_min_date', () => {
    const game = buildDailyTotals({
      firstDate: '2027-01-07',
      wishlist: repeatDays('2027-01-07', 3, { adds: 10, removes: 1 }),
    });

    expect(calculateWishlistBalance(game, TODAY)).toEqual({
      status: 'known',
      balance: 27,
      throughDate: '2027-01-09',
      source: 'reports',
    });
  });

  it('is zero when every wishlist was removed', () => {
    const game = buildDailyTotals({
      firstDate: TODAY,
      wishlist: { [TODAY]: { adds: 1, removes: 1 } },
    });

    expect(calculateWishlistBalance(game, TODAY)).toMatchObject({
      status: 'known',
      balance: 0,
    });
  });

  it('ends on the day of the last check', () => {
    const game = buildDailyTotals({
      firstDate: '2027-01-01',
      wishlist: repeatDays('2027-01-01', 3, { adds: 10 }),
      checkedAt: '2027-01-03T12:00:00Z',
    });

    expect(calculateWishlistBalance(game, TODAY)).toMatchObject({
      balance: 30,
      throughDate: '2027-01-03',
    });
  });

  it('ends yesterday while today is unpublished', () => {
    const game = buildDailyTotals({
      firstDate: '2027-01-08',
      wishlist: { '2027-01-08': { adds: 12 }, '2027-01-09': null },
    });

    expect(calculateWishlistBalance(game, TODAY)).toMatchObject({
      balance: 12,
      throughDate: '2027-01-08',
    });
  });

  it('survives the pruning of its first days', () => {
    const game = buildDailyTotals({
      firstDate: '2026-10-02',
      wishlist: repeatDays('2026-10-02', 100, { adds: 10 }),
    });

    const prunedGame = pruneDailyTotals(game, REPORT_DATES);

    expect(calculateWishlistBalance(prunedGame, TODAY)).toMatchObject({
      balance: 1000,
      source: 'reports',
    });
  });

  it('is not loaded before the first check', () => {
    expect(calculateWishlistBalance(buildDailyTotals(), TODAY)).toEqual({
      status: 'notLoaded',
    });
  });

  it.each([
    ['reported', { adds: 10 }],
    ['unpublished', null],
  ])(
    'is not loaded when today is %s and an earlier day is missing',
    (_status, totals) => {
      const game = buildDailyTotals({
        firstDate: '2027-01-08',
        wishlist: { [TODAY]: totals },
      });

      expect(calculateWishlistBalance(game, TODAY)).toEqual({
        status: 'notLoaded',
      });
    },
  );

  it('never presents the 90-day sum of an older game as its total', () => {
    const game = buildDailyTotals({
      firstDate: '2026-10-11',
      wishlist: repeatDays('2026-10-12', 90, { adds: 10 }),
    });

    expect(calculateWishlistBalance(game, TODAY)).toEqual({
      status: 'needsEntry',
      hasGap: false,
    });
  });

  it('reports a gap when the last check is outside retention', () => {
    const game = buildDailyTotals({
      firstDate: '2026-09-01',
      wishlist: repeatDays('2026-09-01', 5, { adds: 10 }),
      checkedAt: '2026-09-05T12:00:00Z',
    });

    expect(calculateWishlistBalance(game, TODAY)).toEqual({
      status: 'needsEntry',
      hasGap: true,
    });
  });
});

describe('a balance that the user entered', () => {
  const activity = { adds: 50, removes: 5, purchases: 10, gifts: 1 };

  it('adds only the days after the entry', () => {
    const reports = buildDailyTotals({
      wishlist: repeatDays('2027-01-08', 2, activity),
    });

    const game = applyEnteredBalance(reports, 1000, '2027-01-08');

    expect(calculateWishlistBalance(game, TODAY)).toEqual({
      status: 'known',
      balance: 1034,
      throughDate: '2027-01-09',
      source: 'user',
    });
  });

  it('keeps a day after that day is pruned', () => {
    const reports = buildDailyTotals({
      wishlist: { '2026-10-11': activity, ...repeatDays('2026-10-12', 90, {}) },
    });
    const game = applyEnteredBalance(reports, 1000, '2026-10-10');

    const prunedGame = pruneDailyTotals(game, REPORT_DATES);

    expect(calculateWishlistBalance(prunedGame, TODAY)).toMatchObject({
      balance: 1034,
    });
  });

  it('falls after a day with a negative net', () => {
    const reports = buildDailyTotals({
      wishlist: { [TODAY]: { purchases: 300 } },
    });

    const game = applyEnteredBalance(reports, 1000, '2027-01-08');

    expect(calculateWishlistBalance(game, TODAY)).toMatchObject({
      balance: 700,
    });
  });

  it('is known before any later day is loaded', () => {
    const game = applyEnteredBalance(buildDailyTotals(), 1000, '2027-01-08');

    expect(calculateWishlistBalance(game, TODAY)).toMatchObject({
      balance: 1000,
      throughDate: '2027-01-08',
    });
  });

  it('needs a new entry after a gap that cannot be filled', () => {
    const reports = buildDailyTotals({
      wishlist: repeatDays('2026-10-12', 90, activity),
    });

    const game = applyEnteredBalance(reports, 1000, '2026-10-10');

    expect(calculateWishlistBalance(game, TODAY)).toEqual({
      status: 'needsEntry',
      hasGap: true,
    });
  });
});
