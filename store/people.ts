import { findPeople, readPersonCard, savePerson } from '@/services/people/people';

import { endpoints } from './api';

export const { useFindPeopleQuery, usePersonCardQuery, useSavePersonMutation } = endpoints(({ query, mutation }) => ({
  findPeople: query(findPeople),
  personCard: query(readPersonCard),
  savePerson: mutation(savePerson),
}));
