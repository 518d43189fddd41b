import type { ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { ServicesContext } from './src/hooks/useServices';
import { StartupGate } from './src/navigation/StartupGate';
import { RenderErrorScreen } from './src/screens/Recovery/RenderErrorScreen';
import type { Services } from './src/services/types';
import { getSharedStore } from './src/store/createStore';
import { useIsDark } from './src/styles/theme';

/**
 * An iOS background launch has no window. Without metrics, SafeAreaProvider
 * renders no children, and the background task would not be registered.
 */
const EMPTY_METRICS = {
  frame: { x: 0, y: 0, width: 0, height: 0 },
  insets: { top: 0, right: 0, bottom: 0, left: 0 },
};

export function App({ services }: { services: Services }): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics ?? EMPTY_METRICS}>
        <StatusBar barStyle={useIsDark() ? 'light-content' : 'dark-content'} />
        <ErrorBoundary FallbackComponent={RenderErrorScreen}>
          <Provider store={getSharedStore(services)}>
            <ServicesContext value={services}>
              <StartupGate />
            </ServicesContext>
          </Provider>
        </ErrorBoundary>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
