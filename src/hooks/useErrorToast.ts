import { useCallback } from 'react';
import { useAppDispatch } from '../store/hooks';
import { showErrorToast } from '../store/slices/toastSlice';
import { describeError } from '../utils/errorMessages';

/** Returns a rejection handler that shows the error in the user's words. */
export function useErrorToast(): (error: unknown) => void {
  const dispatch = useAppDispatch();
  return useCallback(
    error => dispatch(showErrorToast(describeError(error))),
    [dispatch],
  );
}
