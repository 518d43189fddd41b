import { completeStartup } from '../slices/startupSlice';
import type { AppThunk } from '../types';
import { refreshEntitlement } from './billing';
import { deleteReportCopies } from './deleteReportCopies';

/** Also works when the stored data could not be loaded. */
export const deleteAllData =
  (): AppThunk => async (dispatch, _getState, context) => {
    const { services, database, checkRunner } = context;
    await checkRunner.cancelCheckAndRun(async () => {
      await services.keychain.deleteApiKey();
      await database.deleteRecords();
      await deleteReportCopies(context);
    });
    dispatch(completeStartup());
    dispatch(refreshEntitlement());
  };
