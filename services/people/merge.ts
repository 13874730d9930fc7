import { people, personLinks } from '@/schema';
import { remove, saveAll } from '@/services/db/records';
import type { Book, Tx } from '@/services/db/types';
import { findTwinsUnder } from '@/services/merge/twins/find';
import { Refusal } from '@/utils/refusal';

import { hiddenDetails, linksOf, sameLink, samePeople } from './identity';
import { liveSet } from './people';

/** Leaves these people joined to the root alone, and `apart` joined to nobody. */
async function join(tx: Tx, rootId: string, ids: string[], apart?: string) {
  const before = await linksOf(tx, ids, 'same');
  const links = ids
    .filter((id) => id !== rootId && id !== apart)
    .map((otherId) => sameLink(rootId, otherId, hiddenDetails(before, otherId)));
  const kept = await saveAll(tx, personLinks, links);
  await remove(
    tx,
    personLinks,
    before.map(({ id }) => id).filter((id) => !kept.includes(id)),
  );
}

interface Merge {
  keepId: string;
  otherId: string;
}

/** Makes two people one, under the name of `keepId`. */
export async function writeMerge(tx: Tx, { keepId, otherId }: Merge) {
  const kept = await liveSet(tx, keepId);
  if (kept.ids.includes(otherId)) throw new Refusal('people.samePerson', { field: 'otherId' });
  await join(tx, kept.person.id, [...kept.ids, ...(await liveSet(tx, otherId)).ids]);
}

export const mergePeople = (book: Book, merge: Merge) =>
  book.write(async (tx) => {
    await writeMerge(tx, merge);
    // Two phones may have entered one loan or gift under the two spellings.
    await findTwinsUnder(tx, people, await samePeople(tx, merge.keepId));
  });

/** Takes a merged record out of its set again, with the dealings that were recorded under it. */
export const separatePerson = (book: Book, id: string) =>
  book.write(async (tx) => {
    const { person, ids } = await liveSet(tx, id);
    await join(tx, person.id, ids, id);
  });
