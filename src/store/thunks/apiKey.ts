import { AppError } from '../../domain/AppError';
import { parseApiKey } from '../../domain/input/parseApiKey';
import { getReportDates } from '../../domain/reportDates';
import {
  deleteReports,
  deleteReportsForNewKey,
  updateSettings,
} from '../../domain/storedData';
import { INITIAL_WATERMARK } from '../../services/valve/changedDates';
import { createValveClient } from '../../services/valve/createValveClient';
import { openStoredKeyClient } from '../../services/valve/openStoredKeyClient';
import { selectIsOffline } from '../selectors';
import type { AppThunk } from '../types';
import { runCheck } from './check';
import { deleteReportCopies } from './deleteReportCopies';

/** A different key may belong to another account, so it deletes the reports. */
export const storeApiKey =
  (apiKey: string): AppThunk =>
  (_dispatch, _getState, context) => {
    const {
      services: { keychain, clock },
      database,
      checkRunner,
    } = context;
    return checkRunner.cancelCheckAndRun(async () => {
      // An unreadable item counts as a different key, so that it can be replaced.
      const storedKey = await keychain.readApiKey().catch(() => null);
      if (storedKey?.toUpperCase() !== apiKey.toUpperCase()) {
        // In this order, a locked keychain rejects before reports are deleted,
        // and a process exit cannot leave reports under another account's key.
        await keychain.deleteApiKey();
        const today = getReportDates(clock.getTime());
        await database.updateData(data =>
          updateSettings(deleteReportsForNewKey(data, today), {
            keyPresent: false,
          }),
        );
        await deleteReportCopies(context);
        await keychain.writeApiKey(apiKey);
      }
      await database.updateData(data =>
        updateSettings(data, { keyPresent: true, isKeyRejected: false }),
      );
    });
  };

/** Verifies the key with one request, and stores it only if Valve accepts it. */
export const connectApiKey =
  (input: string, signal?: AbortSignal): AppThunk =>
  async (dispatch, getState, { services: { httpAdapter, clock } }) => {
    const apiKey = parseApiKey(input);
    if (apiKey === null) {
      throw new AppError('keyFormat', 'Input is not 32 hexadecimal characters');
    }
    if (selectIsOffline(getState())) {
      throw new AppError('offline', 'Cannot verify the API key while offline');
    }
    const client = createValveClient(apiKey, {
      httpAdapter,
      clock,
      signal,
      retryDelaysMs: [],
    });
    await client.fetchChangedDates(INITIAL_WATERMARK);
    await dispatch(storeApiKey(apiKey));
    dispatch(runCheck());
  };

/** Verifies a key that Valve rejected before, as after an allowlist change. */
export const retryStoredApiKey =
  (): AppThunk =>
  async (dispatch, _getState, { services, database }) => {
    const client = await openStoredKeyClient(services, { retryDelaysMs: [] });
    await client.fetchChangedDates(INITIAL_WATERMARK);
    await database.updateData(data =>
      updateSettings(data, { isKeyRejected: false }),
    );
    dispatch(runCheck());
  };

export const removeApiKey = (): AppThunk => (_dispatch, _getState, context) =>
  context.checkRunner.cancelCheckAndRun(async () => {
    await context.services.keychain.deleteApiKey();
    await context.database.updateData(data =>
      updateSettings(deleteReports(data), {
        keyPresent: false,
        backgroundEnabled: false,
      }),
    );
    await deleteReportCopies(context);
  });
