// "To collect and to pay", over the dues of every area.
import { totalsByCurrency } from '@/rules/money';
import type { Reader } from '@/services/db/types';
import { weekAhead } from '@/services/feeds';
import { mergedSets, personCard } from '@/services/people/identity';
import { groupBy } from '@/utils/collections';

/** What is behind or falls due within a week, by person. On each side, whoever has waited longest comes first. */
export async function duesByPerson(reader: Reader) {
  const { overdue, coming } = await weekAhead(reader, reader.today());
  const all = [...overdue, ...coming].filter(({ kind, money, side }) => kind === 'due' && (money || side));
  const sets = await mergedSets(
    reader,
    all.map(({ personId }) => personId),
  );

  function onSide(side: 'receivable' | 'payable') {
    const own = all.filter((due) => (due.side ?? 'payable') === side);
    const parties = [...groupBy(own, (due) => due.personId ?? due.id)].map(([id, dues]) => {
      const person = sets.get(id)?.person;
      return {
        id: `${side} ${id}`,
        side,
        dues,
        person: person ? { ...personCard(person), phone: person.phone } : null,
      };
    });
    return { parties, totals: totalsByCurrency(own.flatMap(({ money }) => money ?? [])) };
  }
  return { receivable: onSide('receivable'), payable: onSide('payable') };
}

export type DueParty = Awaited<ReturnType<typeof duesByPerson>>['payable']['parties'][number];
