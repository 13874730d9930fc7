import type { NavigatorScreenParams } from '@react-navigation/native';

export type MoneySection = 'transactions' | 'loans' | 'pledges' | 'chits' | 'insurance' | 'assets';

export type TabRoutes = {
  Home: undefined;
  Money: { section?: MoneySection } | undefined;
  Farm: undefined;
  People: undefined;
};

export type FrameRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  /** Opens any record, by its table's name, on the screen that its area gives it. */
  Record: { table: string; id: string };
};
