import {
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, type IconName } from '../components/Icon/Icon';
import type { TabParams } from '../hooks/useAppNavigation';
import { CompareScreen } from '../screens/Compare/CompareScreen';
import { DashboardScreen } from '../screens/Dashboard/DashboardScreen';
import { EventsScreen } from '../screens/Events/EventsScreen';
import { GoalsScreen } from '../screens/Goals/GoalsScreen';
import { SettingsScreen } from '../screens/Settings/SettingsScreen';
import { TAB_BAR_HEIGHT } from '../styles/measures';
import { useColors } from '../styles/theme';
import { styles } from './styles';

const Tab = createBottomTabNavigator<TabParams>();

function createTabOptions(icon: IconName): BottomTabNavigationOptions {
  return {
    tabBarIcon: ({ focused }) => (
      <Icon name={icon} size={19} color={focused ? 'text' : 'outline'} />
    ),
  };
}

export function TabNavigator(): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        // Hidden tabs skip the renders that a running check causes.
        freezeOnBlur: true,
        tabBarActiveTintColor: colors.text,
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: styles.tabLabel,
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
      }}>
      <Tab.Screen
        name="Dashboard"
        component={DashboardScreen}
        options={createTabOptions('house')}
      />
      <Tab.Screen
        name="Compare"
        component={CompareScreen}
        options={createTabOptions('scale-balanced')}
      />
      <Tab.Screen
        name="Events"
        component={EventsScreen}
        options={createTabOptions('calendar-day')}
      />
      <Tab.Screen
        name="Goals"
        component={GoalsScreen}
        options={createTabOptions('bullseye')}
      />
      <Tab.Screen
        name="Settings"
        component={SettingsScreen}
        options={createTabOptions('gear')}
      />
    </Tab.Navigator>
  );
}
