import { SECOND_MS } from '../../config/durations';
import {
  BACKGROUND_CHECK_DEADLINE_MS,
  BACKGROUND_CHECK_INTERVAL_MS,
} from '../../config/limits';
import type { Timestamp } from '../../domain/types';
import { selectNeedsBackgroundChecks, selectSettings } from '../selectors';
import type { AppThunk, RootState } from '../types';
import { refreshEntitlement } from './billing';

const ENTITLEMENT_TIMEOUT_MS = 3 * SECOND_MS;

/** Android can start two jobs less than an interval apart. */
function isCheckDue(state: RootState, time: Timestamp): boolean {
  const { lastBackgroundCheckAt } = selectSettings(state);
  // The absolute value keeps a time from a wrong clock from blocking checks.
  const isIntervalOver =
    lastBackgroundCheckAt === null ||
    Math.abs(time - lastBackgroundCheckAt) >= BACKGROUND_CHECK_INTERVAL_MS;
  return isIntervalOver && selectNeedsBackgroundChecks(state);
}

export const runBackgroundCheck =
  (): AppThunk =>
  async (dispatch, getState, { services, database, checkRunner }) => {
    const { clock, keychain, scheduler } = services;
    const startedAt = clock.getTime();
    await database.loadData();
    if (selectSettings(getState()).previewMode) {
      return;
    }
    if (isCheckDue(getState(), startedAt)) {
      // Rejects while the keychain is locked, before anything has been stored.
      await keychain.readApiKey();
      // A subscription expires without an event.
      await Promise.race([
        dispatch(refreshEntitlement()),
        clock.waitForDelay(ENTITLEMENT_TIMEOUT_MS),
      ]);
    }
    if (isCheckDue(getState(), startedAt)) {
      await checkRunner.runBackgroundCheck(
        startedAt + BACKGROUND_CHECK_DEADLINE_MS - clock.getTime(),
      );
    }
    if (!selectNeedsBackgroundChecks(getState())) {
      await scheduler.stop();
    }
  };
