import {
  DefaultTheme,
  NavigationContainer,
  type LinkingOptions,
  type NavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, Ref } from 'react';

import { ScreenBoundary } from '@/components/frame/ScreenBoundary';
import { NotificationKeeper } from '@/components/planner/NotificationKeeper';
import { AskProvider } from '@/context/AskContext';
import { OutcomeProvider } from '@/context/OutcomeContext';
import { useSettings } from '@/context/SettingsContext';
import { useColors } from '@/context/ThemeContext';
import { useSearchIndexing } from '@/hooks/useSearchIndexing';
import { useWords } from '@/hooks/useWords';
import type { Routes } from '@/types/routes';

import * as screens from './screens';

const Stack = createNativeStackNavigator();
const names = Object.keys(screens) as (keyof Routes)[];

export interface NavigatorProps {
  navigationRef?: Ref<NavigationContainerRef<Routes>>;
  /** A phone has none, so no link from outside opens a screen, and a launch does not wait to ask for one. */
  linking?: LinkingOptions<Routes>;
}

export function Navigator({ navigationRef, linking }: NavigatorProps) {
  const colors = useColors();
  const { t } = useWords();
  useSearchIndexing();
  const { setUp } = useSettings();
  return (
    <NavigationContainer
      ref={navigationRef}
      linking={linking}
      initialState={setUp ? undefined : { routes: [{ name: 'Tabs' }] }}
      theme={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.page } }}
      documentTitle={{ formatter: () => t('common.appName') }}
    >
      <OutcomeProvider>
        <AskProvider>
          <Stack.Navigator
            initialRouteName="Tabs"
            // On iOS 26 a swipe anywhere would go back, in place of turning the calendar's page.
            screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}
            screenLayout={({ children }) => <ScreenBoundary>{children}</ScreenBoundary>}
          >
            {names.map((name) => (
              <Stack.Screen key={name} name={name} getComponent={() => screens[name] as ComponentType} />
            ))}
          </Stack.Navigator>
          <NotificationKeeper />
        </AskProvider>
      </OutcomeProvider>
    </NavigationContainer>
  );
}
