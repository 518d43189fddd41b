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

export function App({ services }: { services: Services }): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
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
