import { createConnectedPhone, type TestPhone } from '../../test/TestPhone';
import { FAULT_RESPONSES } from '../../test/valve/faults';
import { APP_ID } from '../../test/valve/ScriptedAccount';
import { MINUTE_MS } from '../config/durations';
import { runBackgroundTask } from './backgroundTask';
import { setAlertThreshold, setBackgroundEnabled } from './thunks/alerts';
import { setPreviewMode } from './thunks/previewMode';

async function createScheduledPhone(): Promise<TestPhone> {
  const phone = await createConnectedPhone({ isPro: true });
  await phone.dispatch(setBackgroundEnabled(true));
  await phone.services.scheduler.start(() => runBackgroundTask(phone.services));
  return phone;
}

it('checks, alerts and updates the widget in a process without a UI', async () => {
  const phone = await createScheduledPhone();
  await phone.dispatch(setAlertThreshold(APP_ID, 100));
  phone.account.setWishlist('2027-01-09', [{ adds: 120 }]);
  phone.exitProcess();

  await runBackgroundTask(phone.services);

  const { notifications, widget } = phone.services;
  expect(phone.data.checkRuns).toMatchObject([
    { kind: 'background', status: 'ok' },
  ]);
  expect(notifications.deliveredAlerts).toHaveLength(1);
  expect(widget.snapshot?.games[0]?.figures?.wishlistAdds.value).toBe('120');
});

it.each([
  [59, 1],
  [60, 2],
  [-600, 2],
])(
  'with %d minutes between two tasks, has a run count of %d',
  async (minuteCount, expectedRunCount) => {
    const phone = await createScheduledPhone();
    await runBackgroundTask(phone.services);
    phone.exitProcess();
    phone.clock.advanceTime(minuteCount * MINUTE_MS);

    await runBackgroundTask(phone.services);

    expect(phone.data.checkRuns).toHaveLength(expectedRunCount);
  },
);

describe('the deadline', () => {
  /** A whole first check takes 48 s. */
  async function createSlowPhone(): Promise<TestPhone> {
    const phone = await createScheduledPhone();
    phone.valve.latencyMs = 2000;
    return phone;
  }

  it('aborts the check at 25 s', async () => {
    const phone = await createSlowPhone();

    await runBackgroundTask(phone.services);

    expect(phone.data.checkRuns).toMatchObject([
      {
        status: 'partial',
        error: 'deadlineReached',
        finishedAt: Date.parse('2027-01-09T20:00:25Z'),
      },
    ]);
  });

  it('leaves only the remaining days to the next check', async () => {
    const phone = await createSlowPhone();
    await runBackgroundTask(phone.services);
    await phone.restartApp();

    await phone.runCheck();

    // The second check also fetches today and yesterday again.
    expect(phone.data.checkRuns.map(run => run.storedCounts.wishlist)).toEqual([
      48, 44,
    ]);
  });

  it('ends the task but not the check that a manual request has joined', async () => {
    const phone = await createSlowPhone();
    const task = runBackgroundTask(phone.services);
    await phone.clock.waitForDelay(5000);

    const manualCheck = phone.runCheck();
    await task;

    expect(phone.clock.getTime()).toBe(Date.parse('2027-01-09T20:00:25Z'));
    expect(await manualCheck).toMatchObject({
      kind: 'background',
      status: 'ok',
    });
  });

  it('includes the wait for a store that does not answer', async () => {
    const phone = await createSlowPhone();
    phone.services.billing.getEntitlement = () => new Promise(() => {});

    await runBackgroundTask(phone.services);

    expect(phone.data.checkRuns[0]?.finishedAt).toBe(
      Date.parse('2027-01-09T20:00:25Z'),
    );
  });
});

it('turns background checks off after a rejected key', async () => {
  const phone = await createScheduledPhone();
  phone.valve.setFault(FAULT_RESPONSES.forbidden);

  await runBackgroundTask(phone.services);

  expect(phone.data.settings.backgroundEnabled).toBe(false);
  expect(phone.services.scheduler.task).toBeNull();
});

it('stops the scheduler without a request once the subscription has expired', async () => {
  const phone = await createScheduledPhone();
  phone.services.billing.expireSubscription();

  await runBackgroundTask(phone.services);

  expect(phone.valve.requests).toEqual([]);
  expect(phone.services.scheduler.task).toBeNull();
});

it.each<[string, (phone: TestPhone) => unknown]>([
  ['preview mode is on', phone => phone.dispatch(setPreviewMode(true))],
  [
    'the keychain is locked',
    phone => (phone.services.keychain.isLocked = true),
  ],
  ['the games are unreadable', phone => phone.storage.values.set('games', '{')],
])(
  'changes nothing and stays scheduled while %s',
  async (_name, arrangePhone) => {
    const phone = await createScheduledPhone();
    await arrangePhone(phone);
    phone.exitProcess();
    const expectedEntries = phone.storage.getEntries();

    await runBackgroundTask(phone.services);

    expect(phone.valve.requests).toEqual([]);
    expect(phone.storage.getEntries()).toEqual(expectedEntries);
    expect(phone.services.scheduler.task).not.toBeNull();
  },
);
