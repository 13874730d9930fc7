import { almanacArea } from './almanac/area';
import { farmArea } from './farm/area';
import { loansArea } from './loans/area';
import { moiArea } from './moi/area';
import { moneyArea } from './money/area';
import { peopleArea } from './people/area';
import { plannerArea } from './planner/area';
import { savingsArea } from './savings/area';
import { wagesArea } from './wages/area';
import type { Area } from './area';

export const areas: Area[] = [
  peopleArea,
  moneyArea,
  loansArea,
  savingsArea,
  moiArea,
  farmArea,
  wagesArea,
  plannerArea,
  almanacArea,
];
