import type { Screens } from '@/types/routes';
import type { MoiRoutes } from '@/types/routes/moi';

export const moiScreens: Partial<Screens<MoiRoutes>> = {};
