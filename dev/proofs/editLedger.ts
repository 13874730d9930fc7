// Knows, from outside the phones and without their stamps, what each user entered and what each knowingly replaced.
import assert from 'node:assert/strict';

import { readEdits } from '@/rules/edits';
import { isInConflict, isReadable, sameVersion } from '@/rules/merging';
import { EPOCH, shapeOf, type Content, type StoredRow } from '@/schema';
import { findTable } from '@/services/merge/travelling';
import { byId, groupBy } from '@/utils/collections';
import { remembered } from '@/utils/remembered';

export interface Held {
  table: string;
  row: StoredRow;
}

/** What an import or an undo writes gives way to other phones. */
export type Deed = 'edit' | 'import' | 'undo';

interface Fact {
  /** A row's id and a group of its fields, `exists`, or `counts` for a part whose owner is live. */
  about: string;
  says: string;
}

const groupsIn = remembered((table: string) => {
  const { groups, fields } = shapeOf(findTable(table)!);
  // A part's owner changes by itself when twins become one.
  const chosen = fields.filter((field) => isReadable(field) && !field.owner).map(({ name }) => name);
  const owners = fields.filter(({ owner }) => owner).map(({ name }) => name);
  return { owners, groups: groups.filter((group) => group.some((name) => chosen.includes(name))) };
});

const fieldFacts = (table: string, row: Content): Fact[] =>
  groupsIn(table).groups.map((group) => ({
    about: `${row.id} ${group[0]}`,
    says: String(group.map((name) => row[name])),
  }));

const existence = ({ id, deletedAt }: Content): Fact => ({ about: `${id} exists`, says: String(!deletedAt) });
const counts = ({ id }: Content): Fact => ({ about: `${id} counts`, says: 'true' });
const ownersOf = ({ table, row }: Held) => groupsIn(table).owners.flatMap((name) => (row[name] as string | null) ?? []);
const keyOf = ({ about, says }: Fact) => `${about} ${says}`;
const inConflict = ({ table, row }: Held) => isInConflict(shapeOf(findTable(table)!), row);

/** All that a row says, with what its conflicts hold aside. */
function factsOf({ table, row }: Held) {
  const aside = row.edits?.includes('rivals') ? readEdits(shapeOf(findTable(table)!), row).groups.flat() : [];
  return [row, ...aside.map(({ values }) => ({ ...row, ...values }))].flatMap((version) => [
    existence(version),
    ...fieldFacts(table, version),
  ]);
}

export function createEditLedger() {
  const entered: (Fact & { id: string; phone: object; step: number; deed: Deed })[] = [];
  /** For each fact, the last step at which somebody knowingly did away with it. */
  const givenUp = new Map<string, number>();
  const everDeleted = new Set<string>();
  /** The phones on which each row was entered. */
  const makers = new Map<string, object[]>();
  let [step, abandoned] = [0, false];
  const giveUp = (fact: Fact) => givenUp.set(keyOf(fact), step);

  function noteRow(phone: object, deed: Deed, { table, row }: Held, old: Held | undefined, before: Held[]) {
    const [was, is] = [old ? fieldFacts(table, old.row).map(keyOf) : [], fieldFacts(table, row)];
    const enter = (...facts: Fact[]) =>
      entered.push(...facts.map((fact) => ({ ...fact, id: row.id, phone, deed, step })));
    const stillHeld = factsOf({ table, row }).map(keyOf);
    if (row.deletedAt && deed === 'undo') {
      // It takes back this phone's own entry, and no other.
      for (const entry of entered)
        if (entry.id === row.id && (entry.phone === phone || everDeleted.has(row.id))) entry.step = -1;
    } else if (row.deletedAt) {
      if (old) [...factsOf(old), counts(row)].forEach(giveUp);
      if (!old?.row.deletedAt) everDeleted.add(row.id);
      if (row.deletedAt !== EPOCH) enter(existence(row));
    } else {
      const isNew = !old || !!old.row.deletedAt;
      if (old) factsOf(old).forEach((fact) => stillHeld.includes(keyOf(fact)) || giveUp(fact));
      if (isNew) makers.set(row.id, [...(makers.get(row.id) ?? []), phone]);
      enter(...is.filter((fact) => !was.includes(keyOf(fact))));
      if (isNew || deed === 'edit') enter(existence(row));
      const ownersLive = ownersOf({ table, row }).every(
        (id) => !before.find((each) => each.row.id === id)?.row.deletedAt,
      );
      if (!old && ownersLive) enter(counts(row));
    }
    if (row.deletedAt)
      before
        .filter((part) => ownersOf(part).includes(row.id))
        .forEach((part) => givenUp.set(keyOf(counts(part.row)), Infinity));
  }

  return {
    makers,
    /** Notes a user's action by the rows before it and after it. */
    note(phone: object, deed: Deed, before: Held[], after: Held[]) {
      step += 1;
      const left = new Map(before.map((held) => [held.row.id, held]));
      for (const held of after) {
        const old = left.get(held.row.id);
        left.delete(held.row.id);
        if (held.table !== 'twins' && !(old && sameVersion(old.row, held.row))) noteRow(phone, deed, held, old, before);
      }
      for (const old of left.values())
        noteRow(phone, deed, { ...old, row: { ...old.row, deletedAt: EPOCH } }, old, before);
    },
    /** The user is about to wipe or replace a book with these rows. */
    abandon(rows: Held[]) {
      [step, abandoned] = [step + 1, true];
      for (const held of rows) [...factsOf(held), counts(held.row)].forEach(giveUp);
    },
    /** Gives the number of edits that had a row, but not a field, in common with another phone's. */
    check(final: Held[], unknownPast: string[]) {
      const rows = byId(final.map((held) => ({ ...held, id: held.row.id })));
      const inSight = (held?: Held) => !!held && (!held.row.deletedAt || inConflict(held));
      const twins = new Set(final.flatMap(({ row }) => [row.firstId, row.secondId]));
      const held = new Set(
        final
          .flatMap((each) => {
            if (!inSight(each)) return existence(each.row);
            return ownersOf(each).every((id) => inSight(rows.get(id)))
              ? [...factsOf(each), counts(each.row)]
              : factsOf(each);
          })
          .map(keyOf),
      );
      const standing = entered.filter((entry) => entry.step >= (givenUp.get(keyOf(entry)) ?? 0));
      const entriesOn = groupBy(entered, ({ about }) => about);
      const contested = ({ about, phone }: (typeof entered)[number]) =>
        entriesOn.get(about)!.some((other) => other.phone !== phone);

      const lost = standing.filter((entry) => {
        const { id, about, says, deed } = entry;
        const onRow = /exists|counts/.test(about);
        const yields =
          deed !== 'edit' && (everDeleted.has(id) || (!onRow && (contested(entry) || !inSight(rows.get(id)))));
        const twinCameBack = says === 'false' && twins.has(id);
        return !held.has(keyOf(entry)) && !yields && !twinCameBack;
      });
      assert.deepEqual(lost.map(keyOf), [], 'edits were lost');

      const alone = standing.filter(
        (entry) => !abandoned && !/exists|counts/.test(entry.about) && !everDeleted.has(entry.id) && !contested(entry),
      );
      for (const { id, about, says } of alone) {
        if (!inSight(rows.get(id)) || unknownPast.includes(id)) continue;
        const said = new Set(factsOf(rows.get(id)!).flatMap((fact) => (fact.about === about ? fact.says : [])));
        assert.deepEqual([...said], [says], `${about}, which one phone alone edited`);
      }
      return alone.filter(({ id, phone }) => entered.some((other) => other.id === id && other.phone !== phone)).length;
    },
  };
}

export type EditLedger = ReturnType<typeof createEditLedger>;
