import type { Screens } from '@/types/routes';
import type { SyncRoutes } from '@/types/routes/sync';

import { Conflict } from './Conflict';
import { Conflicts } from './Conflicts';
import { ReviewItems } from './ReviewItems';
import { Sync } from './Sync';

export const syncScreens: Screens<SyncRoutes> = { Sync, Conflicts, Conflict, ReviewItems };
