import { buildWishlistTotals } from '../../test/buildRecords';
import { calculateWishlistNet, listCountryRows } from './wishlistTotals';

it('has a negative net when more wishlists end than start', () => {
  expect(
    calculateWishlistNet({ adds: 5, removes: 4, purchases: 9, gifts: 2 }),
  ).toBe(-10);
});

describe('listCountryRows', () => {
  const usRow = { countryCode: 'US', ...buildWishlistTotals({ adds: 7 }) };
  const details = {
    countries: [usRow],
    languages: [],
    platformAdds: { windows: 0, mac: 0, linux: 0 },
  };

  it('adds no row when the countries sum to the totals', () => {
    const totals = buildWishlistTotals({ adds: 7 });

    expect(listCountryRows({ totals, details })).toEqual([usRow]);
  });

  it('adds a row for the remainder of each counter', () => {
    const totals = { adds: 10, removes: 2, purchases: 4, gifts: 1 };

    expect(listCountryRows({ totals, details })).toEqual([
      usRow,
      { countryCode: '', adds: 3, removes: 2, purchases: 4, gifts: 1 },
    ]);
  });
});
