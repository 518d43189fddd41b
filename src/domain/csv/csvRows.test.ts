import {
  buildGame,
  buildSalesRow,
  buildSalesTotals,
} from '../../../test/buildRecords';
import { convertToSalesColumns, listRowsWithTotals } from '../salesColumns';
import type { SalesRow } from '../types';
import {
  buildGameCells,
  buildSalesCells,
  buildSalesDetailCells,
  buildWishlistCountryCells,
  EXPORT_FORMATS,
} from './csvRows';
import { serializeRows } from './csvText';

const LABELS = {
  countries: { KR: { name: 'Korea, Republic of', region: 'Asia' } },
  packages: { 100: '+1 Edition' },
};

it.each([
  ['wishlistByDay', 'date_gmt,app_id,game,adds,removals,purchases,gifts,net'],
  [
    'salesByDay',
    'date_pt,app_id,game,gross_usd,returns_usd,tax_usd,net_usd,units_sold,units_returned,units_discounted,key_activations',
  ],
  [
    'wishlistByCountry',
    'date_gmt,app_id,game,country_code,country,region,adds,removals,purchases,gifts,net',
  ],
  [
    'salesInDetail',
    'date_pt,app_id,game,package_id,package,country_code,country,region,platform,discount_pct,gross_usd,returns_usd,tax_usd,net_usd,units_sold,units_returned,units_discounted,key_activations',
  ],
] as const)('has the columns of %s', (type, expected) => {
  expect(EXPORT_FORMATS[type].columns.join(',')).toBe(expected);
});

it('keeps a formula in a game name as text and a negative amount as a number', () => {
  const game = buildGame({ name: '=1+1, "Ω"' });
  const totals = buildSalesTotals({
    returnsUsd: 19_9900,
    netUsd: -19_9900,
    unitsReturned: 1,
  });

  const row = [
    ...buildGameCells('2027-01-08', game),
    ...buildSalesCells(totals),
  ];

  expect(serializeRows([row])).toBe(
    '2027-01-08,10,"\'=1+1, ""Ω""",0.00,19.99,0.00,-19.99,0,1,0,0\r\n',
  );
});

it.each([
  ['KR', 'KR,"Korea, Republic of",Asia,5,4,3,1,-3\r\n'],
  ['', ',Other,Other,5,4,3,1,-3\r\n'],
])('writes the wishlist row of countryCode=%j', (countryCode, expected) => {
  const row = { countryCode, adds: 5, removes: 4, purchases: 3, gifts: 1 };

  expect(serializeRows([buildWishlistCountryCells(row, LABELS)])).toBe(
    expected,
  );
});

function serializeSalesRow(row: SalesRow): string {
  const [detailRow] = listRowsWithTotals(convertToSalesColumns([row]));
  return serializeRows([buildSalesDetailCells(detailRow!, LABELS)]);
}

it('writes a sales row with its labels and discount', () => {
  const row = buildSalesRow({
    countryCode: 'KR',
    discountPct: 25,
    unitsGross: 10,
    unitsReturned: 1,
    grossUsd: 100_0000,
    returnsUsd: 10_0000,
    taxUsd: 8_0000,
    netUsd: 82_0000,
  });

  expect(serializeSalesRow(row)).toBe(
    '100,\'+1 Edition,KR,"Korea, Republic of",Asia,Windows,25,100.00,10.00,8.00,82.00,10,1,10,0\r\n',
  );
});

it('writes an in-game purchase without a package, platform or units', () => {
  const row = buildSalesRow({
    category: 'inGame',
    packageId: null,
    countryCode: 'XK',
    platform: '',
    unitsGross: 3,
    grossUsd: 6_0000,
    netUsd: 6_0000,
  });

  expect(serializeSalesRow(row)).toBe(
    ',In-game purchases,XK,XK,Other,,,6.00,0.00,0.00,6.00,0,0,0,0\r\n',
  );
});
