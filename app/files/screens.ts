import type { Screens } from '@/types/routes';
import type { FileRoutes } from '@/types/routes/files';

import { Export } from './Export';
import { Import } from './Import';

export const filesScreens: Screens<FileRoutes> = { Export, Import };
