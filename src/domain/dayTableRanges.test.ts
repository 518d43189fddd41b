import { buildDailyTotals } from '../../test/buildRecords';
import { listUnstoredDates, sumFields, sumFieldsByDay } from './dayTableRanges';
import type { IsoDate, WishlistTotals } from './types';

function buildTable(wishlist: Record<IsoDate, Partial<WishlistTotals>>) {
  return buildDailyTotals({ wishlist }).wishlist.days;
}

const TABLES = [
  buildTable({ '2027-01-03': { adds: 1 }, '2027-01-05': { adds: 10 } }),
  buildTable({ '2027-01-05': { adds: 100 }, '2027-01-06': { adds: 1000 } }),
  buildTable({}),
];

it.each([
  ['2027-01-01', '2027-01-01', 0],
  ['2027-01-01', '2027-01-03', 1],
  ['2027-01-04', '2027-01-05', 110],
  ['2027-01-06', '2027-01-09', 1000],
  ['2027-01-07', '2027-01-09', 0],
  ['2027-01-01', '2027-01-09', 1111],
  ['2027-01-06', '2027-01-03', 0],
])('sums the adds from %s to %s as %p', (startDate, endDate, adds) => {
  expect(sumFields(TABLES, ['adds'], { startDate, endDate })).toEqual({ adds });
});

it('sums tables that start on different dates by day', () => {
  const range = { startDate: '2027-01-02', endDate: '2027-01-07' };

  const days = sumFieldsByDay(TABLES, ['adds'], range);

  expect(days.map(day => day.adds)).toEqual([0, 1, 0, 110, 1000, 0]);
});

it.each([
  [{}, ['2027-01-04', '2027-01-05']],
  [{ '2027-01-01': {} }, ['2027-01-04', '2027-01-05']],
  [{ '2027-01-04': {} }, ['2027-01-05']],
  [{ '2027-01-05': {} }, ['2027-01-04']],
  [{ '2027-01-03': {}, '2027-01-05': {} }, ['2027-01-04']],
  [{ '2027-01-04': {}, '2027-01-05': {}, '2027-01-09': {} }, []],
])('with the stored days %j, lists %j as unstored', (days, expectedDates) => {
  expect(
    listUnstoredDates(buildTable(days), ['2027-01-04', '2027-01-05']),
  ).toEqual(expectedDates);
});
