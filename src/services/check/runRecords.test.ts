import { createConnectedPhone, type TestPhone } from '../../../test/TestPhone';

/** Storage fails from the first request on, so the run's end is not stored. */
async function createPhoneWithUnfinishedRun(): Promise<TestPhone> {
  const phone = await createConnectedPhone();
  phone.valve.latencyMs = 100;
  const check = phone.runCheck();
  await phone.clock.waitForDelay(50);
  phone.storage.failWrites();
  await check;
  phone.storage.allowWrites();
  return phone;
}

it('records a successful run', async () => {
  const phone = await createConnectedPhone();

  await phone.runCheck();

  expect(phone.data.checkRuns).toMatchObject([
    { kind: 'manual', status: 'ok', error: null },
  ]);
});

it('sets lastCheckedAt after a successful run', async () => {
  const phone = await createConnectedPhone();

  await phone.runCheck();

  expect(phone.data.settings.lastCheckedAt).toBe(
    Date.parse('2027-01-09T20:00:00Z'),
  );
});

it('keeps the last 20 runs, newest first', async () => {
  const phone = await createConnectedPhone();
  for (let checkIndex = 0; checkIndex < 20; checkIndex++) {
    await phone.runCheck();
  }

  const run = await phone.runCheck();

  expect(phone.data.checkRuns).toHaveLength(20);
  expect(phone.data.checkRuns[0]).toEqual(run);
});

it('marks a run left as running as failed at the next start', async () => {
  const phone = await createPhoneWithUnfinishedRun();

  await phone.restartApp();

  expect(phone.data.checkRuns).toMatchObject([
    { status: 'failed', error: 'interrupted' },
  ]);
});

it('marks a run left as running as failed at the next check', async () => {
  const phone = await createPhoneWithUnfinishedRun();

  await phone.runCheck();

  expect(phone.data.checkRuns.map(run => run.status)).toEqual(['ok', 'failed']);
});
