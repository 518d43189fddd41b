import type { CheckRun } from '../../domain/types';
import { describeError } from '../../utils/errorMessages';
import { selectCanCheck } from '../selectors';
import { setCurrentTime } from '../slices/deviceSlice';
import { showErrorToast } from '../slices/toastSlice';
import type { AppThunk } from '../types';

/** Never rejects. Null when no check could start or its record was not stored. */
export const runCheck =
  (): AppThunk<CheckRun | null> =>
  async (dispatch, getState, { services, checkRunner }) => {
    if (!selectCanCheck(getState())) {
      return null;
    }
    dispatch(setCurrentTime(services.clock.getTime()));
    try {
      return await checkRunner.runManualCheck();
    } catch (error) {
      dispatch(showErrorToast(describeError(error)));
      return null;
    } finally {
      dispatch(setCurrentTime(services.clock.getTime()));
    }
  };
