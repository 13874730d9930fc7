// Rows of a file that may be money which the book already has, under other words or with one cell corrected.
import { derivedId } from '@/rules/ids';
import { daysAround, transferHintOf } from '@/rules/importing/transfers';
import { CASH, shapeOf, tableNamed } from '@/schema';
import type { TransactionRecord } from '@/types/importing';
import { pool } from '@/utils/pool';
import { remembered } from '@/utils/remembered';

import { accountIdOf, UNNAMED_ACCOUNT } from './accounts';
import type { AwaitedMoney } from './awaitedMoney';
import type { HeldMoney } from './heldMoney';
import type { Changes, Double, Verdict } from './types';

export interface MoneyRow {
  id: string;
  record: TransactionRecord;
  account: string;
  otherAccount?: string;
}

type Edit = NonNullable<Changes['edits']>[number];

/** With no verdicts, it is beyond doubt and nothing is asked. */
export interface MoneyDouble extends Double {
  record: TransactionRecord;
  move?: Edit;
}

interface FileTraits {
  /** Whether the file's account is known. If not, its rows may be in any. */
  placed: boolean;
  statement: boolean;
  awaited: AwaitedMoney[];
  /** The days that it spans, if it has been imported before. */
  seenBefore?: { from: string; to: string };
  /** The category, person and note. */
  wordsOf(record: TransactionRecord): string[];
  wordsOfHeld(held: HeldMoney): string;
}

/** Puts an entry that was left in the cash, or in no named account, into the account whose file shows it. */
function moveOf(held: HeldMoney, account: string): Edit | undefined {
  if (held.account === account || (account === CASH && held.account !== UNNAMED_ACCOUNT)) return undefined;
  const { table, id } = held.source ?? held;
  const field = held.otherAccount ? (held.kind === 'income' ? 'toAccountId' : 'fromAccountId') : 'accountId';
  const named = shapeOf(tableNamed(table)).fields.some(({ name }) => name === field);
  return named ? { table, id, changes: { [field]: accountIdOf(account) } } : undefined;
}

const sumOf = ({ kind, amount, currency }: HeldMoney | TransactionRecord) => `${kind}|${amount}|${currency}`;

function creditPaymentOf({ id, record, account }: MoneyRow, personId: string): Edit {
  const { date, kind, amount, currency, note } = record;
  const direction = kind === 'income' ? 'received' : 'paid';
  const changes = { personId, date, direction, amount, currency, note, accountId: accountIdOf(account) };
  return { table: 'creditPayments', id: derivedId('import', 'credit', id), changes };
}

export function moneyDoubles(rows: readonly MoneyRow[], unclaimed: readonly HeldMoney[], file: FileTraits) {
  const found = new Map<string, MoneyDouble>();
  if (unclaimed.length + file.awaited.length === 0 || rows.length === 0) return found;
  const taken = new Set<HeldMoney>();
  const around = remembered(daysAround);

  function match(
    find: (row: MoneyRow) => (HeldMoney & Partial<AwaitedMoney>) | undefined,
    verdictsOf: (row: MoneyRow, held: HeldMoney) => Verdict[],
  ) {
    for (const row of rows) {
      const held = found.has(row.id) ? undefined : find(row);
      if (!held) continue;
      const verdicts = verdictsOf(row, held);
      const payment = held.creditOf && creditPaymentOf(row, held.creditOf);
      const move = payment || (verdicts.includes('transfer') ? undefined : moveOf(held, row.account));
      const effect = move && (payment ? 'importing.paysCredit' : 'importing.movesAccount');
      const { id, record } = row;
      found.set(id, { id, record, held: { table: held.table, id: held.id }, verdicts, move, effect });
    }
  }

  const byMoney = pool(unclaimed, (held) => `${held.date}|${held.kind}|${held.amount}|${held.currency}`, taken);
  const keysOn = (days: string[], { amount, currency }: TransactionRecord, kind: string) =>
    days.map((day) => `${day}|${kind}|${amount}|${currency}`);

  function mayBeOne({ account, otherAccount = UNNAMED_ACCOUNT, record }: MoneyRow, held: HeldMoney) {
    if (!held.otherAccount)
      return !!held.details?.payLater === record.payLater && (!file.placed || [account, CASH].includes(held.account));
    const ends = [otherAccount, held.otherAccount];
    const farEndFits = ends.includes(UNNAMED_ACCOUNT) || otherAccount === held.otherAccount;
    return (
      held.account === account || (held.account === UNNAMED_ACCOUNT && held.otherAccount !== account && farEndFits)
    );
  }
  function ofSameMoney({ record, account }: MoneyRow, held: HeldMoney): Verdict[] {
    const sameDay = held.date === record.date;
    const surelyLeg = record.transfer ? sameDay || held.account !== account : sameDay && transferHintOf(record);
    if (held.otherAccount && surelyLeg) return [];
    if (!held.imported || record.transfer) return ['same', 'separate'];
    return file.seenBefore ? ['corrected', 'same', 'separate'] : ['same', 'corrected', 'separate'];
  }

  match(
    (row) => byMoney(keysOn([row.record.date], row.record, row.record.kind), (held) => mayBeOne(row, held)),
    ofSameMoney,
  );
  // Only a bank's dates lag. In other files, milk on the next day is more milk.
  match(
    (row) =>
      byMoney(
        keysOn(around(row.record.date), row.record, row.record.kind),
        (held) => (held.otherAccount || (file.statement && !held.imported)) && mayBeOne(row, held),
      ),
    ofSameMoney,
  );

  const shown = new Set([...taken].map(({ source }) => source?.id));
  const awaited = pool(
    file.awaited.filter(({ id }) => !shown.has(id)),
    sumOf,
  );
  if (file.awaited.length > 0)
    match(
      (row) =>
        awaited(
          row.record.transfer ? [] : [sumOf(row.record)],
          (held) => held.date <= row.record.date && row.record.date <= held.until && mayBeOne(row, held),
        ),
      ofSameMoney,
    );

  // A bank never corrects a statement's rows, so a similar row there is a separate entry.
  const correctable = file.statement ? [] : unclaimed.filter(({ imported }) => imported);
  const { seenBefore } = file;
  function matchCorrected(
    unchanged: (entry: HeldMoney | TransactionRecord) => string,
    fits: (held: HeldMoney) => unknown,
  ) {
    const take = pool(correctable, (held) => `${unchanged(held)}|${file.wordsOfHeld(held)}`, taken);
    match(
      ({ record, account }) =>
        take(
          record.transfer ? [] : file.wordsOf(record).map((words) => `${unchanged(record)}|${words}`),
          (held) => (!file.placed || held.account === account) && fits(held),
        ),
      () => ['corrected', 'same', 'separate'],
    );
  }
  matchCorrected(
    ({ date }) => date,
    ({ details }) => seenBefore || details?.note || details?.personId,
  );
  if (seenBefore)
    matchCorrected(
      ({ amount, currency }) => amount + currency,
      ({ date }) => date >= seenBefore.from && date <= seenBefore.to,
    );

  // What left one account and reached another.
  match(
    ({ record, account }) =>
      byMoney(
        account === CASH || record.transfer?.bothLegs
          ? []
          : keysOn([record.date, ...around(record.date)], record, record.kind === 'income' ? 'expense' : 'income'),
        (held) => held.details && !held.source && !held.details.personId && ![account, CASH].includes(held.account),
      ),
    ({ record }, { details }) =>
      record.transfer || transferHintOf(record) || transferHintOf({ category: '', note: details!.note })
        ? ['transfer', 'separate']
        : ['separate', 'transfer'],
  );
  return found;
}
