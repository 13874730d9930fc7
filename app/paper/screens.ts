import type { Screens } from '@/types/routes';
import type { PaperRoutes } from '@/types/routes/paper';

import { Export } from './Export';
import { Import } from './Import';

export const paperScreens: Screens<PaperRoutes> = { Export, Import };
