import type { Screens } from '@/types/routes';
import type { AlmanacRoutes } from '@/types/routes/almanac';

export const almanacScreens: Partial<Screens<AlmanacRoutes>> = {};
