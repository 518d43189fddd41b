import { getErrorCode } from '../../domain/AppError';
import { publishWidgetSnapshot } from '../../services/widget/publishWidgetSnapshot';
import { completeStartup, failStartup } from '../slices/startupSlice';
import type { AppThunk } from '../types';

/** Loads the stored data for the screens. Never rejects. */
export const startApp =
  (): AppThunk =>
  async (dispatch, _getState, { services, database }) => {
    const { keychain, lifecycle, fileSharing, widget } = services;
    try {
      const { isNewInstallation } = await database.loadData();
      // The iOS keychain outlives an uninstall. If this fails, keyPresent is
      // still false, so nothing reads the old key.
      if (isNewInstallation && lifecycle.isInForeground()) {
        await Promise.allSettled([keychain.deleteApiKey()]);
      }
    } catch (error) {
      dispatch(failStartup(getErrorCode(error)));
      return;
    }
    dispatch(completeStartup());

    // These finish a deletion that a process exit interrupted. Each start repeats
    // them, so a failure needs no message.
    if (!database.getData().settings.previewMode) {
      await Promise.allSettled([
        fileSharing.deleteSharedFiles(),
        database
          .removeObsoleteValues()
          .then(() => publishWidgetSnapshot(widget, database)),
      ]);
    }
  };
