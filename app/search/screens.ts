import type { Screens } from '@/types/routes';
import type { SearchRoutes } from '@/types/routes/search';

import { Search } from './Search';

export const searchScreens: Screens<SearchRoutes> = { Search };
