import { buildSalesRow, buildWishlistTotals } from '../../test/buildRecords';
import {
  addSalesRows,
  addWishlistDetails,
  type GroupSums,
  listBreakdownRows,
  type SalesGrouping,
  type WishlistGrouping,
} from './breakdown';
import { convertToSalesColumns } from './salesColumns';
import type { DimensionLabels, SalesRow } from './types';

const LABELS: DimensionLabels = {
  countries: {
    US: { name: 'United States', region: 'North America' },
    DE: { name: 'Germany', region: 'Western Europe' },
    FR: { name: 'France', region: 'Western Europe' },
  },
  packages: {
    100: 'Emberwake',
    101: 'Soundtrack',
    102: 'Art Book',
    103: 'Emberwake',
  },
};

function listLabeledValues(sums: GroupSums): [string, number][] {
  return [...sums.values()].map(({ label, value }) => [label, value]);
}

describe('addSalesRows', () => {
  function groupRows(
    dimension: SalesGrouping['dimension'],
    metricId: SalesGrouping['metricId'],
    rows: SalesRow[],
  ) {
    const sums: GroupSums = new Map();
    addSalesRows(
      sums,
      { report: 'sales', dimension, metricId },
      LABELS,
      convertToSalesColumns(rows),
    );
    return listLabeledValues(sums);
  }

  it.each([
    ['country', { 'United States': 10, Germany: 4, France: 1 }],
    ['region', { 'North America': 10, 'Western Europe': 5 }],
    ['package', { Emberwake: 10, Soundtrack: 4, 'Art Book': 1 }],
    ['platform', { Windows: 14, Linux: 1 }],
  ] as const)('groups units by %s', (dimension, expected) => {
    const rows = [
      buildSalesRow({ packageId: 100, countryCode: 'US', unitsGross: 10 }),
      buildSalesRow({ packageId: 101, countryCode: 'DE', unitsGross: 4 }),
      buildSalesRow({
        packageId: 102,
        countryCode: 'FR',
        unitsGross: 1,
        platform: 'Linux',
      }),
    ];

    expect(groupRows(dimension, 'units', rows)).toEqual(
      Object.entries(expected),
    );
  });

  it('keeps two packages with the same name apart', () => {
    const rows = [
      buildSalesRow({ packageId: 100, unitsGross: 2 }),
      buildSalesRow({ packageId: 103, unitsGross: 1 }),
    ];

    expect(groupRows('package', 'units', rows)).toEqual([
      ['Emberwake', 2],
      ['Emberwake', 1],
    ]);
  });

  it('leaves key activations out of units', () => {
    const rows = [
      buildSalesRow({ unitsGross: 2 }),
      buildSalesRow({ category: 'activation', unitsGross: 50 }),
    ];

    expect(groupRows('country', 'units', rows)).toEqual([['United States', 2]]);
  });

  it.each([
    ['country', { countryCode: 'XK' }, 'XK'],
    ['country', { countryCode: '' }, 'Other'],
    ['region', { countryCode: 'XK' }, 'Other'],
    ['platform', { platform: '' }, 'Other'],
    ['package', { packageId: 999 }, 'Package 999'],
    ['package', { packageId: null }, 'Other'],
    ['package', { packageId: null, category: 'inGame' }, 'In-game purchases'],
  ] as const)('labels the %s of %j as %s', (dimension, fields, expected) => {
    const row = buildSalesRow({ ...fields, netUsd: 5_0000 });

    expect(groupRows(dimension, 'net_usd', [row])).toEqual([
      [expected, 5_0000],
    ]);
  });
});

describe('addWishlistDetails', () => {
  const details = {
    countries: [
      { countryCode: 'DE', ...buildWishlistTotals({ adds: 7, removes: 1 }) },
      { countryCode: 'FR', ...buildWishlistTotals({ adds: 3, removes: 5 }) },
    ],
    languages: [
      { languageCode: 'schinese', ...buildWishlistTotals({ adds: 6 }) },
      { languageCode: 'german', ...buildWishlistTotals({ adds: 3 }) },
      { languageCode: '', ...buildWishlistTotals({ adds: 1 }) },
    ],
    platformAdds: { windows: 5, mac: 2, linux: 1 },
  };

  it.each([
    ['wishlist_adds', 'country', { Germany: 7, France: 3 }],
    ['wishlist_net', 'country', { Germany: 6, France: -2 }],
    ['wishlist_adds', 'region', { 'Western Europe': 10 }],
    [
      'wishlist_adds',
      'language',
      { 'Simplified Chinese': 6, German: 3, Other: 1 },
    ],
    ['wishlist_adds', 'platform', { Windows: 5, Mac: 2, Linux: 1 }],
  ] as const)('groups %s by %s', (metricId, dimension, expected) => {
    const sums: GroupSums = new Map();
    const grouping: WishlistGrouping = {
      report: 'wishlist',
      dimension,
      metricId,
    };

    addWishlistDetails(sums, grouping, LABELS, details);

    expect(listLabeledValues(sums)).toEqual(Object.entries(expected));
  });
});

describe('listBreakdownRows', () => {
  function buildSums(values: Record<string, number>): GroupSums {
    return new Map(
      Object.entries(values).map(([label, value]) => [
        label,
        { id: label, label, value },
      ]),
    );
  }

  it('orders by value, then by label', () => {
    const rows = listBreakdownRows(
      buildSums({ Mac: 1, Linux: 1, Windows: 8 }),
      10,
    );

    expect(rows.map(row => row.label)).toEqual(['Windows', 'Linux', 'Mac']);
  });

  it('omits a group of zero', () => {
    const rows = listBreakdownRows(buildSums({ Windows: 8, Mac: 0 }), 8);

    expect(rows.map(row => row.label)).toEqual(['Windows']);
  });

  it('puts the whole remainder in one last Other row', () => {
    expect(
      listBreakdownRows(buildSums({ Other: 3, Windows: 2 }), 10),
    ).toMatchObject([
      { label: 'Windows', value: 2, sharePct: 20 },
      { label: 'Other', value: 8, sharePct: 80 },
    ]);
  });

  it('gives a negative group a negative share', () => {
    const rows = listBreakdownRows(buildSums({ Windows: 12, Mac: -2 }), 10);

    expect(rows.map(row => row.sharePct)).toEqual([120, -20]);
  });

  it.each([
    [0, { Windows: 2, Mac: -2 }],
    [-3, { Windows: 2, Mac: -5 }],
  ])('has no shares of a total of %p', (total, values) => {
    const rows = listBreakdownRows(buildSums(values), total);

    expect(rows.map(row => row.sharePct)).toEqual([null, null]);
  });
});
