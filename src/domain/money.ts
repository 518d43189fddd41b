import type { Money } from './types';

export const MONEY_PER_USD = 10_000;
export const MONEY_PER_CENT = 100;

/** `Math.round` rounds −2.5 to −2; this rounds it to −3 and never returns −0. */
export function roundHalfAwayFromZero(value: number): number {
  return Math.sign(value) * Math.round(Math.abs(value)) + 0;
}

/** Exact for amounts with up to four decimals below $100 billion. */
export function convertUsdToMoney(usd: number): Money {
  return roundHalfAwayFromZero(usd * MONEY_PER_USD);
}

export function roundToCents(amount: Money): number {
  return roundHalfAwayFromZero(amount / MONEY_PER_CENT);
}

export function roundToDollars(amount: Money): number {
  return roundHalfAwayFromZero(amount / MONEY_PER_USD);
}
