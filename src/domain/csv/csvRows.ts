import {
  getCountryName,
  getPackageName,
  getRegionName,
} from '../dimensionLabels';
import type {
  CountryWishlistTotals,
  DimensionLabels,
  Game,
  IsoDate,
  ReportKind,
  SalesRow,
  SalesTotals,
  WishlistTotals,
} from '../types';
import { calculateWishlistNet } from '../wishlistTotals';
import { type CsvRow, formatTextCell, formatUsdCell } from './csvText';

export const EXPORT_TYPES = [
  'wishlistByDay',
  'salesByDay',
  'wishlistByCountry',
  'salesInDetail',
] as const;
export type ExportType = (typeof EXPORT_TYPES)[number];

interface ExportFormat {
  report: ReportKind;
  /** A day has `rowCount` rows instead of one. */
  isDetailed: boolean;
  columns: string[];
}

const WISHLIST_COLUMNS = ['adds', 'removals', 'purchases', 'gifts', 'net'];
const SALES_COLUMNS = [
  'gross_usd',
  'returns_usd',
  'tax_usd',
  'net_usd',
  'units_sold',
  'units_returned',
  'units_discounted',
  'key_activations',
];
const COUNTRY_COLUMNS = ['country_code', 'country', 'region'];

export const EXPORT_FORMATS: Record<ExportType, ExportFormat> = {
  wishlistByDay: {
    report: 'wishlist',
    isDetailed: false,
    columns: ['date_gmt', 'app_id', 'game', ...WISHLIST_COLUMNS],
  },
  salesByDay: {
    report: 'sales',
    isDetailed: false,
    columns: ['date_pt', 'app_id', 'game', ...SALES_COLUMNS],
  },
  wishlistByCountry: {
    report: 'wishlist',
    isDetailed: true,
    columns: [
      'date_gmt',
      'app_id',
      'game',
      ...COUNTRY_COLUMNS,
      ...WISHLIST_COLUMNS,
    ],
  },
  salesInDetail: {
    report: 'sales',
    isDetailed: true,
    columns: [
      'date_pt',
      'app_id',
      'game',
      'package_id',
      'package',
      ...COUNTRY_COLUMNS,
      'platform',
      'discount_pct',
      ...SALES_COLUMNS,
    ],
  },
};

/** The cells that start every row. */
export function buildGameCells(date: IsoDate, game: Game): CsvRow {
  return [date, game.appId, formatTextCell(game.name)];
}

export function buildWishlistCells(totals: WishlistTotals): CsvRow {
  return [
    totals.adds,
    totals.removes,
    totals.purchases,
    totals.gifts,
    calculateWishlistNet(totals),
  ];
}

export function buildSalesCells(totals: SalesTotals): CsvRow {
  return [
    formatUsdCell(totals.grossUsd),
    formatUsdCell(totals.returnsUsd),
    formatUsdCell(totals.taxUsd),
    formatUsdCell(totals.netUsd),
    totals.unitsSold,
    totals.unitsReturned,
    totals.unitsDiscounted,
    totals.keyActivations,
  ];
}

function buildCountryCells(
  countryCode: string,
  labels: DimensionLabels,
): CsvRow {
  return [
    countryCode,
    getCountryName(labels, countryCode),
    getRegionName(labels, countryCode),
  ].map(formatTextCell);
}

export function buildWishlistCountryCells(
  row: CountryWishlistTotals,
  labels: DimensionLabels,
): CsvRow {
  return buildCountryCells(row.countryCode, labels).concat(
    buildWishlistCells(row),
  );
}

export function buildSalesDetailCells(
  row: SalesRow & SalesTotals,
  labels: DimensionLabels,
): CsvRow {
  const packageName = getPackageName(labels, row.packageId ?? row.category);
  // Without a JIT, concat takes half the time of spread.
  return [row.packageId, formatTextCell(packageName)].concat(
    buildCountryCells(row.countryCode, labels),
    [formatTextCell(row.platform), row.discountPct],
    buildSalesCells(row),
  );
}
