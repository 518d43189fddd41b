import { timerClock } from './timerClock';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function measureDelay(delay: Promise<void>): Promise<number> {
  const startedAt = timerClock.getTime();
  const finishedAt = delay.then(timerClock.getTime);
  await jest.runAllTimersAsync();
  return (await finishedAt) - startedAt;
}

it('resolves after delayMs', async () => {
  expect(await measureDelay(timerClock.waitForDelay(2000))).toBe(2000);
});

it('resolves as soon as the signal aborts', async () => {
  const controller = new AbortController();
  setTimeout(() => controller.abort(), 500);

  expect(
    await measureDelay(timerClock.waitForDelay(2000, controller.signal)),
  ).toBe(500);
});

it('resolves without delay when the signal is already aborted', async () => {
  const controller = new AbortController();
  controller.abort();

  expect(
    await measureDelay(timerClock.waitForDelay(2000, controller.signal)),
  ).toBe(0);
});
