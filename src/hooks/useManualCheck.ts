import { useAppDispatch } from '../store/hooks';
import { showToast } from '../store/slices/toastSlice';
import { runCheck } from '../store/thunks/check';
import { usePreviewMode } from './usePreviewMode';

/** Returns the handler of every control that starts a check. */
export function useManualCheck(): () => Promise<void> {
  const dispatch = useAppDispatch();
  const { isPreview } = usePreviewMode();
  return async () => {
    await dispatch(runCheck());
    if (isPreview) {
      dispatch(showToast('The sample is up to date. Valve was not contacted.'));
    }
  };
}
