import { abs, signOf } from '@/rules/decimal';
import { goldPhrase } from '@/rules/gold';
import { balanceOf, countOf, worthPhrase, type MoiTally } from '@/rules/moi';
import { totalsByCurrency } from '@/rules/money';
import { MOI_DIRECTIONS } from '@/schema';
import type { Reader } from '@/services/db/types';
import { balances, dealings } from '@/services/feeds';
import { onSide } from '@/services/worth/owed';
import { personTally } from '@/services/moi/balance';
import { creditLedger, type CreditCursor, type CreditLine } from '@/services/money/creditLedger';
import { mergedSet, personCard } from '@/services/people/identity';
import type { DateCursor, Page } from '@/types/paging';
import type { Phrase } from '@/types/phrase';

import {
  AMOUNT,
  DATE,
  DETAILS,
  lineTable,
  signed,
  type Printout,
  type PrintoutRow,
  type PrintoutTable,
} from './printout';

const SIDES = ['receivable', 'payable'] as const;

async function oldestFirst<Item, Cursor>(read: (cursor: Cursor | null) => Promise<Page<Item, Cursor>>) {
  const lines: Item[] = [];
  let cursor: Cursor | null = null;
  do {
    const page: Page<Item, Cursor> = await read(cursor);
    lines.push(...page.items);
    cursor = page.next;
  } while (cursor);
  return lines.reverse();
}

const creditTable = (lines: CreditLine[]): PrintoutTable => ({
  title: { key: 'money.credit' },
  columns: [DATE, DETAILS, AMOUNT, ...SIDES.map((side) => ({ heading: `printing.${side}`, look: 'figure' }) as const)],
  rows: lines.map((line) => {
    const balance = { ...line.money, amount: abs(line.balance) };
    const owed = signOf(line.balance) < 0 ? ['', balance] : [balance, ''];
    return { cells: [{ day: line.date }, [line.title, line.detail], signed(line), ...owed] };
  }),
});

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
        label: { key: `printing.${side}` as const },
        value,
      })),
    ),
    tables: [
      ...SIDES.map((side) => lineTable({ key: `printing.${side}` }, onSide(owed, side))),
      creditTable(await oldestFirst((cursor: CreditCursor | null) => creditLedger(reader, personId, cursor))),
      { title: { key: 'common.moi' }, columns: [DETAILS, AMOUNT], rows: moiRows(await personTally(reader, personId)) },
      lineTable(
        { key: 'printing.dealings' },
        await oldestFirst((cursor: DateCursor | null) => dealings(reader, personId, cursor)),
      ),
    ],
    footnote: { key: 'printing.whoseSide' },
  };
}
