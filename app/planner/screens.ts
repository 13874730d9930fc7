import type { Screens } from '@/types/routes';
import type { PlannerRoutes } from '@/types/routes/planner';

export const plannerScreens: Partial<Screens<PlannerRoutes>> = {};
