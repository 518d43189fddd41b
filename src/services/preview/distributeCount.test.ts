import sum from 'lodash/sum';
import { distributeCount } from './distributeCount';

const ITEMS = [{ weight: 7 }, { weight: 2 }, { weight: 1 }];

it('follows the weights', () => {
  expect(distributeCount(100, ITEMS, 3)).toEqual([70, 20, 10]);
});

it.each([0, 1, 13])('sums to total=%d', total => {
  expect(sum(distributeCount(total, ITEMS, 3))).toBe(total);
});
