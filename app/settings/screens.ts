import type { Screens } from '@/types/routes';
import type { SettingsRoutes } from '@/types/routes/settings';

export const settingsScreens: Partial<Screens<SettingsRoutes>> = {};
