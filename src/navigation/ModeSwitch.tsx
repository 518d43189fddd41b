import {
  type ReactElement,
  useCallback,
  useEffect,
  useMemo,
  useState,
} from 'react';
import type { Destination } from '../hooks/useAppNavigation';
import { useBackgroundSchedule } from '../hooks/useBackgroundSchedule';
import { useEntitlementUpdates } from '../hooks/useEntitlementUpdates';
import { useErrorToast } from '../hooks/useErrorToast';
import { PreviewModeContext } from '../hooks/usePreviewMode';
import { useServices } from '../hooks/useServices';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import {
  selectNeedsBackgroundChecks,
  selectSettings,
} from '../store/selectors';
import { setPreviewMode } from '../store/thunks/previewMode';
import { NavigationRoot } from './NavigationRoot';
import { PreviewRoot } from './PreviewRoot';

/** Shows the user's own data or the preview, and carries a destination between them. */
export function ModeSwitch(): ReactElement {
  const dispatch = useAppDispatch();
  const showError = useErrorToast();
  const { notifications, widget } = useServices();
  const isPreview = useAppSelector(state => selectSettings(state).previewMode);
  const hasOwnKey = useAppSelector(state => selectSettings(state).keyPresent);
  const isOwnKeyRejected = useAppSelector(
    state => selectSettings(state).isKeyRejected,
  );
  const hasOwnBackgroundChecks = useAppSelector(selectNeedsBackgroundChecks);
  const [destination, setDestination] = useState<Destination>();
  useEntitlementUpdates();
  useBackgroundSchedule();

  const leavePreview = useCallback(
    async (nextDestination?: Destination) => {
      if (isPreview) {
        await dispatch(setPreviewMode(false));
      }
      setDestination(nextDestination);
    },
    [dispatch, isPreview],
  );

  useEffect(() => {
    function openGame(appId: number): void {
      leavePreview({ name: 'GameDetail', params: { appId } }).catch(showError);
    }
    const unsubscribers = [
      notifications.onAlertPress(openGame),
      widget.onWidgetPress(openGame),
    ];
    return () => unsubscribers.forEach(unsubscribe => unsubscribe());
  }, [notifications, widget, leavePreview, showError]);

  const previewMode = useMemo(
    () => ({
      isPreview,
      hasOwnKey,
      isOwnKeyRejected,
      hasOwnBackgroundChecks,
      leavePreview,
      enterPreview: () => dispatch(setPreviewMode(true)),
    }),
    [
      dispatch,
      isPreview,
      hasOwnKey,
      isOwnKeyRejected,
      hasOwnBackgroundChecks,
      leavePreview,
    ],
  );

  return (
    <PreviewModeContext value={previewMode}>
      {isPreview ? (
        <PreviewRoot />
      ) : (
        <NavigationRoot
          destination={destination}
          onDestinationOpened={() => setDestination(undefined)}
        />
      )}
    </PreviewModeContext>
  );
}
