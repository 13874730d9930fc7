import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { useDeferredValue, type ReactNode } from 'react';

import { ScreenBoundary } from '@/components/frame/ScreenBoundary';
import { TabBar } from '@/components/frame/TabBar';
import { useSettings } from '@/context/SettingsContext';
import { OutOfSight } from '@/store/api';
import type { TabRoutes } from '@/types/routes';

import { MoiTab } from '../moi/MoiEvents';
import { FirstRun } from '../settings/FirstRun';
import { FarmTab } from './FarmTab';
import { HomeTab } from './HomeTab';
import { MoneyTab } from './MoneyTab';
import { PeopleTab } from './PeopleTab';

const Tab = createBottomTabNavigator<TabRoutes>();

function TabScreen({ children }: { children: ReactNode }) {
  const hidden = !useIsFocused();
  // The screen that takes its place is drawn first.
  const outOfSight = useDeferredValue(hidden) && hidden;
  return (
    <OutOfSight value={outOfSight}>
      <ScreenBoundary>{children}</ScreenBoundary>
    </OutOfSight>
  );
}

export function Tabs() {
  if (!useSettings().setUp) return <FirstRun />;
  return (
    <Tab.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <TabScreen>{children}</TabScreen>}
    >
      <Tab.Screen name="Home" getComponent={() => HomeTab} />
      <Tab.Screen name="Money" getComponent={() => MoneyTab} />
      <Tab.Screen name="Farm" getComponent={() => FarmTab} />
      <Tab.Screen name="Moi" getComponent={() => MoiTab} />
      <Tab.Screen name="People" getComponent={() => PeopleTab} />
    </Tab.Navigator>
  );
}
