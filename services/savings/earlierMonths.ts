// Writes the months that are taken as paid when a running chit is copied in, and keeps them in line with its terms.
import { checkAmount } from '@/rules/checks';
import { chitMonthsBefore, type ChitTerms } from '@/rules/chit';
import { earlierMonths, spread } from '@/rules/chitEarlierMonths';
import { compare, multiply, sum } from '@/rules/decimal';
import { chitInstalments, chits } from '@/schema';
import { remove, saveAll } from '@/services/db/records';
import type { Tx } from '@/services/db/types';
import { disputedVersions, settleAssumed, writtenValues } from '@/services/merge/assumedRows';
import { heldRows } from '@/services/merge/held';
import type { Decimal } from '@/types/money';
import { distinct } from '@/utils/collections';
import { Refusal } from '@/utils/refusal';

import { instalmentId } from './chitIds';
import { findChit, type Chit } from './chits';

const TERMS = ['monthlyAmount', 'startMonth', 'months'] as const;
type Terms = Pick<ChitTerms, (typeof TERMS)[number]>;

/** On an edit, an answer that is left out stays as it was. */
export interface EarlierAnswers {
  /** Every month that was over when the chit was entered is paid. */
  earlierPaid?: boolean;
  /** What those months came to. With `null`, each was paid in full. */
  earlierTotal?: Decimal | null;
}

const assumedMonths = (chit: Chit | null) => chit?.schedule.filter(({ assumed }) => assumed) ?? [];

async function writeMonths(tx: Tx, chitId: string, old: Chit | null, numbers: number[], amounts: Decimal[]) {
  const held = assumedMonths(old);
  const heldNumbers = held.map(({ number }) => number);
  if (heldNumbers.join() === numbers.join() && sum(held.map(({ amount }) => amount)) === sum(amounts)) return;
  const idOf = (number: number) => instalmentId(chitId, number);
  await remove(tx, chitInstalments, heldNumbers.filter((number) => !numbers.includes(number)).map(idOf));
  await saveAll(
    tx,
    chitInstalments,
    numbers.map((number, at) => ({
      id: idOf(number),
      chitId,
      number,
      paid: true,
      assumed: true,
      amount: amounts[at]!,
    })),
  );
}

/** An edit that changes neither the terms nor the answers leaves the months alone. */
export async function assumeEarlierMonths(
  tx: Tx,
  chitId: string,
  draft: Terms & EarlierAnswers & { currency: string },
  old: Chit | null,
) {
  const { earlierPaid = old?.earlier.paid, earlierTotal = old?.earlier.total, monthlyAmount, currency } = draft;
  const sameAnswers = earlierPaid === old?.earlier.paid && earlierTotal === old?.earlier.total;
  if (old && sameAnswers && TERMS.every((name) => old[name] === draft[name])) return;

  const numbers = earlierPaid ? earlierMonths(draft, old?.earlier.enteredOn ?? tx.today(), old) : [];
  const inFull = multiply(monthlyAmount, numbers.length);
  const total = (numbers.length > 0 && earlierTotal) || inFull;
  if (total !== inFull) checkAmount('earlierTotal', total, currency);
  if (compare(total, inFull) > 0)
    throw new Refusal('savings.earlierTooLarge', {
      field: 'earlierTotal',
      values: { most: { amount: inFull, currency } },
    });
  await writeMonths(tx, chitId, old, numbers, amountsOf(draft, numbers.length, total));
}

const amountsOf = ({ monthlyAmount }: Terms, count: number, total: Decimal | null) =>
  total && compare(total, multiply(monthlyAmount, count)) < 0
    ? spread(total, count)
    : Array<Decimal>(count).fill(monthlyAmount);

/** After a merge, the months may come from one phone's terms while the other's stand. */
export async function realignEarlierMonths(tx: Tx) {
  const written = [...(await writtenValues(tx, chits, 'id')), ...(await writtenValues(tx, chitInstalments, 'chitId'))];
  const rows = await heldRows(tx, chitInstalments, written, 'chitId', 'deletedAt is null and assumed');
  for (const id of distinct([...rows.values()].map(({ row }) => row.chitId as string))) {
    const terms = await findChit(tx, id);
    if (!terms) continue;
    const versions = [terms, ...((await disputedVersions(tx, chits, id, 'monthlyAmount')) as Terms[])];
    const isInFull = (amount: unknown) => versions.some(({ monthlyAmount }) => monthlyAmount === amount);
    await settleAssumed(tx, chitInstalments, { chitId: id }, ({ assumed, amount }) => !assumed || !isInFull(amount));

    const chit = (await findChit(tx, id))!;
    const { enteredOn, total } = chit.earlier;
    // A month that some version lacks is missing for that reason, and not because somebody marked it unpaid.
    const [shortest] = versions.sort((a, b) => chitMonthsBefore(a, enteredOn) - chitMonthsBefore(b, enteredOn));
    const held = assumedMonths(chit);
    const numbers = held.length > 0 ? earlierMonths(chit, enteredOn, { ...shortest!, schedule: chit.schedule }) : [];
    const inFull = held.every(({ amount }) => isInFull(amount));
    await writeMonths(tx, id, chit, numbers, amountsOf(chit, numbers.length, inFull ? null : total));
  }
}
