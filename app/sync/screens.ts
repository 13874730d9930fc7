import type { Screens } from '@/types/routes';
import type { SyncRoutes } from '@/types/routes/sync';

export const syncScreens: Partial<Screens<SyncRoutes>> = {};
