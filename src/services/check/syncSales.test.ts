import times from 'lodash/times';
import { createConnectedPhone } from '../../../test/TestPhone';
import type { SalesLineOptions } from '../../../test/valve/buildSalesLine';
import { FAULT_RESPONSES } from '../../../test/valve/faults';
import { APP_ID, OTHER_APP_ID } from '../../../test/valve/ScriptedAccount';
import { getDayTotals } from '../../domain/dayTable';
import {
  calculateMeanDiscount,
  calculateRefundRate,
  estimatePayout,
} from '../../domain/salesTotals';
import { getDailyTotals } from '../../domain/storedData';

const DATE = '2027-01-05';

describe('a sales date', () => {
  it('sums pages of 2, 1 and 0 rows', async () => {
    const phone = await createConnectedPhone();
    phone.valve.salesPageSize = 2;
    phone.account.setSales(
      DATE,
      times(3, () => ({ grossUsd: 10 })),
    );

    await phone.runCheck();

    expect(phone.getFigure('net_usd', DATE)).toBe(30);
  });

  it('counts once when three checks report it as changed', async () => {
    const phone = await createConnectedPhone();

    for (let checkIndex = 0; checkIndex < 3; checkIndex++) {
      phone.account.setSales(DATE, [{ grossUsd: 10 }]);
      await phone.runCheck();
    }

    expect(phone.getFigure('net_usd', DATE)).toBe(10);
  });

  it('becomes zero when a restatement deletes all of its rows', async () => {
    const phone = await createConnectedPhone();
    phone.account.setSales(DATE, [{ grossUsd: 10 }]);
    await phone.runCheck();
    phone.account.setSales(DATE, []);

    await phone.runCheck();

    expect(phone.getFigure('net_usd', DATE)).toBe(0);
    expect(phone.listReportKeys()).not.toContain('sales/440/2027-01-05');
  });

  it('keeps its totals when a later page fails', async () => {
    const phone = await createConnectedPhone();
    phone.account.setSales(DATE, [{ grossUsd: 10 }]);
    await phone.runCheck();
    phone.account.setSales(DATE, [{ grossUsd: 99 }]);
    phone.valve.setFault(FAULT_RESPONSES.serverError, {
      params: { highwatermark_id: '1' },
    });

    await phone.runCheck();

    expect(phone.getFigure('net_usd', DATE)).toBe(10);
  });

  it.each([
    ['2027-01-07T07:59:00Z', 'unpublished'],
    ['2027-01-07T08:00:00Z', 0],
  ])('without rows, checked at %s, is %s', async (time, expectedFigure) => {
    const phone = await createConnectedPhone({ time });

    await phone.runCheck();

    expect(phone.getFigure('net_usd', DATE)).toBe(expectedFigure);
  });

  it.each([
    { error: 'salesPageLimit', rowCount: 200, pageSize: 1 },
    { error: 'storedValueLimit', rowCount: 30_000, pageSize: 1000 },
  ])(
    'keeps its totals and fails with $error at $rowCount rows',
    async ({ error, rowCount, pageSize }) => {
      const phone = await createConnectedPhone();
      phone.account.setSales(DATE, [{ grossUsd: 10 }]);
      await phone.runCheck();
      phone.account.setSales(
        DATE,
        times(rowCount, () => ({})),
      );
      phone.valve.salesPageSize = pageSize;

      const run = await phone.runCheck();

      expect(run).toMatchObject({ status: 'partial', error });
      expect(phone.getFigure('net_usd', DATE)).toBe(10);
    },
  );
});

describe('one of three dates that answers 500 on every attempt', () => {
  const dates = ['2027-01-04', '2027-01-05', '2027-01-06'];

  async function createPhone() {
    const phone = await createConnectedPhone();
    dates.forEach(date => phone.account.setSales(date, [{ grossUsd: 10 }]));
    phone.valve.setFault(FAULT_RESPONSES.serverError, {
      method: 'GetDetailedSales',
      params: { date: '2027-01-05' },
    });
    return phone;
  }

  it('is not loaded, and makes the run partial', async () => {
    const phone = await createPhone();

    const run = await phone.runCheck();

    expect(run).toMatchObject({
      status: 'partial',
      failures: [{ subject: 'sales', code: 'serverError', count: 1 }],
    });
    expect(dates.map(date => phone.getFigure('net_usd', date))).toEqual([
      10,
      'notLoaded',
      10,
    ]);
  });

  it('is the only date that the next check fetches, also after a restart', async () => {
    const phone = await createPhone();
    await phone.runCheck();
    phone.valve.clearFault();
    await phone.restartApp();

    const run = await phone.runCheck();

    expect(run).toMatchObject({ status: 'ok', storedCounts: { sales: 1 } });
    expect(phone.getFigure('net_usd', '2027-01-05')).toBe(10);
  });
});

it('backfills a new game although no date changed', async () => {
  const phone = await createConnectedPhone({ isPro: true });
  phone.account.setSales('2027-01-02', [{ appId: OTHER_APP_ID, grossUsd: 20 }]);
  await phone.runCheck();
  await phone.addGames([OTHER_APP_ID]);

  await phone.runCheck();

  expect(phone.getFigure('net_usd', '2027-01-02', OTHER_APP_ID)).toBe(20);
});

it('stores no $0 days for a key without sales access', async () => {
  const phone = await createConnectedPhone();
  phone.account.hasSalesAccess = false;

  const run = await phone.runCheck();

  expect(run?.status).toBe('ok');
  expect(phone.data.settings.hasSalesAccess).toBe(false);
  expect(phone.getFigure('net_usd', DATE)).toBe('notLoaded');
});

it('keeps stored sales when the key loses sales access', async () => {
  const phone = await createConnectedPhone();
  phone.account.setSales(DATE, [{ grossUsd: 10 }]);
  await phone.runCheck();
  phone.account.hasSalesAccess = false;

  const run = await phone.runCheck();

  expect(run).toMatchObject({ status: 'partial', error: 'noSalesAccess' });
  expect(phone.getFigure('net_usd', DATE)).toBe(10);
});

it('stores every game of a date that is encoded in several chunks', async () => {
  const appIds = [APP_ID, OTHER_APP_ID];
  const phone = await createConnectedPhone({ appIds });
  phone.account.setSales(
    DATE,
    appIds.flatMap(appId => Array(2500).fill({ appId, grossUsd: 1 })),
  );

  await phone.runCheck();

  expect(appIds.map(appId => phone.getFigure('net_usd', DATE, appId))).toEqual([
    2500, 2500,
  ]);
});

describe('stored totals', () => {
  async function fetchTotals(lines: Partial<SalesLineOptions>[]) {
    const phone = await createConnectedPhone();
    phone.account.setSales(DATE, lines);
    await phone.runCheck();
    return getDayTotals(getDailyTotals(phone.data, APP_ID).sales.days, DATE);
  }

  it('give a refund rate of 17.0% for 112 sold and −19 returned', async () => {
    const totals = await fetchTotals([{ units: 112, returnedUnits: 19 }]);

    expect(totals.unitsReturned).toBe(19);
    expect(calculateRefundRate(totals)?.toFixed(1)).toBe('17.0');
  });

  it('count key activations apart from units sold', async () => {
    const totals = await fetchTotals([
      { category: 'activation', units: 50 },
      { units: 2 },
    ]);

    expect(totals).toMatchObject({ unitsSold: 2, keyActivations: 50 });
  });

  it('count in-game purchases as revenue without units', async () => {
    const totals = await fetchTotals([
      { category: 'inGame', units: 3, grossUsd: 6 },
    ]);

    expect(totals).toMatchObject({ unitsSold: 0, netUsd: 60_000 });
  });

  it('weight the mean discount by units', async () => {
    const totals = await fetchTotals([
      { units: 3, discountPct: 50 },
      { units: 1, discountPct: 10 },
      { units: 9 },
    ]);

    expect(calculateMeanDiscount(totals)).toBe(40);
  });

  it.each([
    [0, 574_000],
    [2, 656_000],
  ])(
    'give the payout of $82 net in share tier %d',
    async (shareTier, expectedPayout) => {
      const totals = await fetchTotals([
        { grossUsd: 100, returnsUsd: 10, taxUsd: 8, shareTier },
      ]);

      expect(totals.netUsd).toBe(820_000);
      expect(estimatePayout(totals)).toBe(expectedPayout);
    },
  );
});
