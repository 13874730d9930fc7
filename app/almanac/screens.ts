import type { Screens } from '@/types/routes';
import type { AlmanacRoutes } from '@/types/routes/almanac';

import { Calendar } from './Calendar';
import { Panchangam } from './Panchangam';

export const almanacScreens: Screens<AlmanacRoutes> = { Panchangam, Calendar };
