import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

import type * as screens from '@/app/screens';

/** What a screen is handed. Parameters are strings, because each screen has a URL in the browser. */
export interface ScreenProps<Params> {
  route: { name: string; params: Params };
}

export type MoneySection = 'transactions' | 'loans' | 'pledges' | 'chits' | 'insurance' | 'assets';
export type PlannerSection = 'notes' | 'tasks' | 'reminders';

export type TabRoutes = {
  Home: undefined;
  Money: { section?: MoneySection } | undefined;
  Farm: undefined;
  Moi: undefined;
  People: undefined;
};

type Screens = typeof screens;
type ParamsOf<Screen> = Screen extends () => void
  ? undefined
  : Screen extends (props: ScreenProps<infer Params>) => void
    ? Params
    : never;

/** The parameters of every screen of the root stack. */
export type Routes = {
  [Name in keyof Screens]: Name extends 'Tabs' ? NavigatorScreenParams<TabRoutes> | undefined : ParamsOf<Screens[Name]>;
};

export type Link = {
  [Name in keyof Routes]: undefined extends Routes[Name]
    ? { screen: Name; params?: Routes[Name] }
    : { screen: Name; params: Routes[Name] };
}[keyof Routes];

export type Navigation = NativeStackNavigationProp<Routes>;
