import { timerClock } from '../services/timerClock';
import { createClock } from './clock';

const waitForNativeDelay = jest.fn();
let mockNativeDelay: { waitForDelay: jest.Mock } | null;

jest.mock('../../modules/launchtally-native/src/NativeDelayAndroid', () => ({
  __esModule: true,
  get default() {
    return mockNativeDelay;
  },
}));

beforeEach(() => {
  waitForNativeDelay.mockReset().mockReturnValue(new Promise(() => {}));
  mockNativeDelay = { waitForDelay: waitForNativeDelay };
});

it('uses JavaScript timers when the Android module is absent', () => {
  mockNativeDelay = null;

  expect(createClock()).toBe(timerClock);
});

it('resolves with the native delay', async () => {
  waitForNativeDelay.mockResolvedValue(undefined);

  await createClock().waitForDelay(2000);

  expect(waitForNativeDelay).toHaveBeenCalledWith(2000);
});

it('resolves as soon as the signal aborts', async () => {
  const controller = new AbortController();
  const delay = createClock().waitForDelay(2000, controller.signal);

  controller.abort();

  await expect(delay).resolves.toBeUndefined();
});

it('starts no native delay when the signal is already aborted', async () => {
  const controller = new AbortController();
  controller.abort();

  await createClock().waitForDelay(2000, controller.signal);

  expect(waitForNativeDelay).not.toHaveBeenCalled();
});
