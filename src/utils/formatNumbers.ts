import type { MetricUnit } from '../domain/metrics';
import {
  MONEY_PER_USD,
  roundHalfAwayFromZero,
  roundToCents,
  roundToDollars,
} from '../domain/money';
import type { Money } from '../domain/types';

/** Shown in place of a figure that the data cannot support. */
export const NO_VALUE = '—';

const MINUS = '\u2212';

function createDecimalFormat(
  minimumFractionDigits: number,
  maximumFractionDigits = minimumFractionDigits,
): Intl.NumberFormat {
  return new Intl.NumberFormat('en-US', {
    minimumFractionDigits,
    maximumFractionDigits,
  });
}

const integerFormat = createDecimalFormat(0);
const tenthsFormat = createDecimalFormat(1);
const hundredthsFormat = createDecimalFormat(2);
const shortFormat = createDecimalFormat(0, 2);

/** `value` must be rounded already, so that −0.2 does not print as −0. */
function formatWithSign(
  value: number,
  format: Intl.NumberFormat,
  symbol = '',
): string {
  return `${value < 0 ? MINUS : ''}${symbol}${format.format(Math.abs(value))}`;
}

export function formatCount(count: number): string {
  return formatWithSign(roundHalfAwayFromZero(count), integerFormat);
}

export function formatTenths(value: number): string {
  return formatWithSign(roundHalfAwayFromZero(value * 10) / 10, tenthsFormat);
}

export function formatPercent(percent: number): string {
  return `${formatTenths(percent)}%`;
}

export function formatUsd(amount: Money): string {
  return formatWithSign(roundToCents(amount) / 100, hundredthsFormat, '$');
}

/** Whole dollars, except below $1,000, where cents are a visible share. */
function formatHeadlineUsd(amount: Money): string {
  const cents = roundToCents(amount);
  const showsCents = cents % 100 !== 0 && Math.abs(cents) < 100_000;
  return showsCents
    ? formatUsd(amount)
    : formatWithSign(roundToDollars(amount), integerFormat, '$');
}

export function formatMetric(value: number | null, unit: MetricUnit): string {
  if (value === null) {
    return NO_VALUE;
  }
  return unit === 'usd' ? formatHeadlineUsd(value) : formatCount(value);
}

/** For tables, where money keeps its cents. */
export function formatExactMetric(value: number, unit: MetricUnit): string {
  return unit === 'usd' ? formatUsd(value) : formatCount(value);
}

/** Prefixes a formatted figure with + unless it is negative, zero or missing. */
export function addPlusSign(formattedValue: string): string {
  const isPositive =
    !formattedValue.startsWith(MINUS) && /[1-9]/.test(formattedValue);
  return isPositive ? `+${formattedValue}` : formattedValue;
}

const MAGNITUDES = [
  { divisor: 1e9, suffix: 'B' },
  { divisor: 1e6, suffix: 'M' },
  { divisor: 1e3, suffix: 'k' },
];

/** Such as `$10k`. Hermes has no compact notation on iOS. */
export function formatAxisTick(value: number, unit: MetricUnit): string {
  const amount = unit === 'usd' ? value / MONEY_PER_USD : value;
  const magnitude = MAGNITUDES.find(
    ({ divisor }) => Math.abs(amount) >= divisor,
  );
  const scaledAmount = amount / (magnitude?.divisor ?? 1);
  const showsCents = unit === 'usd' && !magnitude && !Number.isInteger(amount);
  const format = showsCents ? hundredthsFormat : shortFormat;
  return (
    formatWithSign(scaledAmount, format, unit === 'usd' ? '$' : '') +
    (magnitude?.suffix ?? '')
  );
}

export function formatStorePrice(priceCents: number, currency: string): string {
  const amount = hundredthsFormat.format(priceCents / 100);
  return currency === 'USD' ? `$${amount}` : `${amount} ${currency}`;
}

/** Such as `1 game` or `1,200 rows`. */
export function formatQuantity(
  count: number,
  singular: string,
  plural = `${singular}s`,
): string {
  const isSingular = Math.round(Math.abs(count)) === 1;
  return `${formatCount(count)} ${isSingular ? singular : plural}`;
}
