import { convertUsdToMoney, roundToCents, roundToDollars } from './money';

it.each([
  [19.99, 19_9900],
  [-19.99, -19_9900],
  [0.0001, 1],
  [1.005, 1_0050],
  [99_999_999_999.9999, 99_999_999_999_9999],
  [-0, 0],
])('converts %p USD to %p ten-thousandths', (usd, expected) => {
  expect(convertUsdToMoney(usd)).toBe(expected);
});

it.each([
  [1_0049, 100],
  [1_0050, 101],
  [-1_0049, -100],
  [-1_0050, -101],
])('rounds %p to %p cents, half away from zero', (amount, expected) => {
  expect(roundToCents(amount)).toBe(expected);
});

it('rounds a small negative amount to positive zero', () => {
  expect(roundToCents(-49)).toBe(0);
});

it('rounds to dollars without first rounding to cents', () => {
  expect(roundToDollars(1_4950)).toBe(1);
});
