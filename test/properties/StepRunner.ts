import noop from 'lodash/noop';
import { HOUR_MS } from '../../src/config/durations';
import { AppError } from '../../src/domain/AppError';
import type { GameEvent, Goal } from '../../src/domain/types';
import { saveEvent } from '../../src/store/thunks/events';
import {
  addGames,
  lookUpGame,
  moveGame,
  removeGame,
} from '../../src/store/thunks/games';
import { addGoal } from '../../src/store/thunks/goals';
import { EVENT_DRAFT, GOAL_DRAFT } from '../fixtures/drafts';
import type { TestPhone } from '../TestPhone';
import { getPastDate } from './expectedDays';
import type { FailureSchedule, Step } from './steps';

/** Returns a function that counts its calls and says whether this one fails. */
function createFailurePredicate({
  successCount,
  failureCount,
}: FailureSchedule): () => boolean {
  let callCount = 0;
  return () => {
    callCount += 1;
    return callCount > successCount && callCount <= successCount + failureCount;
  };
}

/** A screen shows an `AppError` as a message. Any other error fails the test. */
function ignoreAppError(error: unknown): void {
  if (!(error instanceof AppError)) {
    throw error;
  }
}

/** Applies steps to a phone. A check that a step starts overlaps the next steps. */
export class StepRunner {
  /** The events and goals that were saved, and whose game was not removed. */
  expectedRecords: (GameEvent | Goal)[] = [];

  private hasExited = false;
  private onExit: () => void = noop;

  constructor(private readonly phone: TestPhone) {}

  /** Ends with no check running and no fault scheduled. */
  async runSteps(steps: Step[]): Promise<void> {
    for (const step of steps) {
      await this.runUntilExit(() => this.applyStep(step));
      if (step.type === 'removeGame' && !this.isTracked(step.appId)) {
        this.expectedRecords = this.expectedRecords.filter(
          ({ appId }) => appId !== step.appId,
        );
      }
    }
    await this.runUntilExit(() => this.phone.waitUntilCheckFinishes());
    this.phone.valve.clearFault();
    this.phone.storage.allowWrites();
  }

  private async runUntilExit(
    performAction: () => Promise<unknown>,
  ): Promise<void> {
    const exit = new Promise<void>(resolve => {
      this.onExit = resolve;
    });
    if (!this.hasExited) {
      await Promise.race([performAction().catch(ignoreAppError), exit]);
    }
    if (this.hasExited) {
      this.hasExited = false;
      await this.phone.restartApp();
    }
  }

  private async applyStep(step: Step): Promise<unknown> {
    const { phone } = this;
    const time = phone.clock.getTime();
    switch (step.type) {
      case 'restateSales':
        return phone.account.setSales(
          getPastDate('sales', time, step.ageInDays),
          step.lines,
        );
      case 'restateWishlist':
        return phone.account.setWishlist(
          getPastDate('wishlist', time, step.ageInDays),
          step.lines,
          step.appId,
        );
      case 'failRequests':
        return this.scheduleRequestFailures(step);
      case 'failWrites':
        return this.scheduleWriteFailures(step.schedule);
      case 'exitAfterWrites':
        return this.scheduleExit(step.writeCount);
      case 'runCheck':
        return phone.runCheck();
      case 'startCheck':
        return Promise.race([
          phone.runCheck(),
          phone.clock.waitForDelay(step.durationMs),
        ]);
      case 'addGame':
        return phone.dispatch(
          addGames([await phone.dispatch(lookUpGame(step.appId))]),
        );
      case 'removeGame':
        return phone.dispatch(removeGame(step.appId));
      case 'moveGameFirst':
        return phone.dispatch(moveGame(step.appId, 0));
      case 'addEvent':
        return this.addEvent(step.appId);
      case 'addGoal':
        return this.addGoal(step.appId);
      case 'setPro':
        return phone.setPro(step.isPro);
      case 'advanceTime':
        return phone.clock.advanceTime(step.hourCount * HOUR_MS);
    }
  }

  private isTracked(appId: number): boolean {
    return this.phone.data.games.some(game => game.appId === appId);
  }

  private async addEvent(appId: number): Promise<void> {
    if (this.isTracked(appId)) {
      await this.phone.dispatch(saveEvent({ ...EVENT_DRAFT, appId }));
      this.expectedRecords.push(...this.phone.data.events.slice(-1));
    }
  }

  /** For an untracked `appId`, the goal covers all games. */
  private async addGoal(appId: number): Promise<void> {
    await this.phone.dispatch(
      addGoal({ ...GOAL_DRAFT, appId: this.isTracked(appId) ? appId : null }),
    );
    this.expectedRecords.push(...this.phone.data.goals.slice(-1));
  }

  private scheduleRequestFailures({
    fault,
    schedule,
  }: Extract<Step, { type: 'failRequests' }>): void {
    const shouldFail = createFailurePredicate(schedule);
    this.phone.valve.getFault = () => (shouldFail() ? fault : undefined);
  }

  private scheduleWriteFailures(schedule: FailureSchedule): void {
    const shouldFail = createFailurePredicate(schedule);
    this.phone.storage.beforeWrite = () => {
      if (shouldFail()) {
        throw new Error('Disk is full');
      }
    };
  }

  /** Writes are serialized, so one that never settles blocks every later write of its process. */
  private scheduleExit(writeCount: number): void {
    const shouldExit = createFailurePredicate({
      successCount: writeCount,
      failureCount: 1,
    });
    this.phone.storage.beforeWrite = async () => {
      if (shouldExit()) {
        this.hasExited = true;
        this.onExit();
        await new Promise(noop);
      }
    };
  }
}
