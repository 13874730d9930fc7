import type { Screens } from '@/types/routes';
import type { PaperRoutes } from '@/types/routes/paper';

export const paperScreens: Partial<Screens<PaperRoutes>> = {};
