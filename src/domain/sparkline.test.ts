import { buildDailyTotals, TODAY } from '../../test/buildRecords';
import { calculateBarHeights } from './sparkline';

it('scales the last seven days to the largest of them', () => {
  const game = buildDailyTotals({
    wishlist: {
      '2027-01-02': { adds: 900 },
      '2027-01-03': { adds: 20 },
      '2027-01-09': { adds: 5 },
    },
  });

  expect(calculateBarHeights(game, TODAY)).toEqual([1, 0, 0, 0, 0, 0, 0.25]);
});

it('returns seven zeros without reports', () => {
  expect(calculateBarHeights(buildDailyTotals(), TODAY)).toEqual([
    0, 0, 0, 0, 0, 0, 0,
  ]);
});
