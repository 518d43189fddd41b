import {
  CommonActions,
  DefaultTheme,
  NavigationContainer,
  type Theme,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { type ReactElement, useEffect, useState } from 'react';
import { SheetHost } from '../components/Sheet/SheetHost';
import { Toast } from '../components/Toast/Toast';
import type { Destination } from '../hooks/useAppNavigation';
import { useClockUpdates } from '../hooks/useClockUpdates';
import { useColors, useIsDark } from '../styles/theme';
import { StackNavigator } from './StackNavigator';

function useNavigationTheme(): Theme {
  const { primary, background, surface, text, border, negative } = useColors();
  return {
    dark: useIsDark(),
    fonts: DefaultTheme.fonts,
    colors: {
      primary,
      background,
      card: surface,
      text,
      border,
      notification: negative,
    },
  };
}

interface NavigationRootProps {
  /** A screen that something outside the navigator asked to open. */
  destination?: Destination;
  onDestinationOpened?(): void;
}

/** The screens, sheets and toast of one store. */
export function NavigationRoot({
  destination,
  onDestinationOpened,
}: NavigationRootProps): ReactElement {
  const navigationRef = useNavigationContainerRef();
  const [isReady, setIsReady] = useState(false);
  useClockUpdates();

  useEffect(() => {
    if (isReady && destination) {
      navigationRef.dispatch(
        CommonActions.navigate(destination.name, destination.params),
      );
      onDestinationOpened?.();
    }
  }, [isReady, destination, navigationRef, onDestinationOpened]);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={useNavigationTheme()}
      onReady={() => setIsReady(true)}>
      <SheetHost>
        <StackNavigator />
      </SheetHost>
      <Toast />
    </NavigationContainer>
  );
}
