import mapValues from 'lodash/mapValues';
import formatOneValues from '../../../test/fixtures/storageFormat1.json';
import { API_KEY, TestPhone } from '../../../test/TestPhone';
import { APP_ID } from '../../../test/valve/ScriptedAccount';
import type { Grouping } from '../../domain/breakdown';
import { getDayTotals } from '../../domain/dayTable';
import { connectApiKey } from '../../store/thunks/apiKey';
import { loadBreakdown } from '../../store/thunks/reports';

const DATE = '2027-01-07';
const GROUPINGS = {
  sales: { report: 'sales', dimension: 'country', metricId: 'net_usd' },
  wishlist: {
    report: 'wishlist',
    dimension: 'country',
    metricId: 'wishlist_adds',
  },
} satisfies Record<string, Grouping>;

/** The snapshot pins format 1: a format change needs a migration, not an edit. */
async function openSnapshot(
  overrides: Record<string, string> = {},
): Promise<TestPhone> {
  const phone = new TestPhone();
  await phone.storage.setMany({
    ...mapValues(formatOneValues, value => JSON.stringify(value)),
    ...overrides,
  });
  phone.services.keychain.apiKey = API_KEY;
  phone.account.setApp(APP_ID, { firstWishlistDate: DATE });
  phone.account.setSales(DATE, [{ grossUsd: 82 }]);
  phone.account.setWishlist(DATE, [{ countryCode: 'DE', adds: 50 }]);
  await phone.restartApp();
  return phone;
}

async function listCountries(phone: TestPhone, grouping: Grouping) {
  const range = { startDate: DATE, endDate: DATE };
  const rows = await phone.dispatch(
    loadBreakdown({ game: phone.data.games[0]!, range, grouping }),
  );
  return rows.map(({ label, value }) => [label, value]);
}

describe('a format 1 snapshot', () => {
  it('has readable records', async () => {
    const phone = await openSnapshot();

    expect(phone.data).toMatchObject({
      settings: { keyPresent: true },
      entitlement: { plan: 'yearly' },
      games: [{ appId: 440, name: 'First Game' }],
      events: [{ title: 'Next Fest' }],
      goals: [{ target: 1000 }],
      checkRuns: [{ status: 'ok' }],
      storeSnapshots: { 440: { currentPlayers: { value: 480 } } },
    });
  });

  it('has readable daily totals', async () => {
    const phone = await openSnapshot();

    const { sales, wishlist } = phone.data.dailyTotals[APP_ID]!;
    expect(getDayTotals(wishlist.days, DATE)).toEqual({
      adds: 50,
      removes: 5,
      purchases: 10,
      gifts: 1,
    });
    expect(getDayTotals(sales.days, DATE)).toEqual({
      grossUsd: 1_000_000,
      returnsUsd: 100_000,
      taxUsd: 80_000,
      netUsd: 820_000,
      unitsSold: 7,
      unitsReturned: 2,
      unitsDiscounted: 7,
      discountPctSum: 175,
      keyActivations: 3,
      tier1NetUsd: 820_000,
      tier2NetUsd: 0,
    });
  });

  it('has readable rows', async () => {
    const phone = await openSnapshot();

    expect(await listCountries(phone, GROUPINGS.sales)).toEqual([
      ['United States', 820_000],
    ]);
    expect(await listCountries(phone, GROUPINGS.wishlist)).toEqual([
      ['Germany', 50],
    ]);
  });
});

it.each([
  ['formatVersion', '2', 'newerFormat'],
  ['formatVersion', '{', 'userDataUnreadable'],
  ['games', '{', 'userDataUnreadable'],
  ['events', '', 'userDataUnreadable'],
  ['goals', '[{}]', 'userDataUnreadable'],
])(
  'with %s=%j, fails with %s and writes nothing',
  async (storageKey, text, expectedCode) => {
    const phone = await openSnapshot();
    phone.storage.values.set(storageKey, text);
    const expectedEntries = phone.storage.getEntries();

    await phone.restartApp();
    await phone.setPro(true);
    await phone.runCheck();

    expect(phone.store.getState().startup.errorCode).toBe(expectedCode);
    expect(phone.storage.getEntries()).toEqual(expectedEntries);
  },
);

describe.each(['{"truncated', '[[7]]'])('the unreadable value %s', text => {
  it.each([
    'entitlement',
    'checkRuns',
    'dimensionLabels',
    'dailyTotals/440',
    'storeSnapshot/440',
  ])('under %s is fetched again', async storageKey => {
    const phone = await openSnapshot({ [storageKey]: text });

    await phone.setPro(true);
    await phone.runCheck();
    await phone.restartApp();

    expect(phone.data.checkRuns[0]?.status).toBe('ok');
    expect(phone.data.storeSnapshots[APP_ID]?.listing?.value?.name).toBe(
      'First Game',
    );
    expect(await listCountries(phone, GROUPINGS.sales)).toEqual([
      ['United States', 820_000],
    ]);
    expect(await listCountries(phone, GROUPINGS.wishlist)).toEqual([
      ['Germany', 50],
    ]);
  });

  it.each([
    ['sales', ['United States', 820_000]],
    ['wishlist', ['Germany', 50]],
  ] as const)(
    'under a %s date is reported, then fetched again',
    async (report, expectedRow) => {
      const phone = await openSnapshot({ [`${report}/440/${DATE}`]: text });
      await expect(
        listCountries(phone, GROUPINGS[report]),
      ).rejects.toHaveProperty('code', 'reportUnreadable');

      await phone.runCheck();

      expect(await listCountries(phone, GROUPINGS[report])).toEqual([
        expectedRow,
      ]);
    },
  );

  it('under settings loses no report when the key is connected again', async () => {
    const phone = await openSnapshot({ settings: text });

    await phone.dispatch(connectApiKey(API_KEY));
    await phone.waitUntilCheckFinishes();

    expect(phone.valve.listRequests('GetDetailedSales')).toEqual([]);
    expect(phone.getFigure('net_usd', DATE)).toBe(82);
  });
});
