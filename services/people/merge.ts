import { derivedId } from '@/rules/ids';
import { personLinks } from '@/schema';
import { remove, saveAll } from '@/services/db/records';
import type { Book, Tx } from '@/services/db/types';
import { Refusal } from '@/utils/refusal';

import { linksOf } from './identity';
import { liveSet } from './people';

/** Leaves these people joined to the root alone, and `apart` joined to nobody. */
async function join(tx: Tx, rootId: string, ids: string[], apart?: string) {
  const links = ids
    .filter((id) => id !== rootId && id !== apart)
    .map((otherId) => ({
      id: derivedId('samePerson', ...[rootId, otherId].sort()),
      kind: 'same' as const,
      personId: rootId,
      otherId,
    }));
  const before = await linksOf(tx, ids, 'same');
  const kept = await saveAll(tx, personLinks, links);
  await remove(
    tx,
    personLinks,
    before.map(({ id }) => id).filter((id) => !kept.includes(id)),
  );
}

/** Makes two people one, under the name of `keepId`. */
export const mergePeople = (book: Book, { keepId, otherId }: { keepId: string; otherId: string }) =>
  book.write(async (tx) => {
    const kept = await liveSet(tx, keepId);
    if (kept.ids.includes(otherId)) throw new Refusal('people.samePerson', { field: 'otherId' });
    await join(tx, kept.person.id, [...kept.ids, ...(await liveSet(tx, otherId)).ids]);
  });

/** Takes a merged record out of its set again, with the dealings that were recorded under it. */
export const separatePerson = (book: Book, id: string) =>
  book.write(async (tx) => {
    const { person, ids } = await liveSet(tx, id);
    await join(tx, person.id, ids, id);
  });
