import type { Screens } from '@/types/routes';
import type { SettingsRoutes } from '@/types/routes/settings';

import { Location } from './Location';
import { RecentlyDeleted } from './RecentlyDeleted';
import { SetPin } from './SetPin';
import { Settings } from './Settings';

export const settingsScreens: Screens<SettingsRoutes> = { Settings, Location, SetPin, RecentlyDeleted };
