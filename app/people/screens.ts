import type { Screens } from '@/types/routes';
import type { PeopleRoutes } from '@/types/routes/people';

export const peopleScreens: Partial<Screens<PeopleRoutes>> = {};
