import {
  createBottomTabNavigator,
  type BottomTabBarProps,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Settings from 'lucide-react-native/icons/settings';
import Users from 'lucide-react-native/icons/users';
import type { JSX } from 'react';
import { FloatingTabBar } from '../components/app/FloatingTabBar';
import { usePreloadedSessions } from '../hooks/queries/useSessionPages';
import { ClassesScreen } from '../screens/ClassesScreen';
import { HistoryScreen } from '../screens/HistoryScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { StrapsScreen } from '../screens/StrapsScreen';
import type { TabParamList } from '../types/navigation';

const Tab = createBottomTabNavigator<TabParamList>();

export function BottomTabs(): JSX.Element {
  usePreloadedSessions();

  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Classes" component={ClassesScreen} options={createOptions(Users)} />
      <Tab.Screen name="Straps" component={StrapsScreen} options={createOptions(Bluetooth)} />
      <Tab.Screen name="History" component={HistoryScreen} options={createOptions(ChartColumn)} />
      <Tab.Screen name="Settings" component={SettingsScreen} options={createOptions(Settings)} />
    </Tab.Navigator>
  );
}

function renderTabBar(props: BottomTabBarProps): JSX.Element {
  return <FloatingTabBar {...props} />;
}

function createOptions(Icon: LucideIcon): BottomTabNavigationOptions {
  return { tabBarIcon: ({ color, size }) => <Icon color={color} size={size} /> };
}
