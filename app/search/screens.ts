import type { Screens } from '@/types/routes';
import type { SearchRoutes } from '@/types/routes/search';

export const searchScreens: Partial<Screens<SearchRoutes>> = {};
