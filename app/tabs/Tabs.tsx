import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { ScreenBoundary } from '@/components/frame/ScreenBoundary';
import { TabBar } from '@/components/frame/TabBar';
import { useSettings } from '@/context/SettingsContext';
import type { TabRoutes } from '@/types/routes/frame';

import { FirstRun } from '../settings/FirstRun';
import { FarmTab } from './FarmTab';
import { HomeTab } from './HomeTab';
import { MoneyTab } from './MoneyTab';
import { PeopleTab } from './PeopleTab';

const Tab = createBottomTabNavigator<TabRoutes>();

export function Tabs() {
  if (!useSettings().setUp) return <FirstRun />;
  return (
    <Tab.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <ScreenBoundary>{children}</ScreenBoundary>}
    >
      <Tab.Screen name="Home" component={HomeTab} />
      <Tab.Screen name="Money" component={MoneyTab} />
      <Tab.Screen name="Farm" component={FarmTab} />
      <Tab.Screen name="People" component={PeopleTab} />
    </Tab.Navigator>
  );
}
