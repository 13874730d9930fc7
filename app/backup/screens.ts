import type { Screens } from '@/types/routes';
import type { BackupRoutes } from '@/types/routes/backup';

export const backupScreens: Partial<Screens<BackupRoutes>> = {};
