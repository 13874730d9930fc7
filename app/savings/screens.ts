import type { Screens } from '@/types/routes';
import type { SavingsRoutes } from '@/types/routes/savings';

export const savingsScreens: Partial<Screens<SavingsRoutes>> = {};
