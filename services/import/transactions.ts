import { transferHintOf } from '@/rules/importing/transfers';
import { accounts, bills, CASH, categories, crops, moiEvents, transactions, transfers } from '@/schema';
import type { Reader } from '@/services/db/types';
import { CASH_LINE } from '@/services/money/accounts';
import type { Records, TransactionRecord } from '@/types/importing';
import { distinct, groupBy } from '@/utils/collections';
import { Refusal } from '@/utils/refusal';
import { remembered } from '@/utils/remembered';

import { accountFinder, accountIdOf, UNNAMED_ACCOUNT } from './accounts';
import { awaitedMoney } from './awaitedMoney';
import { categoryFinder } from './categories';
import { freshRows, holderOfMost } from './freshRows';
import type { Guest, GuestList } from './guests';
import { heldMoney, type HeldMoney } from './heldMoney';
import { moneyDoubles, type MoneyRow } from './moneyDoubles';
import { namedRecords } from './namedRecords';
import { totalsByKind } from './totals';
import { batch, isAdded, type Additions, type Answers, type Changes, type Seating } from './types';

const moneyOf = ({ date, kind, amount, currency }: TransactionRecord | HeldMoney) =>
  `${date}|${kind}|${amount}|${currency}`;

const markIdOf = (row: MoneyRow) => `${row.id} transfer`;

function transferOf({ id, record, account, otherAccount }: MoneyRow) {
  const { date, amount, currency, kind, person, category, note } = record;
  const [from, to] = kind === 'expense' ? [account, otherAccount!] : [otherAccount!, account];
  const words = [person?.name, category, note].filter(Boolean).join(' · ');
  return { id, date, amount, currency, fromAccountId: accountIdOf(from), toAccountId: accountIdOf(to), note: words };
}

/** `into` is the account of a file that names none: an id, or `CASH`. */
export async function transactionAdditions(
  reader: Reader,
  { records, statement, namesAccounts }: Extract<Records, { target: 'transactions' }>,
  { guestOf, spellingOfId, spellingsOf }: GuestList,
  into?: string,
): Promise<Additions> {
  const [category, account] = [await categoryFinder(reader), await accountFinder(reader)];
  if (into && into !== CASH && account.nameOf(into) === undefined) throw new Refusal('errors.gone');
  const written = (field: 'crop' | 'event' | 'bill' | 'date') => records.map((record) => record[field]);
  const crop = await namedRecords(reader, crops, written('crop'));
  const event = await namedRecords(reader, moiEvents, written('event'));
  const bill = await namedRecords(reader, bills, written('bill'));

  const placed = namesAccounts || !!into;
  const accountOf = (record: TransactionRecord) => (namesAccounts ? account.idOf(record.account) : (into ?? CASH));
  const wordsOf = (record: TransactionRecord) =>
    spellingsOf(record.person).map(
      (person) => `${category.idOf(record.kind, record.category)}|${person}|${record.note}`,
    );
  const wordsOfHeld = ({ kind, details }: HeldMoney) =>
    details
      ? `${category.idOf(kind, category.nameOf(details.categoryId))}|${spellingOfId(details.personId)}|${details.note}`
      : '';
  const formsOf = (record: TransactionRecord) => wordsOf(record).map((words) => `${moneyOf(record)}|${words}`);
  const formOfHeld = (held: HeldMoney) => `${moneyOf(held)}|${wordsOfHeld(held)}`;

  const { fresh, unclaimed } = await freshRows(reader, [transactions, transfers], records, {
    written(record) {
      const person = record.person ? guestOf(record.person).spelling : '';
      const place = accountOf(record) === CASH ? '' : `|${record.account.toLowerCase() || into}`;
      return `${moneyOf(record)}|${record.category.toLowerCase()}|${person}|${record.note}${place}`;
    },
    forms: (record) => formsOf(record).map((form) => (placed ? form + accountOf(record) : form)),
    held: (imported) => heldMoney(reader, written('date'), imported),
    formOf: (held) => formOfHeld(held) + (placed ? held.account : ''),
  });

  const rows = fresh.map(({ id, record }): MoneyRow => {
    const own = accountOf(record);
    const other = record.transfer && (record.transfer.other ? account.idOf(record.transfer.other) : own);
    return { id, record, account: own, otherAccount: other === own ? UNNAMED_ACCOUNT : other };
  });
  const days = distinct(written('date')).sort();
  const seenBefore = fresh.length < records.length ? { from: days[0]!, to: days.at(-1)! } : undefined;
  const awaited = statement && days[0] ? await awaitedMoney(reader, days[0]) : [];
  const doubles = moneyDoubles(rows, unclaimed, { placed, statement, awaited, seenBefore, wordsOf, wordsOfHeld });
  const accountOfHeld = new Map(doubles.size > 0 ? unclaimed.map((held) => [held.id, held.account]) : []);
  const elsewhere = into && fresh.length > 2 ? unclaimed.filter((held) => ![into, CASH].includes(held.account)) : [];
  const holder = holderOfMost(fresh, formsOf, elsewhere, (held) => [formOfHeld(held), held.account]);
  const seatOf = remembered((guest: Guest) => ({ guest, number: 0 }));

  function changes(seating: Seating, answers: Answers): Changes {
    const transactionOf = (id: string, record: TransactionRecord, own: string) => ({
      id,
      date: record.date,
      kind: record.kind,
      amount: record.amount,
      currency: record.currency,
      note: record.note,
      categoryId: category.idOf(record.kind, record.category),
      personId: record.person && seating.idOf(seatOf(guestOf(record.person))),
      payLater: record.payLater,
      accountId: record.payLater ? null : placed ? accountIdOf(own) : undefined,
      cropId: crop.ids.get(record.crop),
      eventId: event.ids.get(record.event),
      billId: bill.ids.get(record.bill),
      billDate: bill.ids.has(record.bill) ? record.billDate : undefined,
    });
    function answered(row: MoneyRow) {
      if (row.record.transfer?.bothLegs || row.record.payLater) return row;
      const double = doubles.get(row.id);
      if (double && answers[row.id] === 'transfer') return { ...row, otherAccount: accountOfHeld.get(double.held.id) };
      const markId = markIdOf(row);
      const mark = answers[markId] ?? row.otherAccount;
      const otherAccount = typeof mark === 'string' && mark !== row.account ? mark : undefined;
      return { id: row.id, record: row.record, account: row.account, otherAccount, markId };
    }

    const added = rows.filter(({ id }) => isAdded(doubles.get(id), answers)).map(answered);
    const entries = added
      .filter((row) => !row.otherAccount)
      .map((row) => transactionOf(row.id, row.record, row.account));
    const moved = added.filter((row) => row.otherAccount).map(transferOf);
    const byVerdict = groupBy(doubles.values(), ({ id, verdicts }) => (verdicts.length > 0 ? answers[id] : 'same'));
    const corrected = (byVerdict.get('corrected') ?? []).map(({ held, record }) => ({
      ...held,
      changes: transactionOf(held.id, record, accountOf(record)),
    }));
    const moves = (byVerdict.get('same') ?? []).flatMap(({ move }) => move ?? []);

    const used = new Set<unknown>([...corrected, ...moves].flatMap((edit) => Object.values(edit.changes)));
    for (const { categoryId } of entries) used.add(categoryId);
    for (const row of added) used.add(row.account).add(row.otherAccount);
    const newCategories = category.drafts.filter(({ id }) => used.has(id));
    const newAccounts = account.drafts.filter(({ id }) => used.has(id));
    return {
      rows: added,
      batches: [
        batch(categories, newCategories),
        batch(accounts, newAccounts),
        batch(transfers, moved),
        batch(transactions, entries),
      ],
      edits: [...corrected, ...moves],
      removed: byVerdict.get('transfer')?.map(({ held }) => held),
      totals: totalsByKind([...entries, ...moved.map((row) => ({ ...row, kind: 'transfer' as const }))]),
      newCategories: newCategories.map(({ name }) => name),
      newAccounts,
    };
  }

  const unmarked = statement || placed ? rows.filter((row) => !row.otherAccount && !doubles.has(row.id)) : [];
  return {
    seats: distinct(
      rows.map(({ record }) => (record.person && !record.transfer ? seatOf(guestOf(record.person)) : null)),
    ),
    doubles: [...doubles.values()]
      .filter(({ verdicts }) => verdicts.length > 0)
      .sort((a, b) => a.record.line - b.record.line),
    unchosen: statement && !placed ? 'importing.chooseAccount' : undefined,
    heldIn: holder && { ...holder, name: account.nameOf(holder.id) ?? CASH_LINE.title },
    likelyTransfers: [...groupBy(unmarked, ({ record }) => transferHintOf(record))].flatMap(([hint, alike]) =>
      hint ? [{ hint, account: alike[0].account, markIds: alike.map(markIdOf) }] : [],
    ),
    cautions: [crop, event, bill].flatMap(({ cautions }) => cautions),
    changes,
  };
}
