import { familyOf, linkFamily, unlinkFamily } from '@/services/people/family';
import { mergePeople, separatePerson } from '@/services/people/merge';
import { readPerson, readPersonCard, savePerson } from '@/services/people/people';
import { findVillages, likelyDuplicates, listPeople, villageNamed } from '@/services/people/search';
import { listVillages, renameVillage } from '@/services/people/villages';

import { endpoints } from './api';

export const {
  usePeopleInfiniteQuery,
  usePersonQuery,
  usePersonCardQuery,
  useLazyPersonCardQuery,
  useFamilyQuery,
  useVillagesQuery,
  useVillageListQuery,
  useRenameVillageMutation,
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
  villageList: query(listVillages),
  renameVillage: mutation(renameVillage),
  villageNamed: query(villageNamed),
  likelyDuplicates: query(likelyDuplicates),
  savePerson: mutation(savePerson),
  mergePeople: mutation(mergePeople),
  separatePerson: mutation(separatePerson),
  linkFamily: mutation(linkFamily),
  unlinkFamily: mutation(unlinkFamily),
}));
