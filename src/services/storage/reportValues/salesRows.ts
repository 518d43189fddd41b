import * as v from 'valibot';
import type { SalesColumns } from '../../../domain/salesColumns';
import type { SalesCategory } from '../../../domain/types';
import {
  haveEqualLengths,
  numberColumnSchema,
  stringColumnSchema,
} from './columnSchemas';

// To keep values small, a category is stored as one letter and null as 0.

const CATEGORY_CODES: Record<SalesCategory, string> = {
  package: 'P',
  inGame: 'M',
  activation: 'K',
};

function decodeCategory(categoryCode: string): SalesCategory {
  switch (categoryCode) {
    case 'P':
      return 'package';
    case 'M':
      return 'inGame';
    case 'K':
      return 'activation';
    default:
      throw new Error(`Unknown categoryCode=${categoryCode}`);
  }
}

function encodeNulls(column: (number | null)[]): number[] {
  return column.map(cell => cell ?? 0);
}

function decodeNulls(column: number[]): (number | null)[] {
  return column.map(cell => cell || null);
}

export function encodeSalesColumns(columns: SalesColumns): string {
  return JSON.stringify({
    ...columns,
    category: columns.category.map(category => CATEGORY_CODES[category]),
    packageId: encodeNulls(columns.packageId),
    bundleId: encodeNulls(columns.bundleId),
    discountPct: encodeNulls(columns.discountPct),
  });
}

const optionalColumnSchema = v.pipe(
  numberColumnSchema,
  v.transform(decodeNulls),
);

export const salesColumnsSchema: v.GenericSchema<unknown, SalesColumns> =
  v.pipe(
    v.object({
      category: v.pipe(
        stringColumnSchema,
        v.transform(codes => codes.map(decodeCategory)),
      ),
      packageId: optionalColumnSchema,
      bundleId: optionalColumnSchema,
      countryCode: stringColumnSchema,
      platform: stringColumnSchema,
      discountPct: optionalColumnSchema,
      shareTier: numberColumnSchema,
      unitsGross: numberColumnSchema,
      unitsReturned: numberColumnSchema,
      grossUsd: numberColumnSchema,
      returnsUsd: numberColumnSchema,
      taxUsd: numberColumnSchema,
      netUsd: numberColumnSchema,
    }),
    v.check(columns => haveEqualLengths(Object.values(columns))),
  );
