import type { Screens } from '@/types/routes';
import type { MoneyRoutes } from '@/types/routes/money';

import { Categories } from './Categories';
import { CategoryForm } from './CategoryForm';
import { RateForm } from './RateForm';
import { Summary } from './Summary';
import { TransactionForm } from './TransactionForm';

export const moneyScreens: Screens<MoneyRoutes> = { TransactionForm, Summary, Categories, CategoryForm, RateForm };
