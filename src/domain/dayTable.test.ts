import { buildWishlistTotals } from '../../test/buildRecords';
import {
  createDayTable,
  deleteDaysBefore,
  getDayTotals,
  hasReport,
  hasStoredDays,
  listStoredDates,
  setStoredDay,
} from './dayTable';
import type { DayTable, IsoDate, WishlistTotals } from './types';
import { WISHLIST_FIELDS, ZERO_WISHLIST_TOTALS } from './wishlistTotals';

function storeAdds(
  table: DayTable<WishlistTotals>,
  date: IsoDate,
  adds: number,
) {
  const totals = buildWishlistTotals({ adds });
  return setStoredDay(table, date, { totals, fetchedAt: 1000, rowCount: 2 });
}

function listStoredAdds(table: DayTable<WishlistTotals>) {
  return listStoredDates(table).map(date => [
    date,
    getDayTotals(table, date).adds,
  ]);
}

const EMPTY_TABLE = createDayTable<WishlistTotals>(WISHLIST_FIELDS);
const TABLE = storeAdds(EMPTY_TABLE, '2027-01-05', 5);

describe('setStoredDay', () => {
  it('adds a day before the first one', () => {
    expect(listStoredAdds(storeAdds(TABLE, '2026-12-30', 30))).toEqual([
      ['2026-12-30', 30],
      ['2027-01-05', 5],
    ]);
  });

  it('adds a day after the last one', () => {
    expect(listStoredAdds(storeAdds(TABLE, '2027-01-09', 9))).toEqual([
      ['2027-01-05', 5],
      ['2027-01-09', 9],
    ]);
  });

  it('replaces a stored day', () => {
    expect(listStoredAdds(storeAdds(TABLE, '2027-01-05', 7))).toEqual([
      ['2027-01-05', 7],
    ]);
  });

  it('leaves its input unchanged', () => {
    storeAdds(TABLE, '2027-01-05', 7);

    expect(listStoredAdds(TABLE)).toEqual([['2027-01-05', 5]]);
  });

  it('deletes a date when day is null', () => {
    expect(hasStoredDays(setStoredDay(TABLE, '2027-01-05', null))).toBe(false);
  });

  it('resets the totals of a deleted date to zero', () => {
    const table = setStoredDay(TABLE, '2027-01-05', null);

    expect(getDayTotals(table, '2027-01-05').adds).toBe(0);
  });

  it.each([
    [null, false],
    [ZERO_WISHLIST_TOTALS, true],
  ])('with totals=%j and no rows, gives hasReport=%p', (totals, expected) => {
    const table = setStoredDay(TABLE, '2027-01-05', {
      totals,
      fetchedAt: 1000,
      rowCount: 0,
    });

    expect(hasReport(table, '2027-01-05')).toBe(expected);
  });
});

describe('deleteDaysBefore', () => {
  it('keeps the given date', () => {
    const table = storeAdds(TABLE, '2027-01-06', 6);

    expect(listStoredAdds(deleteDaysBefore(table, '2027-01-06'))).toEqual([
      ['2027-01-06', 6],
    ]);
  });

  it('deletes every day when the date is after the last one', () => {
    expect(listStoredAdds(deleteDaysBefore(TABLE, '2028-01-01'))).toEqual([]);
  });

  it.each([
    ['has no earlier day', TABLE],
    ['is empty', EMPTY_TABLE],
  ])('returns the same table when it %s', (_condition, table) => {
    expect(deleteDaysBefore(table, '2027-01-05')).toBe(table);
  });
});
