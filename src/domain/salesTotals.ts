import { listFields } from './columns';
import type { Money, SalesTotals } from './types';

/** The studio's percentage of net sales in each revenue share tier. */
const BASE_SHARE_PCT = 70;
const TIER_1_SHARE_PCT = 75;
const TIER_2_SHARE_PCT = 80;

export const ZERO_SALES_TOTALS: SalesTotals = {
  grossUsd: 0,
  returnsUsd: 0,
  taxUsd: 0,
  netUsd: 0,
  unitsSold: 0,
  unitsReturned: 0,
  unitsDiscounted: 0,
  discountPctSum: 0,
  keyActivations: 0,
  tier1NetUsd: 0,
  tier2NetUsd: 0,
};

export const SALES_FIELDS = listFields(ZERO_SALES_TOTALS);

/**
 * Net sales after Valve's share, before withholding. Truncation to `Money`
 * cannot cross a half-cent boundary, so display rounding stays exact.
 */
export function estimatePayout(totals: SalesTotals): Money {
  const baseNetUsd = totals.netUsd - totals.tier1NetUsd - totals.tier2NetUsd;
  const weightedSum =
    baseNetUsd * BASE_SHARE_PCT +
    totals.tier1NetUsd * TIER_1_SHARE_PCT +
    totals.tier2NetUsd * TIER_2_SHARE_PCT;
  return Math.trunc(weightedSum / 100);
}

/** Returned units as a percentage of sold units; null when none were sold. */
export function calculateRefundRate(totals: SalesTotals): number | null {
  return totals.unitsSold > 0
    ? (totals.unitsReturned * 100) / totals.unitsSold
    : null;
}

/** Unit-weighted mean percentage; null when no unit was discounted. */
export function calculateMeanDiscount(totals: SalesTotals): number | null {
  return totals.unitsDiscounted > 0
    ? totals.discountPctSum / totals.unitsDiscounted
    : null;
}
