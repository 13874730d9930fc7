import type { Screens } from '@/types/routes';
import type { WageRoutes } from '@/types/routes/wages';

import { AdvanceForm } from './AdvanceForm';
import { Settle } from './Settle';
import { Settlement } from './Settlement';
import { WageSheet } from './WageSheet';
import { Worker } from './Worker';
import { WorkerForm } from './WorkerForm';
import { Workers } from './Workers';

export const wagesScreens: Screens<WageRoutes> = {
  AdvanceForm,
  Settle,
  Settlement,
  WageSheet,
  Worker,
  WorkerForm,
  Workers,
};
