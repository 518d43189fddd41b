import countBy from 'lodash/countBy';
import { createConnectedPhone, type TestPhone } from '../../../test/TestPhone';
import { APP_ID, OTHER_APP_ID } from '../../../test/valve/ScriptedAccount';
import { getRangeEndingOn, listDates } from '../../domain/reportDates';
import { selectDashboardFigures } from '../../store/selectors/dashboard';

/** Each game has $10 and 5 adds on each of the last 120 days. */
async function createPhoneWithHistory(appIds: number[]): Promise<TestPhone> {
  const phone = await createConnectedPhone({ appIds });
  phone.valve.latencyMs = 100;
  for (const date of listDates(getRangeEndingOn('2027-01-09', 120))) {
    phone.account.setSales(
      date,
      appIds.map(appId => ({ appId, grossUsd: 10 })),
    );
    appIds.forEach(appId =>
      phone.account.setWishlist(date, [{ adds: 5 }], appId),
    );
  }
  return phone;
}

it('makes at most 275 partner requests in the first check of one game', async () => {
  const phone = await createPhoneWithHistory([APP_ID]);

  const run = await phone.runCheck();

  expect(run?.storedCounts).toEqual({ sales: 90, wishlist: 90, store: 1 });
  expect(phone.valve.partnerRequests.length).toBeLessThanOrEqual(275);
});

it('completes the last 7 days within the first 30 partner requests', async () => {
  const phone = await createPhoneWithHistory([APP_ID]);
  phone.valve.getFault = () =>
    phone.valve.partnerRequests.length > 30 ? 'connectionError' : undefined;

  await phone.runCheck();

  const { metrics } = selectDashboardFigures(phone.store.getState());
  expect(metrics.net_usd.week.totals).toBe(700_000);
  expect(metrics.wishlist_adds.week.totals).toBe(35);
});

it.each([
  [3, [APP_ID]],
  [5, [APP_ID, OTHER_APP_ID]],
])(
  'makes %d partner requests in a repeated check of %j',
  async (expectedCount, appIds) => {
    const phone = await createPhoneWithHistory(appIds);
    await phone.runCheck();
    await phone.restartApp();
    phone.valve.requests = [];

    await phone.runCheck();

    expect(phone.valve.partnerRequests).toHaveLength(expectedCount);
  },
);

it('starts the newest date first, across games and reports', async () => {
  const phone = await createPhoneWithHistory([APP_ID, OTHER_APP_ID]);

  await phone.runCheck();

  const dates = phone.valve.partnerRequests
    .filter(({ params }) => params.appid || params.highwatermark_id === '0')
    .map(({ params }) => params.date);
  expect(dates).toHaveLength(270);
  expect(dates).toEqual([...dates].sort().reverse());
});

it('has at most 4 partner requests in flight', async () => {
  const phone = await createPhoneWithHistory([APP_ID, OTHER_APP_ID]);

  await phone.runCheck();

  // With a constant latency, concurrent requests have the same sentAt.
  const concurrentCounts = countBy(phone.valve.partnerRequests, 'sentAt');
  expect(Math.max(...Object.values(concurrentCounts))).toBe(4);
});

it('shows each date with progress before the check finishes', async () => {
  const phone = await createPhoneWithHistory([APP_ID]);

  const check = phone.runCheck();
  await phone.clock.waitForDelay(350);

  expect(phone.store.getState().check.progress).toEqual({
    finishedDayCount: 2,
    totalDayCount: 90,
  });
  expect(phone.getFigure('net_usd', '2027-01-08')).toBe(10);
  expect(phone.getFigure('net_usd', '2027-01-01')).toBe('notLoaded');
  await check;
});
