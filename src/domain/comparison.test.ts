import { buildDailyTotals, repeatDays, TODAY } from '../../test/buildRecords';
import {
  calculateChange,
  calculateTrend,
  calculateWeeklyChange,
  compareWeeks,
} from './comparison';
import { METRICS } from './metrics';
import { SALES_REPORT, WISHLIST_REPORT } from './reports';
import { calculateRefundRate } from './salesTotals';

it.each([
  [100, 150, 50, 50],
  [100, 0, -100, -100],
  [0, 50, 50, null],
  [0, 0, 0, null],
  [-10, 5, 15, 150],
  [-10, -20, -10, -100],
])(
  'changes from %p to %p by %p, or %p percent',
  (prior, current, absolute, percent) => {
    expect(calculateChange(current, prior)).toEqual({ absolute, percent });
  },
);

describe('compareWeeks', () => {
  const game = buildDailyTotals({
    wishlist: {
      ...repeatDays('2026-12-26', 14, { adds: 10 }),
      [TODAY]: { adds: 1 },
    },
  });

  it('compares today and the six days before it with the prior seven', () => {
    expect(
      compareWeeks(WISHLIST_REPORT, [game], TODAY, 'includingToday'),
    ).toMatchObject({
      current: {
        range: { startDate: '2027-01-03', endDate: '2027-01-09' },
        totals: { adds: 61 },
      },
      prior: {
        range: { startDate: '2026-12-27', endDate: '2027-01-02' },
        totals: { adds: 70 },
      },
    });
  });

  it('ends on the latest complete day in completeDays mode', () => {
    expect(
      compareWeeks(WISHLIST_REPORT, [game], TODAY, 'completeDays'),
    ).toMatchObject({
      current: {
        range: { startDate: '2027-01-02', endDate: '2027-01-08' },
        totals: { adds: 70 },
      },
      prior: {
        range: { startDate: '2026-12-26', endDate: '2027-01-01' },
        totals: { adds: 70 },
      },
    });
  });

  it('is null in completeDays mode without a complete day', () => {
    expect(
      compareWeeks(SALES_REPORT, [buildDailyTotals()], TODAY, 'completeDays'),
    ).toBeNull();
  });
});

it('has no weekly change in refund rate when the prior week sold nothing', () => {
  const game = buildDailyTotals({
    sales: { [TODAY]: { unitsSold: 10, unitsReturned: 1 } },
  });
  const comparison = compareWeeks(
    SALES_REPORT,
    [game],
    TODAY,
    'includingToday',
  )!;

  expect(calculateWeeklyChange(comparison, calculateRefundRate)).toBeNull();
});

describe('calculateTrend', () => {
  it.each([
    [10_0000, 15_0000, 50],
    [10_0000, 0, -100],
    [-10_0000, 5_0000, 150],
    [0, 5_0000, null],
  ])(
    'converts daily net sales of %p, then %p, to %p',
    (priorUsd, currentUsd, expected) => {
      const game = buildDailyTotals({
        sales: {
          ...repeatDays('2026-12-26', 7, { netUsd: priorUsd }),
          ...repeatDays('2027-01-02', 7, { netUsd: currentUsd }),
        },
      });

      expect(calculateTrend(METRICS.net_usd, [game], TODAY)).toBe(expected);
    },
  );

  it('ignores the day in progress', () => {
    const game = buildDailyTotals({
      wishlist: {
        ...repeatDays('2026-12-26', 14, { adds: 10 }),
        [TODAY]: { adds: 1 },
      },
    });

    expect(calculateTrend(METRICS.wishlist_adds, [game], TODAY)).toBe(0);
  });

  it('is null while a day of the prior week is not loaded', () => {
    const game = buildDailyTotals({
      wishlist: repeatDays('2026-12-27', 13, { adds: 10 }),
    });

    expect(calculateTrend(METRICS.wishlist_adds, [game], TODAY)).toBeNull();
  });

  it('is null before the first check', () => {
    expect(
      calculateTrend(METRICS.net_usd, [buildDailyTotals()], TODAY),
    ).toBeNull();
  });
});
