import { moiHistory, personTally } from '@/services/moi/balance';
import { saveMoiEntry } from '@/services/moi/entries';
import { listMoiEvents, readMoiEvent, saveMoiEvent } from '@/services/moi/events';
import { listAwaited, listMoiEntries, villageTotals } from '@/services/moi/guestList';
import { findGuests, readGuest } from '@/services/moi/guests';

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
  saveMoiEvent: mutation(saveMoiEvent),
  saveMoiEntry: mutation(saveMoiEntry),
}));
