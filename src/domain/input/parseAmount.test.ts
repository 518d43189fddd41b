import { parseAmount, parsePositiveAmount } from './parseAmount';

it.each([
  ['0', 0],
  [' 10000\n', 10_000],
  ['10,000', 10_000],
  ['10 000', 10_000],
  ['10\u202F000', 10_000],
  ['10’000', 10_000],
  ['10000.', 10_000],
  ['10000.00', 10_000],
  ['１０，０００', 10_000],
  ['١٠٠٠٠', 10_000],
  ['۱۰۰۰۰', 10_000],
  ['1,00,000', 100_000],
  ['1.000.000', 1_000_000],
])('reads the count %j as %p', (text, value) => {
  expect(parseAmount(text, 'count')).toEqual({ value });
});

it.each([
  ['$2,500.50', 2500_5000],
  ['2500,5', 2500_5000],
  ['2.500,50', 2500_5000],
  ['2 500,50 $', 2500_5000],
  ["2'500.50", 2500_5000],
  ['٢٥٠٠٫٥', 2500_5000],
  ['US$ 19.99', 19_9900],
  ['$19.99 USD', 19_9900],
  ['$.50', 5000],
])('reads the amount %j as %p', (text, value) => {
  expect(parseAmount(text, 'usd')).toEqual({ value });
});

it.each([
  [' ', 'empty'],
  ['$', 'empty'],
  ['1.250', 'ambiguous'],
  ['0,500', 'ambiguous'],
  ['-5', 'notPositive'],
  ['−$5', 'notPositive'],
  ['10000000001', 'tooLarge'],
  ['.', 'notNumber'],
  ['10k', 'notNumber'],
  ['1e3', 'notNumber'],
  ['€50', 'notNumber'],
  ['1,2,3', 'notNumber'],
  ['10,0000', 'notNumber'],
  ['2500.505', 'notNumber'],
])('rejects %j as %s', (text, problem) => {
  expect(parseAmount(text, 'usd')).toEqual({ problem });
});

it('rejects a fractional count', () => {
  expect(parseAmount('10,5', 'count')).toEqual({ problem: 'fractional' });
});

it.each([
  ['0.00', { problem: 'notPositive' }],
  ['0.01', { value: 100 }],
])('parses %j as a positive amount to %j', (text, expected) => {
  expect(parsePositiveAmount(text, 'usd')).toEqual(expected);
});
