import {
  buildDailyTotals,
  buildGoal,
  repeatDays,
  REPORT_DATES,
} from '../../test/buildRecords';
import { addPrunedDaysToGoal, calculateGoalProgress } from './goalProgress';

/** One game with 10 adds on each of `dayCount` days. */
function buildGames(startDate: string, dayCount: number) {
  const wishlist = repeatDays(startDate, dayCount, { adds: 10 });
  return new Map([[10, buildDailyTotals({ wishlist })]]);
}

describe('a goal created on January 7', () => {
  it('counts from the whole day of its creation through today', () => {
    expect(
      calculateGoalProgress(
        buildGoal(),
        buildGames('2027-01-01', 9),
        REPORT_DATES,
      ),
    ).toEqual({
      value: 30,
      reachedDate: null,
      hasUnfetchableDays: false,
      notLoadedDayCount: 0,
    });
  });

  it('counts sales from the Pacific day of its creation', () => {
    const goal = buildGoal({
      metric: 'units',
      createdAt: Date.parse('2027-01-07T07:30:00Z'),
    });
    const game = buildDailyTotals({
      sales: {
        '2027-01-05': { unitsSold: 1 },
        '2027-01-06': { unitsSold: 20 },
      },
    });

    expect(
      calculateGoalProgress(goal, new Map([[10, game]]), REPORT_DATES).value,
    ).toBe(20);
  });

  it('does not count the days after the deadline', () => {
    const goal = buildGoal({ deadline: '2027-01-08' });

    expect(
      calculateGoalProgress(goal, buildGames('2027-01-07', 3), REPORT_DATES)
        .value,
    ).toBe(20);
  });

  it.each([
    [null, 12],
    [20, 7],
    [30, 0],
  ])('with appId=%p counts %p adds', (appId, expected) => {
    const games = new Map([
      [10, buildDailyTotals({ wishlist: { '2027-01-08': { adds: 5 } } })],
      [20, buildDailyTotals({ wishlist: { '2027-01-08': { adds: 7 } } })],
    ]);

    expect(
      calculateGoalProgress(buildGoal({ appId }), games, REPORT_DATES).value,
    ).toBe(expected);
  });

  it('can have negative progress', () => {
    const goal = buildGoal({ metric: 'net_usd' });
    const game = buildDailyTotals({
      sales: { '2027-01-08': { netUsd: -19_9900 } },
    });

    expect(
      calculateGoalProgress(goal, new Map([[10, game]]), REPORT_DATES).value,
    ).toBe(-19_9900);
  });

  it('counts the days that are not loaded', () => {
    expect(
      calculateGoalProgress(
        buildGoal(),
        buildGames('2027-01-09', 1),
        REPORT_DATES,
      ).notLoadedDayCount,
    ).toBe(2);
  });

  it('records the day on which it reached the target', () => {
    const goal = buildGoal({ target: 20 });

    expect(
      calculateGoalProgress(goal, buildGames('2027-01-07', 3), REPORT_DATES)
        .reachedDate,
    ).toBe('2027-01-08');
  });

  it('has no reachedDate after falling below the target again', () => {
    const goal = buildGoal({ metric: 'wishlist_net', target: 20 });
    const game = buildDailyTotals({
      wishlist: { '2027-01-07': { adds: 20 }, '2027-01-08': { removes: 1 } },
    });

    expect(
      calculateGoalProgress(goal, new Map([[10, game]]), REPORT_DATES)
        .reachedDate,
    ).toBeNull();
  });

  it('is unchanged by pruning', () => {
    const goal = buildGoal();

    expect(
      addPrunedDaysToGoal(goal, buildGames('2026-09-11', 121), REPORT_DATES),
    ).toBe(goal);
  });
});

describe('a goal created 120 days ago', () => {
  const goal = buildGoal({
    target: 5000,
    createdAt: Date.parse('2026-09-11T12:00:00Z'),
  });
  const unprunedGames = buildGames('2026-09-11', 121);
  const prunedGames = buildGames('2026-10-12', 90);

  it('counts the days outside retention before they are pruned', () => {
    expect(calculateGoalProgress(goal, unprunedGames, REPORT_DATES).value).toBe(
      1210,
    );
  });

  it('keeps its progress through pruning', () => {
    const prunedGoal = addPrunedDaysToGoal(goal, unprunedGames, REPORT_DATES);

    expect(
      calculateGoalProgress(prunedGoal, prunedGames, REPORT_DATES),
    ).toMatchObject({ value: 1210, hasUnfetchableDays: false });
  });

  it('does not count a day twice when pruned twice', () => {
    const prunedOnce = addPrunedDaysToGoal(goal, unprunedGames, REPORT_DATES);

    const prunedTwice = addPrunedDaysToGoal(
      prunedOnce,
      unprunedGames,
      REPORT_DATES,
    );

    expect(
      calculateGoalProgress(prunedTwice, unprunedGames, REPORT_DATES).value,
    ).toBe(1210);
  });

  it('does not count pruned days after the deadline', () => {
    const prunedGoal = addPrunedDaysToGoal(
      { ...goal, deadline: '2026-09-15' },
      unprunedGames,
      REPORT_DATES,
    );

    expect(
      calculateGoalProgress(prunedGoal, prunedGames, REPORT_DATES).value,
    ).toBe(50);
  });

  it('has no reachedDate when it was reached outside retention', () => {
    expect(
      calculateGoalProgress(
        { ...goal, target: 50 },
        unprunedGames,
        REPORT_DATES,
      ).reachedDate,
    ).toBeNull();
  });

  it('reports days that left retention before they were loaded', () => {
    expect(
      calculateGoalProgress(goal, prunedGames, REPORT_DATES),
    ).toMatchObject({
      value: 900,
      hasUnfetchableDays: true,
      notLoadedDayCount: 0,
    });
  });
});
