import { buildDailyTotals, repeatDays } from '../../test/buildRecords';
import { calculateBaselineMedian } from './baseline';
import { METRICS } from './metrics';
import type { WishlistTotals } from './types';

function calculateMedianBeforeJanuary(
  wishlist: Record<string, Partial<WishlistTotals> | null>,
) {
  return calculateBaselineMedian(
    METRICS.wishlist_adds,
    buildDailyTotals({ wishlist }),
    '2027-01-01',
  );
}

it('is not moved by one outlier', () => {
  const days = {
    ...repeatDays('2026-12-25', 7, { adds: 9 }),
    '2026-12-28': { adds: 1000 },
  };

  expect(calculateMedianBeforeJanuary(days)).toBe(9);
});

it('averages the two middle values of an even count', () => {
  const days = {
    ...repeatDays('2026-12-18', 7, { adds: 10 }),
    ...repeatDays('2026-12-25', 7, { adds: 9 }),
  };

  expect(calculateMedianBeforeJanuary(days)).toBe(9.5);
});

it('counts a day without activity as zero', () => {
  expect(calculateMedianBeforeJanuary(repeatDays('2026-12-18', 7, null))).toBe(
    0,
  );
});

it.each(['2026-12-17', '2026-12-26'])(
  'is null when only six of the seven days from %s are in the window',
  startDate => {
    expect(
      calculateMedianBeforeJanuary(repeatDays(startDate, 7, { adds: 9 })),
    ).toBeNull();
  },
);
