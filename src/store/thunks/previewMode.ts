import { updateSettings } from '../../domain/storedData';
import type { AppThunk } from '../types';

/** For the user's own store. While `previewMode` is true, it runs no check. */
export const setPreviewMode =
  (previewMode: boolean): AppThunk =>
  (_dispatch, _getState, { database, checkRunner }) =>
    checkRunner.cancelCheckAndRun(() =>
      database.updateData(data => updateSettings(data, { previewMode })),
    );
