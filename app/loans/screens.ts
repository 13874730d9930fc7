import type { Screens } from '@/types/routes';
import type { LoanRoutes } from '@/types/routes/loans';

import { DebtScreen } from './DebtScreen';
import { LoanForm } from './LoanForm';
import { Owed } from './Owed';
import { PledgeForm } from './PledgeForm';
import { RepaymentForm } from './RepaymentForm';

export const loansScreens: Screens<LoanRoutes> = {
  Loan: DebtScreen,
  LoanForm,
  Pledge: DebtScreen,
  PledgeForm,
  RepaymentForm,
  Owed,
};
