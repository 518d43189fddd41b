import { z } from 'zod';
import type { WishlistDetails, WishlistTotals } from '../../../domain/types';
import { createTupleListSchema } from './createTupleListSchema';

type CountsTuple = [
  code: string,
  adds: number,
  removes: number,
  purchases: number,
  gifts: number,
];

const countsSchema = createTupleListSchema<CountsTuple>({
  stringCount: 1,
  length: 5,
});

const detailsSchema = z.object({
  countries: countsSchema,
  languages: countsSchema,
  platformAdds: z.object({
    windows: z.number(),
    mac: z.number(),
    linux: z.number(),
  }),
});

function encodeCounts(code: string, totals: WishlistTotals): CountsTuple {
  return [code, totals.adds, totals.removes, totals.purchases, totals.gifts];
}

function decodeCounts(tuple: CountsTuple): WishlistTotals {
  return {
    adds: tuple[1],
    removes: tuple[2],
    purchases: tuple[3],
    gifts: tuple[4],
  };
}

export function encodeWishlistDetails({
  countries,
  languages,
  platformAdds,
}: WishlistDetails): string {
  return JSON.stringify({
    countries: countries.map(row => encodeCounts(row.countryCode, row)),
    languages: languages.map(row => encodeCounts(row.languageCode, row)),
    platformAdds,
  });
}

export function decodeWishlistDetails(json: unknown): WishlistDetails {
  const { countries, languages, platformAdds } = detailsSchema.parse(json);
  return {
    countries: countries.map(tuple => ({
      countryCode: tuple[0],
      ...decodeCounts(tuple),
    })),
    languages: languages.map(tuple => ({
      languageCode: tuple[0],
      ...decodeCounts(tuple),
    })),
    platformAdds,
  };
}
