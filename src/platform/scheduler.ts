import BackgroundFetch from 'react-native-background-fetch';
import { MINUTE_MS } from '../config/durations';
import { BACKGROUND_CHECK_INTERVAL_MS } from '../config/limits';
import type { BackgroundScheduler } from '../services/types';
import { convertErrors } from './convertErrors';

type Task = () => Promise<void>;

/** Compared by identity, because every run has the same `taskId`. */
interface TaskRun {
  taskId: string;
}

export class BackgroundFetchScheduler implements BackgroundScheduler {
  private activeRun: TaskRun | null = null;
  private isStopDeferred = false;

  /** Android runs `task` when no activity exists. Call before the app mounts. */
  registerHeadlessTask(task: Task): void {
    BackgroundFetch.registerHeadlessTask(({ taskId, timeout }) =>
      timeout ? this.finishTask(taskId) : this.runTask(taskId, task),
    );
  }

  async start(task: Task): Promise<void> {
    this.isStopDeferred = false;
    try {
      await BackgroundFetch.configure(
        {
          minimumFetchInterval: BACKGROUND_CHECK_INTERVAL_MS / MINUTE_MS,
          stopOnTerminate: false,
          startOnBoot: true,
          enableHeadless: true,
          requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
        },
        taskId => this.runTask(taskId, task),
        taskId => this.finishTask(taskId),
      );
    } catch {
      // iOS rejects when Background App Refresh is off; isRestricted reports it.
    }
  }

  async stop(): Promise<void> {
    // On iOS, finish() after stop() leaves the system's task incomplete.
    this.isStopDeferred = this.activeRun !== null;
    if (!this.isStopDeferred) {
      await convertErrors('unexpected', 'BackgroundFetch.stop', () =>
        BackgroundFetch.stop(),
      );
    }
  }

  async isRestricted(): Promise<boolean> {
    const status = await convertErrors(
      'unexpected',
      'BackgroundFetch.status',
      () => BackgroundFetch.status(),
    );
    return status !== BackgroundFetch.STATUS_AVAILABLE;
  }

  private async runTask(taskId: string, task: Task): Promise<void> {
    const run: TaskRun = { taskId };
    this.activeRun = run;
    try {
      await task();
    } finally {
      // A run that timed out is already finished.
      if (this.activeRun === run) {
        await this.finishTask(run.taskId);
      }
    }
  }

  private async finishTask(taskId: string): Promise<void> {
    this.activeRun = null;
    BackgroundFetch.finish(taskId);
    if (this.isStopDeferred) {
      await this.stop();
    }
  }
}

/** A singleton, so that the headless task and `stop` share their state. */
export const scheduler = new BackgroundFetchScheduler();
