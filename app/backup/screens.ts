import type { Screens } from '@/types/routes';
import type { BackupRoutes } from '@/types/routes/backup';

import { Backup } from './Backup';
import { Restore } from './Restore';

export const backupScreens: Screens<BackupRoutes> = { Backup, Restore };
