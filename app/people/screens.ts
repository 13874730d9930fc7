import type { Screens } from '@/types/routes';
import type { PeopleRoutes } from '@/types/routes/people';

import { FamilyLinkForm } from './FamilyLinkForm';
import { Person } from './Person';
import { PersonForm } from './PersonForm';

export const peopleScreens: Screens<PeopleRoutes> = { Person, PersonForm, FamilyLinkForm };
