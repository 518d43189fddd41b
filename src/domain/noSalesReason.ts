import { hasRevenue } from './dashboard';
import { hasStoredDays } from './dayTable';
import type { DailyTotals, StoreSnapshot } from './types';

export type NoSalesReason = 'unreleased' | 'dlc' | 'noSalesAccess';

/** Why a game has no revenue to show, where $0 would mislead. */
export function findNoSalesReason(
  game: DailyTotals,
  snapshot: StoreSnapshot,
  hasSalesAccess: boolean,
): NoSalesReason | null {
  const listing = snapshot.listing?.value;
  if (hasRevenue(game)) {
    return null;
  }
  if (listing?.releaseState === 'coming_soon') {
    return 'unreleased';
  }
  if (listing?.isDlc) {
    return 'dlc';
  }
  return hasSalesAccess ? null : 'noSalesAccess';
}

/** A game without revenue can still have key activations. */
export function hasSalesRows({ sales }: DailyTotals): boolean {
  return hasStoredDays(sales.days);
}
