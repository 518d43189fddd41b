import { type ReactElement, useCallback } from 'react';
import { Provider } from 'react-redux';
import { useAsyncValue } from '../hooks/useAsyncValue';
import { ServicesContext, useServices } from '../hooks/useServices';
import { LaunchScreen } from '../screens/Launch/LaunchScreen';
import { RenderErrorScreen } from '../screens/Recovery/RenderErrorScreen';
import { createPreview } from '../store/createPreview';
import { NavigationRoot } from './NavigationRoot';

/** The same screens on the preview's own store and services. */
export function PreviewRoot(): ReactElement {
  const services = useServices();
  const {
    value: preview,
    errorCode,
    reloadValue,
  } = useAsyncValue(useCallback(() => createPreview(services), [services]));
  if (!preview) {
    return errorCode ? (
      <RenderErrorScreen resetErrorBoundary={reloadValue} />
    ) : (
      <LaunchScreen />
    );
  }
  return (
    <Provider store={preview.store}>
      <ServicesContext value={preview.services}>
        <NavigationRoot />
      </ServicesContext>
    </Provider>
  );
}
