import { moiHistory, personTally } from '@/services/moi/balance';
import { cashTally, saveNoteCounts } from '@/services/moi/cashTally';
import { nextSerial } from '@/services/moi/counters';
import { saveMoiEntry } from '@/services/moi/entries';
import { listMoiEvents, readMoiEvent, saveMoiEvent } from '@/services/moi/events';
import { listAwaited, listMoiEntries, villageTotals } from '@/services/moi/guestList';
import { findGuests, readGuest } from '@/services/moi/guests';
import { likelyFunction } from '@/services/moi/invitations';
import { listInvitees } from '@/services/moi/invitees';
import { eventResults } from '@/services/moi/spending';

import { endpoints } from './api';

export const {
  useMoiEventsInfiniteQuery,
  useMoiEventQuery,
  useMoiEntriesInfiniteQuery,
  useMoiVillagesQuery,
  useMoiAwaitedInfiniteQuery,
  useMoiGuestsQuery,
  useLazyMoiGuestsQuery,
  useMoiGuestQuery,
  useMoiTallyQuery,
  useMoiHistoryQuery,
  useLikelyMoiEventQuery,
  useNextMoiSerialQuery,
  useMoiCashTallyQuery,
  useMoiResultsQuery,
  useMoiInviteesInfiniteQuery,
  useSaveNoteCountsMutation,
  useSaveMoiEventMutation,
  useSaveMoiEntryMutation,
} = endpoints(({ query, paged, mutation }) => ({
  moiEvents: paged(listMoiEvents),
  moiEvent: query(readMoiEvent),
  moiEntries: paged(listMoiEntries),
  moiVillages: query(villageTotals),
  moiAwaited: paged(listAwaited),
  moiGuests: query(findGuests),
  moiGuest: query(readGuest),
  moiTally: query(personTally),
  moiHistory: query(moiHistory),
  likelyMoiEvent: query(likelyFunction),
  nextMoiSerial: query(nextSerial),
  moiCashTally: query(cashTally),
  moiResults: query(eventResults),
  moiInvitees: paged(listInvitees),
  saveNoteCounts: mutation(saveNoteCounts),
  saveMoiEvent: mutation(saveMoiEvent),
  saveMoiEntry: mutation(saveMoiEntry),
}));
