import type { Screens } from '@/types/routes';
import type { WageRoutes } from '@/types/routes/wages';

export const wagesScreens: Partial<Screens<WageRoutes>> = {};
