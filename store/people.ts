import { familyOf, linkFamily, unlinkFamily } from '@/services/people/family';
import { mergePeople, separatePerson } from '@/services/people/merge';
import { readPerson, readPersonCard, savePerson } from '@/services/people/people';
import { findVillages, likelyDuplicates, listPeople, villageNamed } from '@/services/people/search';

import { endpoints } from './api';

export const {
  usePeopleInfiniteQuery,
  usePersonQuery,
  usePersonCardQuery,
  useLazyPersonCardQuery,
  useFamilyQuery,
  useVillagesQuery,
  useVillageNamedQuery,
  useLazyVillageNamedQuery,
  useLikelyDuplicatesQuery,
  useLazyLikelyDuplicatesQuery,
  useSavePersonMutation,
  useMergePeopleMutation,
  useSeparatePersonMutation,
  useLinkFamilyMutation,
  useUnlinkFamilyMutation,
} = endpoints(({ query, paged, mutation }) => ({
  people: paged(listPeople),
  person: query(readPerson),
  personCard: query(readPersonCard),
  family: query(familyOf),
  villages: query(findVillages),
  villageNamed: query(villageNamed),
  likelyDuplicates: query(likelyDuplicates),
  savePerson: mutation(savePerson),
  mergePeople: mutation(mergePeople),
  separatePerson: mutation(separatePerson),
  linkFamily: mutation(linkFamily),
  unlinkFamily: mutation(unlinkFamily),
}));
