import type { Screens } from '@/types/routes';
import type { LoanRoutes } from '@/types/routes/loans';

export const loansScreens: Partial<Screens<LoanRoutes>> = {};
