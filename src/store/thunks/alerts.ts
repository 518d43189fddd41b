import { AppError } from '../../domain/AppError';
import { updateGame, updateSettings } from '../../domain/storedData';
import type { NotificationPermission } from '../../services/types';
import { selectHasValidKey, selectSettings } from '../selectors';
import type { AppThunk } from '../types';
import { assertProFeature } from './assertProFeature';

export const setBackgroundEnabled =
  (backgroundEnabled: boolean): AppThunk =>
  async (_dispatch, getState, { database }) => {
    assertProFeature(getState(), 'backgroundChecks');
    if (backgroundEnabled && !selectHasValidKey(getState())) {
      throw new AppError(
        selectSettings(getState()).keyPresent ? 'keyRejected' : 'keyMissing',
        'Background checks require a valid API key',
      );
    }
    await database.updateData(data =>
      updateSettings(data, { backgroundEnabled }),
    );
  };

export const setAlertThreshold =
  (appId: number, alertThreshold: number | null): AppThunk =>
  async (_dispatch, getState, { database }) => {
    assertProFeature(getState(), 'alerts');
    await database.updateData(data =>
      updateGame(data, appId, { alertThreshold }),
    );
  };

/** Never rejects. */
export const refreshPushToken =
  (): AppThunk =>
  async (_dispatch, getState, { services, database }) => {
    try {
      const pushToken = await services.push.getToken();
      if (pushToken !== selectSettings(getState()).pushToken) {
        await database.updateData(data => updateSettings(data, { pushToken }));
      }
    } catch {
      // Alerts are local notifications, which need no token.
    }
  };

export const requestNotificationPermission =
  (): AppThunk<NotificationPermission> =>
  async (dispatch, _getState, { services }) => {
    const permission = await services.push.requestPermission();
    if (permission === 'granted') {
      dispatch(refreshPushToken());
    }
    return permission;
  };
