import { createCheckRun } from '../services/check/runRecords';
import { describeCheckFailure, describeStoredCounts } from './describeCheckRun';

it.each([
  [0, 0, 0, 'Nothing was loaded.'],
  [1, 0, 0, 'Loaded 1 sales day.'],
  [0, 2, 1, 'Loaded 2 wishlist days and store data for 1 game.'],
  [
    90,
    4500,
    50,
    'Loaded 90 sales days, 4,500 wishlist days and store data for 50 games.',
  ],
])(
  'describes sales=%p, wishlist=%p and store=%p',
  (sales, wishlist, store, expected) => {
    const run = {
      ...createCheckRun('manual', 0),
      storedCounts: { sales, wishlist, store },
    };

    expect(describeStoredCounts(run)).toBe(expected);
  },
);

it('says what failed and why', () => {
  expect(
    describeCheckFailure({ subject: 'sales', code: 'rateLimited', count: 3 }),
  ).toMatch(/^3 sales days didn’t load\. Valve is busy\./);
});

it('does not count days for a game outside the account', () => {
  expect(
    describeCheckFailure({
      subject: 'wishlist',
      code: 'notInAccount',
      count: 3,
    }),
  ).toMatch(/^A game is not in this partner account\./);
});
