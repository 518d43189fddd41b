import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import type { ProFeature } from '../domain/plan';
import type { StackParams } from '../hooks/useAppNavigation';
import { AddGameScreen } from '../screens/AddGame/AddGameScreen';
import { AlertsScreen } from '../screens/Alerts/AlertsScreen';
import { BreakdownScreen } from '../screens/Breakdown/BreakdownScreen';
import { CheckHistoryScreen } from '../screens/CheckHistory/CheckHistoryScreen';
import { ExportScreen } from '../screens/Export/ExportScreen';
import { GameDetailScreen } from '../screens/GameDetail/GameDetailScreen';
import { GamesScreen } from '../screens/Games/GamesScreen';
import { KeySetupScreen } from '../screens/KeySetup/KeySetupScreen';
import { PaywallScreen } from '../screens/Paywall/PaywallScreen';
import { ProGate } from '../screens/Paywall/ProGate';
import { PrivacyScreen } from '../screens/Privacy/PrivacyScreen';
import { TimeZonesScreen } from '../screens/TimeZones/TimeZonesScreen';
import { WelcomeScreen } from '../screens/Welcome/WelcomeScreen';
import { WidgetsScreen } from '../screens/Widgets/WidgetsScreen';
import { useAppSelector } from '../store/hooks';
import { selectIsSetUp } from '../store/selectors';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackParams>();

const PAID_SCREENS: Partial<Record<keyof StackParams, ProFeature>> = {
  Breakdown: 'breakdown',
  Alerts: 'alerts',
  Export: 'export',
  Widgets: 'widgets',
};

function renderWithProGate({
  route,
  children,
}: {
  route: { name: keyof StackParams };
  children: ReactElement;
}): ReactElement {
  const feature = PAID_SCREENS[route.name];
  return feature ? <ProGate feature={feature}>{children}</ProGate> : children;
}

export function StackNavigator(): ReactElement {
  const isSetUp = useAppSelector(selectIsSetUp);
  return (
    <Stack.Navigator
      initialRouteName={isSetUp ? 'Tabs' : 'Welcome'}
      screenOptions={{ headerShown: false }}
      screenLayout={renderWithProGate}>
      <Stack.Screen name="Welcome" component={WelcomeScreen} />
      <Stack.Screen name="KeySetup" component={KeySetupScreen} />
      <Stack.Screen name="AddGame" component={AddGameScreen} />
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="GameDetail" component={GameDetailScreen} />
      <Stack.Screen name="Breakdown" component={BreakdownScreen} />
      {/* A native modal would cover toasts and sheets on iOS. */}
      <Stack.Screen
        name="Paywall"
        component={PaywallScreen}
        options={{ animation: 'slide_from_bottom' }}
      />
      <Stack.Screen name="Games" component={GamesScreen} />
      <Stack.Screen name="Alerts" component={AlertsScreen} />
      <Stack.Screen name="Export" component={ExportScreen} />
      <Stack.Screen name="Widgets" component={WidgetsScreen} />
      <Stack.Screen name="CheckHistory" component={CheckHistoryScreen} />
      <Stack.Screen name="TimeZones" component={TimeZonesScreen} />
      <Stack.Screen name="Privacy" component={PrivacyScreen} />
    </Stack.Navigator>
  );
}
