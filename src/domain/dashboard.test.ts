import {
  buildDailyTotals,
  buildGame,
  repeatDays,
  REPORT_DATES,
} from '../../test/buildRecords';
import {
  calculateGameTrend,
  chooseLeadMetric,
  filterGamesByName,
  hasRevenue,
  orderGames,
  summarizeLastWeek,
} from './dashboard';
import { METRICS } from './metrics';

/** The two weeks of complete days that a trend compares. */
function buildTwoWeeks<Value>(priorValue: Value, currentValue: Value) {
  return {
    ...repeatDays('2026-12-26', 7, priorValue),
    ...repeatDays('2027-01-02', 7, currentValue),
  };
}

it.each([
  ['wishlist_adds', '2027-01-03', '2027-01-09'],
  ['net_usd', '2027-01-02', '2027-01-08'],
] as const)(
  'summarizes the last week of %s in its own time zone',
  (metricId, startDate, endDate) => {
    const today = { wishlist: '2027-01-09', sales: '2027-01-08' };

    expect(summarizeLastWeek(METRICS[metricId], [], today).range).toEqual({
      startDate,
      endDate,
    });
  },
);

it.each([
  [{ grossUsd: 10_0000, returnsUsd: 10_0000 }, true],
  [{ netUsd: -10_0000 }, true],
  [{ keyActivations: 50 }, false],
])('with a day of %j, hasRevenue is %p', (totals, expected) => {
  expect(
    hasRevenue(buildDailyTotals({ sales: { '2026-11-01': totals } })),
  ).toBe(expected);
});

it.each([
  [
    'net_usd',
    'positive net sales',
    { sales: { '2027-01-08': { netUsd: 5_0000 } } },
  ],
  [
    'net_usd',
    'negative net sales',
    { sales: { '2027-01-08': { netUsd: -5_0000 } } },
  ],
  [
    'net_usd',
    'earlier sales and an unloaded week',
    {
      sales: { '2026-12-01': { netUsd: 5_0000 } },
      checkedAt: '2026-12-02T12:00:00Z',
    },
  ],
  [
    'wishlist_adds',
    'earlier sales and a week of $0',
    { sales: { '2026-12-01': { netUsd: 5_0000 } } },
  ],
  ['wishlist_adds', 'no sales report', {}],
])('leads with %s given %s', (expected, _condition, options) => {
  const games = [buildDailyTotals(options)];
  const salesWeek = summarizeLastWeek(METRICS.net_usd, games, REPORT_DATES);

  expect(chooseLeadMetric(games, salesWeek)).toBe(expected);
});

it('uses wishlist adds for the trend of a game without sales', () => {
  const game = buildDailyTotals({
    wishlist: buildTwoWeeks({ adds: 10 }, { adds: 12 }),
    sales: {},
  });

  expect(calculateGameTrend(game, REPORT_DATES)).toEqual({
    metricId: 'wishlist_adds',
    percent: 20,
  });
});

describe('orderGames', () => {
  const games = [10, 20, 30, 40, 50].map(appId => buildGame({ appId }));
  // Games 10 and 50 have no reports.
  const totals = new Map([
    [10, buildDailyTotals()],
    [
      20,
      buildDailyTotals({
        wishlist: buildTwoWeeks({ adds: 9 }, { adds: 9 }),
        sales: buildTwoWeeks({ netUsd: 1_0000 }, { netUsd: -1_0000 }),
      }),
    ],
    [
      30,
      buildDailyTotals({
        wishlist: buildTwoWeeks({ adds: 1 }, { adds: 5 }),
        sales: {},
      }),
    ],
    [
      40,
      buildDailyTotals({
        wishlist: buildTwoWeeks({ adds: 0 }, { adds: 0 }),
        sales: buildTwoWeeks({ netUsd: 8_0000 }, { netUsd: 9_0000 }),
      }),
    ],
  ]);

  it.each([
    ['netSales', [40, 30, 20, 10, 50]],
    ['wishlistAdds', [20, 30, 40, 10, 50]],
    ['trend', [30, 40, 20, 10, 50]],
  ] as const)('orders by %s, with missing figures last', (order, expected) => {
    const orderedGames = orderGames(games, totals, order, REPORT_DATES);

    expect(orderedGames.map(game => game.appId)).toEqual(expected);
  });

  it('keeps the custom order', () => {
    expect(orderGames(games, totals, 'custom', REPORT_DATES)).toBe(games);
  });
});

describe('filterGamesByName', () => {
  const names = ['Café Déjà Vu', 'Miner’s Luck (Demo)', '星降る図書館'];

  it.each([
    [' CAFE ', ['Café Déjà Vu']],
    ['deja  vu', ['Café Déjà Vu']],
    ["miner's", ['Miner’s Luck (Demo)']],
    ['(demo', ['Miner’s Luck (Demo)']],
    ['図書', ['星降る図書館']],
    ['.*', []],
    [' ', names],
  ])('filters by %j', (query, expected) => {
    const games = names.map(name => buildGame({ name }));

    expect(filterGamesByName(games, query).map(game => game.name)).toEqual(
      expected,
    );
  });
});
