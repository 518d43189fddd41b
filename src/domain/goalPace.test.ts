import {
  buildDailyTotals,
  buildGoal,
  repeatDays,
  REPORT_DATES,
} from '../../test/buildRecords';
import { calculateGoalPace } from './goalPace';
import type { Goal, WishlistTotals } from './types';

const TEN_ADDS_A_DAY = repeatDays('2027-01-02', 7, { adds: 10 });

function calculatePace(
  fields: Partial<Goal>,
  progressValue: number,
  wishlist: Record<string, Partial<WishlistTotals>> = TEN_ADDS_A_DAY,
) {
  const games = new Map([[10, buildDailyTotals({ wishlist })]]);
  return calculateGoalPace(
    buildGoal({ target: 100, ...fields }),
    progressValue,
    games,
    REPORT_DATES,
  );
}

it('projects a date for a goal without a deadline', () => {
  expect(calculatePace({}, 55)).toEqual({
    status: 'open',
    dailyRate: 10,
    requiredDailyRate: null,
    projectedDate: '2027-01-14',
  });
});

it('leaves the day in progress out of the daily rate', () => {
  const wishlist = { ...TEN_ADDS_A_DAY, '2027-01-09': { adds: 1 } };

  expect(calculatePace({}, 50, wishlist).dailyRate).toBe(10);
});

it('projects exactly one week when one weekly total remains', () => {
  // In floating point, 17 / (17 / 7) is greater than 7.
  const wishlist = {
    ...repeatDays('2027-01-02', 7, { adds: 2 }),
    '2027-01-08': { adds: 5 },
  };

  expect(calculatePace({}, 83, wishlist).projectedDate).toBe('2027-01-16');
});

it('is on track when the daily rate equals the required rate', () => {
  expect(calculatePace({ deadline: '2027-01-14' }, 50)).toEqual({
    status: 'onTrack',
    dailyRate: 10,
    requiredDailyRate: 10,
    projectedDate: '2027-01-14',
  });
});

it('is behind when the deadline needs a higher rate', () => {
  expect(calculatePace({ deadline: '2027-01-13' }, 50)).toEqual({
    status: 'behind',
    dailyRate: 10,
    requiredDailyRate: 12.5,
    projectedDate: '2027-01-14',
  });
});

it('can still be on track on the day of the deadline', () => {
  expect(calculatePace({ deadline: '2027-01-09' }, 95)).toMatchObject({
    status: 'onTrack',
    requiredDailyRate: 5,
    projectedDate: '2027-01-09',
  });
});

it.each([
  ['overdue', 99],
  ['reached', 100],
])('is %s after the deadline with progress %p', (expected, progressValue) => {
  expect(calculatePace({ deadline: '2027-01-08' }, progressValue).status).toBe(
    expected,
  );
});

it.each([
  [0, 0],
  [-2, 2],
])(
  'is behind without a projected date at a daily rate of %p',
  (dailyRate, removes) => {
    const wishlist = repeatDays('2027-01-02', 7, { removes });

    const pace = calculatePace(
      { metric: 'wishlist_net', deadline: '2027-02-01' },
      50,
      wishlist,
    );

    expect(pace).toMatchObject({
      status: 'behind',
      dailyRate,
      projectedDate: null,
    });
  },
);

it('projects no date more than ten years ahead', () => {
  expect(calculatePace({ target: 1_000_000 }, 0).projectedDate).toBeNull();
});

it.each([
  ['no day is', {}],
  ['only six days are', repeatDays('2027-01-03', 6, { adds: 10 })],
])('has only a required rate when %s loaded', (_condition, wishlist) => {
  expect(calculatePace({ deadline: '2027-01-14' }, 50, wishlist)).toEqual({
    status: 'open',
    dailyRate: null,
    requiredDailyRate: 10,
    projectedDate: null,
  });
});
