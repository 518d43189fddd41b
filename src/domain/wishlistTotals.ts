import type { WishlistTotals } from './types';

export const ZERO_WISHLIST_TOTALS: WishlistTotals = {
  adds: 0,
  removes: 0,
  purchases: 0,
  gifts: 0,
};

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
