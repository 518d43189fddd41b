import { type Columns, listRows, mapFields, sumColumn } from './columns';
import { SALES_FIELDS } from './salesTotals';
import type { SalesRow, SalesTotals } from './types';

/** The sales rows of one game and day. */
export type SalesColumns = Columns<SalesRow>;

export function convertToSalesColumns(rows: SalesRow[]): SalesColumns {
  return {
    category: rows.map(row => row.category),
    packageId: rows.map(row => row.packageId),
    bundleId: rows.map(row => row.bundleId),
    countryCode: rows.map(row => row.countryCode),
    platform: rows.map(row => row.platform),
    discountPct: rows.map(row => row.discountPct),
    shareTier: rows.map(row => row.shareTier),
    unitsGross: rows.map(row => row.unitsGross),
    unitsReturned: rows.map(row => row.unitsReturned),
    grossUsd: rows.map(row => row.grossUsd),
    returnsUsd: rows.map(row => row.returnsUsd),
    taxUsd: rows.map(row => row.taxUsd),
    netUsd: rows.map(row => row.netUsd),
  };
}

/** `values`, with 0 in each row whose key is not `expectedKey`. */
function maskValues<Key>(
  values: number[],
  keys: Key[],
  expectedKey: NoInfer<Key>,
): number[] {
  return values.map((value, index) =>
    keys[index] === expectedKey ? value : 0,
  );
}

/**
 * What each row adds to `field` of the day's totals. Revenue counts every
 * category; units count store packages only.
 */
export function listRowValues(
  rows: SalesColumns,
  field: keyof SalesTotals,
): number[] {
  const { category, discountPct, shareTier } = rows;
  switch (field) {
    case 'grossUsd':
    case 'returnsUsd':
    case 'taxUsd':
    case 'netUsd':
      return rows[field];
    case 'tier1NetUsd':
      return maskValues(rows.netUsd, shareTier, 1);
    case 'tier2NetUsd':
      return maskValues(rows.netUsd, shareTier, 2);
    case 'keyActivations':
      return maskValues(rows.unitsGross, category, 'activation');
    case 'unitsSold':
      return maskValues(rows.unitsGross, category, 'package');
    case 'unitsReturned':
      return maskValues(rows.unitsReturned, category, 'package');
    case 'unitsDiscounted':
      return listRowValues(rows, 'unitsSold').map((units, index) =>
        (discountPct[index] ?? 0) > 0 ? units : 0,
      );
    case 'discountPctSum':
      return listRowValues(rows, 'unitsDiscounted').map(
        (units, index) => units * (discountPct[index] ?? 0),
      );
  }
}

export function sumSalesColumns(rows: SalesColumns): SalesTotals {
  return mapFields(SALES_FIELDS, field =>
    sumColumn(listRowValues(rows, field)),
  );
}

/** Each row, with what it adds to the day's totals. */
export function listRowsWithTotals(
  rows: SalesColumns,
): (SalesRow & SalesTotals)[] {
  const totals = mapFields(SALES_FIELDS, field => listRowValues(rows, field));
  return listRows({ ...rows, ...totals });
}
