import * as v from 'valibot';
import { type Columns, listRows, mapFields } from '../../../domain/columns';
import type {
  CountryWishlistTotals,
  LanguageWishlistTotals,
  WishlistDetails,
  WishlistTotals,
} from '../../../domain/types';
import { WISHLIST_FIELDS } from '../../../domain/wishlistTotals';
import {
  haveEqualLengths,
  numberColumnSchema,
  stringColumnSchema,
} from './columnSchemas';

function convertToCountColumns(
  rows: WishlistTotals[],
): Columns<WishlistTotals> {
  return mapFields(WISHLIST_FIELDS, field => rows.map(row => row[field]));
}

export function encodeWishlistDetails({
  countries,
  languages,
  platformAdds,
}: WishlistDetails): string {
  return JSON.stringify({
    countries: {
      countryCode: countries.map(row => row.countryCode),
      ...convertToCountColumns(countries),
    },
    languages: {
      languageCode: languages.map(row => row.languageCode),
      ...convertToCountColumns(languages),
    },
    platformAdds,
  });
}

const countEntries = mapFields(WISHLIST_FIELDS, () => numberColumnSchema);

export const wishlistDetailsSchema: v.GenericSchema<unknown, WishlistDetails> =
  v.object({
    countries: v.pipe(
      v.object({ countryCode: stringColumnSchema, ...countEntries }),
      v.check(columns => haveEqualLengths(Object.values(columns))),
      v.transform(listRows<CountryWishlistTotals>),
    ),
    languages: v.pipe(
      v.object({ languageCode: stringColumnSchema, ...countEntries }),
      v.check(columns => haveEqualLengths(Object.values(columns))),
      v.transform(listRows<LanguageWishlistTotals>),
    ),
    platformAdds: v.object({
      windows: v.number(),
      mac: v.number(),
      linux: v.number(),
    }),
  });
