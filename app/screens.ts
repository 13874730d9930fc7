import { almanacScreens } from './almanac/screens';
import { backupScreens } from './backup/screens';
import { farmScreens } from './farm/screens';
import { loansScreens } from './loans/screens';
import { moiScreens } from './moi/screens';
import { moneyScreens } from './money/screens';
import { filesScreens } from './files/screens';
import { peopleScreens } from './people/screens';
import { plannerScreens } from './planner/screens';
import { savingsScreens } from './savings/screens';
import { searchScreens } from './search/screens';
import { settingsScreens } from './settings/screens';
import { syncScreens } from './sync/screens';
import { wagesScreens } from './wages/screens';
import { RecordScreen } from './RecordScreen';
import { Tabs } from './tabs/Tabs';

/** Every screen of the root stack, by route name. */
export const screens = {
  Tabs,
  Record: RecordScreen,
  ...almanacScreens,
  ...backupScreens,
  ...farmScreens,
  ...loansScreens,
  ...moiScreens,
  ...moneyScreens,
  ...filesScreens,
  ...peopleScreens,
  ...plannerScreens,
  ...savingsScreens,
  ...searchScreens,
  ...settingsScreens,
  ...syncScreens,
  ...wagesScreens,
};
