import difference from 'lodash/difference';
import xor from 'lodash/xor';
import { listActiveAppIds, type StoredData } from '../../domain/storedData';
import { publishWidgetSnapshot } from '../../services/widget/publishWidgetSnapshot';
import type { AppThunk } from '../types';
import { runCheck } from './check';

/**
 * Stores a change that can alter the set of active games. If it does, a running
 * check restarts, and a newly active game starts one.
 */
export const updateGamesOrPlan =
  (transformData: (data: StoredData) => StoredData): AppThunk =>
  async (dispatch, _getState, { services, database, checkRunner }) => {
    const previousAppIds = listActiveAppIds(database.getData());
    const nextAppIds = listActiveAppIds(transformData(database.getData()));
    if (xor(previousAppIds, nextAppIds).length === 0) {
      await database.updateData(transformData);
    } else {
      const needsCheck =
        checkRunner.isRunning ||
        difference(nextAppIds, previousAppIds).length > 0;
      await checkRunner.cancelCheckAndRun(() =>
        database.updateData(transformData),
      );
      if (needsCheck) {
        dispatch(runCheck());
      }
    }
    // The change is stored, and the next start or check publishes again.
    await Promise.allSettled([
      publishWidgetSnapshot(services.widget, database),
    ]);
  };
