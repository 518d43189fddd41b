import sum from 'lodash/sum';
import {
  buildDailyTotals,
  buildSalesRow,
  sumSalesRows,
  TODAY,
} from '../../test/buildRecords';
import { type MetricId, METRICS, SALES_METRICS } from './metrics';
import { listDates } from './reportDates';
import { convertToSalesColumns, listRowValues } from './salesColumns';

it.each<[MetricId, number]>([
  ['wishlist_adds', 50],
  ['wishlist_removes', 5],
  ['wishlist_purchases', 10],
  ['wishlist_gifts', 1],
  ['wishlist_net', 34],
  ['gross_usd', 100_0000],
  ['returns_usd', 10_0000],
  ['tax_usd', 8_0000],
  ['net_usd', 82_0000],
  ['units', 9],
  ['units_returned', 2],
  ['units_discounted', 4],
  ['key_activations', 7],
])('reads %s as %p', (metricId, value) => {
  const game = buildDailyTotals({
    wishlist: { [TODAY]: { adds: 50, removes: 5, purchases: 10, gifts: 1 } },
    sales: {
      [TODAY]: {
        grossUsd: 100_0000,
        returnsUsd: 10_0000,
        taxUsd: 8_0000,
        netUsd: 82_0000,
        unitsSold: 9,
        unitsReturned: 2,
        unitsDiscounted: 4,
        keyActivations: 7,
      },
    },
  });

  expect(METRICS[metricId].getDay(game, TODAY)).toMatchObject({ value });
});

it.each(Object.entries(SALES_METRICS))(
  'reads the same %s from rows as from their totals',
  (_metricId, metric) => {
    const fields = {
      unitsGross: 9,
      unitsReturned: 2,
      grossUsd: 100_0000,
      returnsUsd: 10_0000,
      taxUsd: 8_0000,
      netUsd: 82_0000,
    };
    const rows = [
      buildSalesRow(fields),
      buildSalesRow({ ...fields, category: 'inGame' }),
      buildSalesRow({ unitsGross: 4, discountPct: 25 }),
      buildSalesRow({ unitsGross: 7, category: 'activation' }),
    ];

    const rowValues = listRowValues(convertToSalesColumns(rows), metric.field);

    expect(sum(rowValues)).toBe(metric.getValue(sumSalesRows(rows)));
  },
);

it('distinguishes a day of zero from a day that is not loaded', () => {
  const game = buildDailyTotals({
    wishlist: {
      '2027-01-01': { adds: 5 },
      '2027-01-02': null,
      '2027-01-04': { adds: 3 },
    },
  });
  const dates = listDates({ startDate: '2027-01-01', endDate: '2027-01-04' });

  const days = dates.map(date => METRICS.wishlist_adds.getDay(game, date));

  expect(days).toMatchObject([
    { value: 5 },
    { value: 0 },
    { status: 'notLoaded' },
    { value: 3 },
  ]);
});
