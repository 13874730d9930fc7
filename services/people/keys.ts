import { MAX_LINE_LENGTH } from '@/constants/limits';
import { nameKeys, phoneKeys } from '@/rules/names';
import { villageNames, villageOrder } from '@/rules/names/villages';
import { people, personKeys, personLinks, personRoots } from '@/schema';
import { bothSides, follow, idsOf } from '@/services/db/follow';
import { insertRows } from '@/services/db/rows';
import { among } from '@/services/db/sql';
import type { Tx } from '@/services/db/types';
import type { SqlValue } from '@/types/device/storage';
import { distinct } from '@/utils/collections';
import { remembered } from '@/utils/remembered';

import { distinctSets, type MergedSet } from './identity';

/** The details that are searched. A match on an earlier one ranks higher. */
export const FIELD = { name: 0, initial: 1, village: 2, phone: 3, kinName: 4 };
const SEARCHED = Object.keys(FIELD) as (keyof typeof FIELD)[];

/** Names, initials and villages repeat. */
const REMEMBERED = 2000;
const orderOfVillage = remembered(villageOrder, REMEMBERED);
const keysOfName = remembered(nameKeys, REMEMBERED);
const KEYS_OF: Record<keyof typeof FIELD, (text: string) => string[]> = {
  name: keysOfName,
  initial: keysOfName,
  village: remembered((village: string) => [village, ...villageNames(village)].flatMap(nameKeys), REMEMBERED),
  phone: phoneKeys,
  kinName: keysOfName,
};

function keyRows(sets: MergedSet[]) {
  const rows: SqlValue[][] = [];
  for (const { person, others } of sets)
    for (const field of SEARCHED) {
      const keys = new Set<string>();
      for (const row of [person, ...others])
        if (row[field]) for (const key of KEYS_OF[field](row[field].slice(0, MAX_LINE_LENGTH))) keys.add(key);
      for (const key of keys) rows.push([key, person.id, FIELD[field]]);
    }
  return rows;
}

function rootRows({ person, ids }: MergedSet) {
  const { name, village, initial, deletedAt } = person;
  const sortName = [name, village, initial].join('\t').toLowerCase();
  const villageSound = orderOfVillage(village);
  return ids.map((id) => [id, person.id, Number(id === person.id && !deletedAt), sortName, village, villageSound]);
}

async function reindex(tx: Tx, changed: string[]) {
  if (changed.length === 0) return;
  const sets = await distinctSets(tx, changed);
  const ids = distinct([...changed, ...sets.flatMap((set) => set.ids)]);
  await tx.local.delete(personRoots).where(among(personRoots.id, ids));
  await tx.local.delete(personKeys).where(among(personKeys.rootId, ids));
  await insertRows(
    tx,
    'personRoots',
    ['id', 'rootId', 'listed', 'sortName', 'village', 'villageSound'],
    sets.flatMap(rootRows),
  );
  await insertRows(tx, 'personKeys', ['key', 'rootId', 'field'], keyRows(sets));
}

export const keyFollowers = [
  follow(people, (tx, changes) => reindex(tx, idsOf(changes))),
  follow(personLinks, (tx, changes) =>
    reindex(
      tx,
      bothSides(changes).flatMap((link) => (link.kind === 'same' ? [link.personId, link.otherId] : [])),
    ),
  ),
];
