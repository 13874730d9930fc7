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
import { routePath } from '@/utils/routePath';

import * as screens from './screens';

const Stack = createNativeStackNavigator();
const names = Object.keys(screens) as (keyof Routes)[];

// With no prefixes, no link from outside opens a screen on a phone. In a browser each screen has its URL.
const linking: LinkingOptions<Routes> = {
  prefixes: [],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      ...Object.fromEntries(names.map((name) => [name, routePath(name)])),
      Tabs: { screens: { Home: '', Money: 'money', Farm: 'farm', Moi: 'moi', People: 'people' } },
    },
  },
};

export type NavigationRef = Ref<NavigationContainerRef<Routes>>;

export function Navigator({ ref }: { ref?: NavigationRef }) {
  const colors = useColors();
  const { t } = useWords();
  useSearchIndexing();
  const { setUp } = useSettings();
  return (
    <NavigationContainer
      ref={ref}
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
