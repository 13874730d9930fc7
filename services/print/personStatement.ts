import { abs, signOf } from '@/rules/decimal';
import { goldPhrase } from '@/rules/gold';
import { balanceOf, countOf, worthPhrase, type MoiTally } from '@/rules/moi';
import { totalsByCurrency } from '@/rules/money';
import { MOI_DIRECTIONS } from '@/schema';
import type { Reader } from '@/services/db/types';
import { balances, dealings } from '@/services/feeds';
import { onSide } from '@/services/worth/owed';
import { personTally } from '@/services/moi/balance';
import { mergedSet, personCard } from '@/services/people/identity';
import type { Dealing } from '@/types/feeds';
import type { DateCursor } from '@/types/paging';
import type { Phrase } from '@/types/phrase';

import { AMOUNT, DETAILS, lineTable, type Printout, type PrintoutRow } from './printout';

const SIDES = ['receivable', 'payable'] as const;

async function allDealings(reader: Reader, personId: string) {
  const lines: Dealing[] = [];
  let cursor: DateCursor | null = null;
  do {
    const page = await dealings(reader, personId, cursor);
    lines.push(...page.items);
    cursor = page.next;
  } while (cursor);
  return lines.reverse();
}

function moiRows(tally: MoiTally): PrintoutRow[] {
  if (countOf(tally) === 0) return [];
  const { money, gold } = balanceOf(tally);
  const leads: [string, Phrase][] = [
    ...money.map(({ amount, currency }): [string, Phrase] => [amount, { amount: abs(amount), currency }]),
    [gold, goldPhrase(abs(gold))],
  ];
  return [
    ...MOI_DIRECTIONS.filter((side) => tally[side].count > 0).map((side): PrintoutRow => ({
      cells: [{ key: `moi.${side}` }, worthPhrase(tally[side])],
    })),
    ...leads
      .filter(([lead]) => signOf(lead) !== 0)
      .map(([lead, worth]): PrintoutRow => ({
        cells: [{ key: signOf(lead) > 0 ? 'moi.theyGaveMore' : 'moi.weGaveMore' }, worth],
        look: 'subtotal',
      })),
  ];
}

export async function personStatement(reader: Reader, personId: string): Promise<Printout | null> {
  const person = (await mergedSet(reader, personId))?.person;
  if (!person) return null;
  const owed = await balances(reader, { personId });
  return {
    title: 'printing.person',
    subject: [personCard(person).fullName || { key: 'people.unnamed' }, person.village],
    facts: (['kinName', 'phone'] as const).map((detail) => ({
      label: `exporting.of_${detail}`,
      value: person[detail],
    })),
    figures: SIDES.flatMap((side) =>
      totalsByCurrency(onSide(owed, side).map(({ money }) => money)).map((value) => ({
        label: { key: `common.${side}` as const },
        value,
      })),
    ),
    tables: [
      ...SIDES.map((side) => lineTable({ key: `common.${side}` }, onSide(owed, side))),
      { title: { key: 'common.moi' }, columns: [DETAILS, AMOUNT], rows: moiRows(await personTally(reader, personId)) },
      lineTable({ key: 'printing.dealings' }, await allDealings(reader, personId)),
    ],
    footnote: { key: 'printing.whoseSide' },
  };
}
