import {
  type NavigatorScreenParams,
  useNavigation,
} from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { ComparisonMode } from '../domain/comparison';
import type { ProFeature } from '../domain/plan';
import type { ReportKind } from '../domain/types';

export type TabParams = {
  Dashboard: undefined;
  /** A null or absent `appId` means all games. */
  Compare: { appId?: number | null; mode?: ComparisonMode } | undefined;
  Events: { appId?: number } | undefined;
  Goals: undefined;
  Settings: undefined;
};

export type StackParams = {
  Welcome: undefined;
  KeySetup: undefined;
  AddGame: { isOnboarding: boolean } | undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  GameDetail: { appId: number };
  Breakdown: { appId: number; report: ReportKind; dayCount: number };
  Paywall: { feature: ProFeature } | undefined;
  Games: undefined;
  Alerts: undefined;
  Export: { appId: number } | undefined;
  Widgets: undefined;
  CheckHistory: undefined;
  TimeZones: undefined;
  Privacy: undefined;
};

export type Destination = {
  [Name in keyof StackParams]: { name: Name; params?: StackParams[Name] };
}[keyof StackParams];

export type ScreenProps<Name extends keyof StackParams> =
  NativeStackScreenProps<StackParams, Name>;

export function useAppNavigation(): NativeStackNavigationProp<StackParams> {
  return useNavigation();
}
