import { useEffect } from 'react';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import {
  selectHasProFeatures,
  selectIsSetUp,
  selectSettings,
} from '../store/selectors';
import { refreshEntitlement, saveEntitlement } from '../store/thunks/billing';
import { useErrorToast } from './useErrorToast';
import { useServices } from './useServices';

/** Contacts the app store only for a user who has set the app up or subscribed. */
export function useEntitlementUpdates(): void {
  const dispatch = useAppDispatch();
  const showError = useErrorToast();
  const { billing, lifecycle } = useServices();
  const isEnabled = useAppSelector(
    state =>
      !selectSettings(state).previewMode &&
      (selectIsSetUp(state) || selectHasProFeatures(state)),
  );

  useEffect(() => {
    if (!isEnabled) {
      return;
    }
    dispatch(refreshEntitlement());
    const unsubscribers = [
      billing.onEntitlementChange(entitlement =>
        dispatch(saveEntitlement(entitlement)).catch(showError),
      ),
      // A subscription expires without an event.
      lifecycle.onForeground(() => dispatch(refreshEntitlement())),
    ];
    return () => unsubscribers.forEach(unsubscribe => unsubscribe());
  }, [isEnabled, dispatch, showError, billing, lifecycle]);
}
