import type { Money, SalesRow, SalesTotals } from './types';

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

/** Revenue counts every category; units count store packages only. */
export function countUnitsSold(row: SalesRow): number {
  return row.category === 'package' ? row.unitsGross : 0;
}

export function countUnitsReturned(row: SalesRow): number {
  return row.category === 'package' ? row.unitsReturned : 0;
}

export function countUnitsDiscounted(row: SalesRow): number {
  return (row.discountPct ?? 0) > 0 ? countUnitsSold(row) : 0;
}

export function countKeyActivations(row: SalesRow): number {
  return row.category === 'activation' ? row.unitsGross : 0;
}

export function calculateRowTotals(row: SalesRow): SalesTotals {
  const unitsDiscounted = countUnitsDiscounted(row);
  return {
    grossUsd: row.grossUsd,
    returnsUsd: row.returnsUsd,
    taxUsd: row.taxUsd,
    netUsd: row.netUsd,
    unitsSold: countUnitsSold(row),
    unitsReturned: countUnitsReturned(row),
    unitsDiscounted,
    discountPctSum: unitsDiscounted * (row.discountPct ?? 0),
    keyActivations: countKeyActivations(row),
    tier1NetUsd: row.shareTier === 1 ? row.netUsd : 0,
    tier2NetUsd: row.shareTier === 2 ? row.netUsd : 0,
  };
}

export function sumSalesTotals(list: SalesTotals[]): SalesTotals {
  const sum = { ...ZERO_SALES_TOTALS };
  for (const totals of list) {
    sum.grossUsd += totals.grossUsd;
    sum.returnsUsd += totals.returnsUsd;
    sum.taxUsd += totals.taxUsd;
    sum.netUsd += totals.netUsd;
    sum.unitsSold += totals.unitsSold;
    sum.unitsReturned += totals.unitsReturned;
    sum.unitsDiscounted += totals.unitsDiscounted;
    sum.discountPctSum += totals.discountPctSum;
    sum.keyActivations += totals.keyActivations;
    sum.tier1NetUsd += totals.tier1NetUsd;
    sum.tier2NetUsd += totals.tier2NetUsd;
  }
  return sum;
}

export function sumSalesRows(rows: SalesRow[]): SalesTotals {
  return sumSalesTotals(rows.map(calculateRowTotals));
}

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
