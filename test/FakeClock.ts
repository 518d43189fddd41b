import { setImmediate } from 'node:timers';
import minBy from 'lodash/minBy';
import { DAY_MS } from '../src/config/durations';
import type { Clock } from '../src/services/types';

interface Timer {
  dueAt: number;
  resolve(): void;
}

/**
 * Virtual time. Once no promise can make progress, it jumps to the earliest
 * delay, so retries take no real time and still finish in order.
 */
export class FakeClock implements Clock {
  private time: number;
  private readonly timers = new Set<Timer>();

  constructor(isoTime: string) {
    this.time = Date.parse(isoTime);
  }

  get hasPendingDelays(): boolean {
    return this.timers.size > 0;
  }

  getTime(): number {
    return this.time;
  }

  setTime(isoTime: string): void {
    this.time = Date.parse(isoTime);
  }

  advanceTime(durationMs: number): void {
    this.time += durationMs;
  }

  advanceDays(dayCount: number): void {
    this.advanceTime(dayCount * DAY_MS);
  }

  waitForDelay(delayMs: number, signal?: AbortSignal): Promise<void> {
    if (signal?.aborted) {
      return Promise.resolve();
    }
    return new Promise(resolve => {
      const timer = { dueAt: this.time + delayMs, resolve: finishDelay };
      const { timers } = this;
      timers.add(timer);
      signal?.addEventListener('abort', finishDelay);
      // A macrotask runs only after every pending promise callback.
      setImmediate(() => this.fireEarliestTimer());

      function finishDelay(): void {
        timers.delete(timer);
        signal?.removeEventListener('abort', finishDelay);
        resolve();
      }
    });
  }

  private fireEarliestTimer(): void {
    const timer = minBy([...this.timers], 'dueAt');
    if (timer) {
      this.time = Math.max(this.time, timer.dueAt);
      timer.resolve();
    }
  }
}
