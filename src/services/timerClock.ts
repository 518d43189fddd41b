import type { Clock } from './types';

/** The system time, with delays on JavaScript timers. */
export const timerClock: Clock = {
  getTime: () => Date.now(),
  waitForDelay: (delayMs, signal) =>
    new Promise(resolve => {
      const timer = setTimeout(finishDelay, signal?.aborted ? 0 : delayMs);
      signal?.addEventListener('abort', finishDelay);

      function finishDelay(): void {
        clearTimeout(timer);
        signal?.removeEventListener('abort', finishDelay);
        resolve();
      }
    }),
};
