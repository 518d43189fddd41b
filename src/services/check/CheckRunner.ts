import pLimit from 'p-limit';
import type { CheckKind, CheckRun } from '../../domain/types';
import { CheckTracker } from './CheckTracker';
import { performCheck } from './performCheck';
import type { CheckDependencies } from './types';

interface ActiveCheck {
  tracker: CheckTracker;
  result: Promise<CheckRun | null>;
  /** A user is waiting for it, so the background deadline does not apply. */
  isRequestedByUser: boolean;
}

/**
 * Runs one check at a time; a second request joins the first. A result is null
 * when the check did not start: it was cancelled, or had no key or game.
 */
export class CheckRunner {
  /** Holds checks and the changes that must not overlap one. */
  private readonly runExclusively = pLimit(1);
  private activeCheck: ActiveCheck | null = null;

  constructor(private readonly dependencies: CheckDependencies) {}

  get isRunning(): boolean {
    return this.activeCheck !== null;
  }

  runManualCheck(): Promise<CheckRun | null> {
    const check = this.activeCheck ?? this.startCheck('manual');
    check.isRequestedByUser = true;
    return check.result;
  }

  /** Resolves within about `timeoutMs`, even while a joined manual check goes on. */
  async runBackgroundCheck(timeoutMs: number): Promise<void> {
    const check = this.activeCheck ?? this.startCheck('background');
    const timeoutController = new AbortController();
    const { clock } = this.dependencies.services;
    try {
      const hasTimedOut = await Promise.race([
        check.result.then(() => false),
        clock
          .waitForDelay(timeoutMs, timeoutController.signal)
          .then(() => true),
      ]);
      if (hasTimedOut && !check.isRequestedByUser) {
        this.abortCheck(check, 'deadlineReached');
        await check.result;
      }
    } finally {
      timeoutController.abort();
    }
  }

  /** Runs `applyChange` after the check has stopped, and before another starts. */
  cancelCheckAndRun(applyChange: () => Promise<void>): Promise<void> {
    if (this.activeCheck) {
      this.abortCheck(this.activeCheck, 'cancelled');
    }
    return this.runExclusively(applyChange);
  }

  private startCheck(kind: CheckKind): ActiveCheck {
    const tracker = new CheckTracker();
    const result = this.runExclusively(() =>
      this.performCheckIfPossible(kind, tracker),
    );
    this.activeCheck = { tracker, result, isRequestedByUser: false };
    return this.activeCheck;
  }

  private async performCheckIfPossible(
    kind: CheckKind,
    tracker: CheckTracker,
  ): Promise<CheckRun | null> {
    const { database, onProgress } = this.dependencies;
    try {
      const { settings, games } = database.getData();
      if (
        tracker.abortCode ||
        !settings.keyPresent ||
        settings.previewMode ||
        games.length === 0
      ) {
        return null;
      }
      onProgress({ finishedDayCount: 0, totalDayCount: 0 });
      return await performCheck(this.dependencies, kind, tracker);
    } finally {
      this.releaseCheck(tracker);
      onProgress(null);
    }
  }

  private abortCheck(
    { tracker }: ActiveCheck,
    code: 'cancelled' | 'deadlineReached',
  ): void {
    tracker.abortCheck(code);
    this.releaseCheck(tracker);
  }

  /** From here on, a request starts a new check instead of joining this one. */
  private releaseCheck(tracker: CheckTracker): void {
    if (this.activeCheck?.tracker === tracker) {
      this.activeCheck = null;
    }
  }
}
