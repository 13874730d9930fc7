import type { RouteProp } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

import type { AlmanacRoutes } from './almanac';
import type { BackupRoutes } from './backup';
import type { FarmRoutes } from './farm';
import type { FrameRoutes } from './frame';
import type { LoanRoutes } from './loans';
import type { MoiRoutes } from './moi';
import type { MoneyRoutes } from './money';
import type { FileRoutes } from './files';
import type { PeopleRoutes } from './people';
import type { PlannerRoutes } from './planner';
import type { SavingsRoutes } from './savings';
import type { SearchRoutes } from './search';
import type { SettingsRoutes } from './settings';
import type { SyncRoutes } from './sync';
import type { WageRoutes } from './wages';

/** Every screen of the root stack. Parameters are strings, because each screen has a URL in the browser. */
export type Routes = AlmanacRoutes &
  BackupRoutes &
  FarmRoutes &
  FrameRoutes &
  LoanRoutes &
  MoiRoutes &
  MoneyRoutes &
  FileRoutes &
  PeopleRoutes &
  PlannerRoutes &
  SavingsRoutes &
  SearchRoutes &
  SettingsRoutes &
  SyncRoutes &
  WageRoutes;

export type Link = {
  [Name in keyof Routes]: undefined extends Routes[Name]
    ? { screen: Name; params?: Routes[Name] }
    : { screen: Name; params: Routes[Name] };
}[keyof Routes];

export type Navigation = NativeStackNavigationProp<Routes>;

export interface ScreenProps<Name extends keyof Routes> {
  route: RouteProp<Routes, Name>;
}

/** One area's screens, by route name. */
export type Screens<Area> = { [Name in keyof Area & keyof Routes]: ComponentType<ScreenProps<Name>> };
