import { almanacArea } from './almanac/area';
import { billsArea } from './bills/area';
import { syncArea } from './sync/area';
import { farmArea } from './farm/area';
import { loansArea } from './loans/area';
import { moiArea } from './moi/area';
import { moneyArea } from './money/area';
import { peopleArea } from './people/area';
import { photosArea } from './photos/area';
import { plannerArea } from './planner/area';
import { savingsArea } from './savings/area';
import { searchArea } from './search/area';
import { wagesArea } from './wages/area';
import type { Area } from './area';

const withRecords = [
  peopleArea,
  moneyArea,
  loansArea,
  savingsArea,
  billsArea,
  moiArea,
  farmArea,
  wagesArea,
  plannerArea,
  almanacArea,
  photosArea,
  syncArea,
];

export const areas: Area[] = [...withRecords, searchArea(withRecords)];
