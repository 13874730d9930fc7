import type { Screens } from '@/types/routes';
import type { FarmRoutes } from '@/types/routes/farm';

export const farmScreens: Partial<Screens<FarmRoutes>> = {};
