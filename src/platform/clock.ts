import NativeDelayAndroid from '../../modules/launchtally-native/src/NativeDelayAndroid';
import { timerClock } from '../services/timerClock';
import type { Clock } from '../services/types';

/** Android suspends JavaScript timers in the background; iOS does not. */
export function createClock(): Clock {
  const nativeDelay = NativeDelayAndroid;
  if (!nativeDelay) {
    return timerClock;
  }

  return {
    getTime: timerClock.getTime,
    waitForDelay: (delayMs, signal) =>
      new Promise(resolve => {
        if (signal?.aborted) {
          resolve();
          return;
        }
        signal?.addEventListener('abort', finishDelay);
        nativeDelay.waitForDelay(delayMs).then(finishDelay, finishDelay);

        function finishDelay(): void {
          signal?.removeEventListener('abort', finishDelay);
          resolve();
        }
      }),
  };
}
