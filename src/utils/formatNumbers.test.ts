import {
  addPlusSign,
  formatAxisTick,
  formatCount,
  formatMetric,
  formatPercent,
  formatQuantity,
  formatStorePrice,
  formatUsd,
} from './formatNumbers';

it.each([
  [1_234_567, '1,234,567'],
  [-2.5, '−3'],
  [-0.2, '0'],
])('formats the count %p as %s', (count, expected) => {
  expect(formatCount(count)).toBe(expected);
});

it.each([
  [150, '150.0%'],
  [-12.25, '−12.3%'],
  [-0.04, '0.0%'],
])('formats the percentage %p as %s', (percent, expected) => {
  expect(formatPercent(percent)).toBe(expected);
});

it.each([
  [0, '$0.00'],
  [-49, '$0.00'],
  [1_0050, '$1.01'],
  [-19_9900, '−$19.99'],
  [1_234_567_8900, '$1,234,567.89'],
])('formats the amount %p as %s', (amount, expected) => {
  expect(formatUsd(amount)).toBe(expected);
});

it.each([
  [null, 'usd', '—'],
  [0, 'usd', '$0'],
  [82_0000, 'usd', '$82'],
  [57_4000, 'usd', '$57.40'],
  [999_9950, 'usd', '$1,000'],
  [-1234_5000, 'usd', '−$1,235'],
  [1034, 'count', '1,034'],
] as const)(
  'formats the headline figure %p in %s as %s',
  (value, unit, expected) => {
    expect(formatMetric(value, unit)).toBe(expected);
  },
);

it.each([
  ['50', '+50'],
  ['$0.01', '+$0.01'],
  ['−5', '−5'],
  ['0.0%', '0.0%'],
  ['—', '—'],
])('signs the change %s as %s', (formattedValue, expected) => {
  expect(addPlusSign(formattedValue)).toBe(expected);
});

it.each([
  [0, 'usd', '$0'],
  [5000, 'usd', '$0.50'],
  [2_5000, 'usd', '$2.50'],
  [10_000_0000, 'usd', '$10k'],
  [-1500_0000, 'usd', '−$1.5k'],
  [500, 'count', '500'],
  [1_250_000, 'count', '1.25M'],
] as const)('formats the axis tick %p in %s as %s', (value, unit, expected) => {
  expect(formatAxisTick(value, unit)).toBe(expected);
});

it.each([
  ['USD', '$19.99'],
  ['EUR', '19.99 EUR'],
])('formats a store price in %s as %s', (currency, expected) => {
  expect(formatStorePrice(1999, currency)).toBe(expected);
});

it.each([
  [0, '0 rows'],
  [1, '1 row'],
  [1.2, '1 row'],
  [-1, '−1 row'],
  [1200, '1,200 rows'],
])('formats the quantity %p as %s', (count, expected) => {
  expect(formatQuantity(count, 'row')).toBe(expected);
});
