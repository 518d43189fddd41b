import { listFields } from './columns';
import type {
  CountryWishlistTotals,
  WishlistDay,
  WishlistTotals,
} from './types';

export const ZERO_WISHLIST_TOTALS: WishlistTotals = {
  adds: 0,
  removes: 0,
  purchases: 0,
  gifts: 0,
};

export const WISHLIST_FIELDS = listFields(ZERO_WISHLIST_TOTALS);

export function calculateWishlistNet(totals: WishlistTotals): number {
  return totals.adds - totals.removes - totals.purchases - totals.gifts;
}

export function sumWishlistTotals(list: WishlistTotals[]): WishlistTotals {
  const sum = { ...ZERO_WISHLIST_TOTALS };
  for (const totals of list) {
    sum.adds += totals.adds;
    sum.removes += totals.removes;
    sum.purchases += totals.purchases;
    sum.gifts += totals.gifts;
  }
  return sum;
}

/** The day's countries, plus a row with an empty code for any remainder. */
export function listCountryRows({
  totals,
  details,
}: WishlistDay): CountryWishlistTotals[] {
  const listed = sumWishlistTotals(details.countries);
  const remainder: WishlistTotals = {
    adds: totals.adds - listed.adds,
    removes: totals.removes - listed.removes,
    purchases: totals.purchases - listed.purchases,
    gifts: totals.gifts - listed.gifts,
  };
  const hasRemainder = Object.values(remainder).some(count => count !== 0);
  return hasRemainder
    ? [...details.countries, { ...remainder, countryCode: '' }]
    : details.countries;
}
