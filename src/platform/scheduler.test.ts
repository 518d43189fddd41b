import BackgroundFetch from 'react-native-background-fetch';
import { BackgroundFetchScheduler } from './scheduler';

jest.mock('react-native-background-fetch', () => ({
  STATUS_AVAILABLE: 2,
  NETWORK_TYPE_ANY: 1,
  configure: jest.fn(),
  registerHeadlessTask: jest.fn(),
  finish: jest.fn(),
  stop: jest.fn(),
  status: jest.fn(),
}));

const backgroundFetch = jest.mocked(BackgroundFetch);
const TASK_ID = 'react-native-background-fetch';

let scheduler: BackgroundFetchScheduler;
let calls: string[];

async function recordTask(): Promise<void> {
  await Promise.resolve();
  calls.push('task');
}

async function stopInsideTask(): Promise<void> {
  await scheduler.stop();
  await recordTask();
}

async function emitFetchEvent(): Promise<void> {
  await backgroundFetch.configure.mock.lastCall?.[1](TASK_ID);
}

async function emitTimeoutEvent(): Promise<void> {
  await backgroundFetch.configure.mock.lastCall?.[2]?.(TASK_ID);
}

async function emitHeadlessEvent({
  timeout,
}: {
  timeout: boolean;
}): Promise<void> {
  await backgroundFetch.registerHeadlessTask.mock.lastCall?.[0]({
    taskId: TASK_ID,
    timeout,
  });
}

beforeEach(() => {
  jest.resetAllMocks();
  scheduler = new BackgroundFetchScheduler();
  calls = [];
  backgroundFetch.finish.mockImplementation(() => calls.push('finish'));
  backgroundFetch.stop.mockImplementation(async () => {
    calls.push('stop');
    return true;
  });
});

it('schedules an hourly task that survives termination and a reboot', async () => {
  await scheduler.start(recordTask);

  expect(backgroundFetch.configure.mock.lastCall?.[0]).toEqual({
    minimumFetchInterval: 60,
    stopOnTerminate: false,
    startOnBoot: true,
    enableHeadless: true,
    requiredNetworkType: 1,
  });
});

it('resolves start when the system forbids background work', async () => {
  backgroundFetch.configure.mockRejectedValue(new Error('1'));

  await expect(scheduler.start(recordTask)).resolves.toBeUndefined();
});

it('finishes after the task has resolved', async () => {
  await scheduler.start(recordTask);

  await emitFetchEvent();

  expect(calls).toEqual(['task', 'finish']);
});

it('finishes once, at the timeout, when the task is too slow', async () => {
  await scheduler.start(async () => {
    await emitTimeoutEvent();
    await recordTask();
  });

  await emitFetchEvent();

  expect(calls).toEqual(['finish', 'task']);
});

it('stops immediately when no task is running', async () => {
  await scheduler.stop();

  expect(calls).toEqual(['stop']);
});

it('defers a stop from inside the task until after finish', async () => {
  await scheduler.start(stopInsideTask);

  await emitFetchEvent();

  expect(calls).toEqual(['task', 'finish', 'stop']);
});

it('defers a stop from inside the headless task until after finish', async () => {
  scheduler.registerHeadlessTask(stopInsideTask);

  await emitHeadlessEvent({ timeout: false });

  expect(calls).toEqual(['task', 'finish', 'stop']);
});

it('cancels a deferred stop when start follows it', async () => {
  await scheduler.start(async () => {
    await scheduler.stop();
    await scheduler.start(recordTask);
  });

  await emitFetchEvent();

  expect(calls).toEqual(['finish']);
});

it('finishes a headless timeout without running the task', async () => {
  scheduler.registerHeadlessTask(recordTask);

  await emitHeadlessEvent({ timeout: true });

  expect(calls).toEqual(['finish']);
});

it('converts a stop failure to an AppError', async () => {
  backgroundFetch.stop.mockRejectedValue(new Error('No scheduler'));

  await expect(scheduler.stop()).rejects.toMatchObject({ name: 'AppError' });
});

it.each([
  [0, true],
  [1, true],
  [2, false],
] as const)(
  'converts status=%d to isRestricted=%s',
  async (status, expected) => {
    backgroundFetch.status.mockResolvedValue(status);

    expect(await scheduler.isRestricted()).toBe(expected);
  },
);
