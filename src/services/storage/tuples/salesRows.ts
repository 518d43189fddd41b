import type { SalesCategory, SalesRow } from '../../../domain/types';
import { createTupleListSchema } from './createTupleListSchema';

/** 0 stands for a null `packageId`, `bundleId` or `discountPct`. */
type SalesRowTuple = [
  categoryCode: string,
  countryCode: string,
  platform: string,
  packageId: number,
  bundleId: number,
  discountPct: number,
  shareTier: number,
  unitsGross: number,
  unitsReturned: number,
  grossUsd: number,
  returnsUsd: number,
  taxUsd: number,
  netUsd: number,
];

const rowsSchema = createTupleListSchema<SalesRowTuple>({
  stringCount: 3,
  length: 13,
});

const CATEGORY_CODES: Record<SalesCategory, string> = {
  package: 'P',
  inGame: 'M',
  activation: 'K',
};
const CATEGORIES: Record<string, SalesCategory> = {
  P: 'package',
  M: 'inGame',
  K: 'activation',
};

function decodeCategory(categoryCode: string): SalesCategory {
  const category = CATEGORIES[categoryCode];
  if (!category) {
    throw new Error(`Unknown categoryCode=${categoryCode}`);
  }
  return category;
}

export function encodeSalesRows(rows: SalesRow[]): string {
  return JSON.stringify(
    rows.map(
      (row): SalesRowTuple => [
        CATEGORY_CODES[row.category],
        row.countryCode,
        row.platform,
        row.packageId ?? 0,
        row.bundleId ?? 0,
        row.discountPct ?? 0,
        row.shareTier,
        row.unitsGross,
        row.unitsReturned,
        row.grossUsd,
        row.returnsUsd,
        row.taxUsd,
        row.netUsd,
      ],
    ),
  );
}

export function decodeSalesRows(json: unknown): SalesRow[] {
  return rowsSchema.parse(json).map(tuple => ({
    category: decodeCategory(tuple[0]),
    countryCode: tuple[1],
    platform: tuple[2],
    packageId: tuple[3] || null,
    bundleId: tuple[4] || null,
    discountPct: tuple[5] || null,
    shareTier: tuple[6],
    unitsGross: tuple[7],
    unitsReturned: tuple[8],
    grossUsd: tuple[9],
    returnsUsd: tuple[10],
    taxUsd: tuple[11],
    netUsd: tuple[12],
  }));
}
