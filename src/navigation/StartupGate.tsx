import { type ReactElement, useEffect } from 'react';
import { useServices } from '../hooks/useServices';
import { LaunchScreen } from '../screens/Launch/LaunchScreen';
import { StorageErrorScreen } from '../screens/Recovery/StorageErrorScreen';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { setOffline } from '../store/slices/deviceSlice';
import { refreshPushToken } from '../store/thunks/alerts';
import { startApp } from '../store/thunks/startup';
import { ModeSwitch } from './ModeSwitch';

/** Loads the stored data, and shows the app once it is readable. */
export function StartupGate(): ReactElement {
  const dispatch = useAppDispatch();
  const { lifecycle, network, push } = useServices();
  const { isReady, errorCode } = useAppSelector(state => state.startup);

  useEffect(() => {
    if (isReady) {
      return;
    }
    dispatch(startApp());
    // Storage can be locked while the system launches the app in the background.
    return lifecycle.onForeground(() => dispatch(startApp()));
  }, [dispatch, lifecycle, isReady]);
  useEffect(
    () => network.onChange(isOffline => dispatch(setOffline(isOffline))),
    [dispatch, network],
  );
  useEffect(
    () => push.onToken(() => dispatch(refreshPushToken())),
    [dispatch, push],
  );

  if (errorCode) {
    return <StorageErrorScreen errorCode={errorCode} />;
  }
  return isReady ? <ModeSwitch /> : <LaunchScreen />;
}
