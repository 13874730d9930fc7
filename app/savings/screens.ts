import type { Screens } from '@/types/routes';
import type { SavingsRoutes } from '@/types/routes/savings';

import { AssetForm } from './AssetForm';
import { Chit } from './Chit';
import { ChitForm } from './ChitForm';
import { NetWorth } from './NetWorth';
import { Policy } from './Policy';
import { PolicyForm } from './PolicyForm';
import { PremiumForm } from './PremiumForm';

export const savingsScreens: Screens<SavingsRoutes> = {
  Chit,
  ChitForm,
  Policy,
  PolicyForm,
  PremiumForm,
  AssetForm,
  NetWorth,
};
