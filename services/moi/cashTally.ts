import { and, eq, gt, sql } from 'drizzle-orm';

import { denominationsOf } from '@/constants/moi';
import { noteWords, together, worthOf, type CashBox } from '@/rules/cashTally';
import { derivedId } from '@/rules/ids';
import { homeFirst } from '@/rules/money';
import { accounts, moiEntries, moiEvents, noteCounts, syncPeers, type Row } from '@/schema';
import { saveAll } from '@/services/db/records';
import { live, recordsById, total } from '@/services/db/sql';
import type { Book, Reader } from '@/services/db/types';
import { readSettings } from '@/services/settings';
import type { Line } from '@/types/line';
import type { Decimal } from '@/types/money';
import type { Phrase } from '@/types/phrase';
import { groupBy } from '@/utils/collections';

import { countersAt, phoneOf } from './counters';
import { requireEvent } from './entries';
import { eventTitle } from './events';

export interface NamedCashBox extends CashBox {
  id: string;
  title: Phrase;
  /** The phone, or `null` for gifts that were imported or name none. The sum of several boxes has no counter. */
  counter?: string | null;
}

const NOT_IN_CASH = sql`iif(${moiEntries.byUpi} or ${accounts.kind} <> 'cash', ${moiEntries.amountMilli}, 0)`;

/** For each currency, a box for each phone that wrote gifts, and then their sum if there are several. */
export async function cashTally(reader: Reader, eventId: string): Promise<NamedCashBox[]> {
  const { db } = reader;
  const sums = await db
    .select({
      counter: moiEntries.counter,
      currency: moiEntries.currency,
      received: total(moiEntries.amountMilli),
      notInCash: total(NOT_IN_CASH),
    })
    .from(moiEntries)
    .leftJoin(accounts, eq(accounts.id, moiEntries.accountId))
    .where(
      and(
        live(moiEntries),
        eq(moiEntries.eventId, eventId),
        eq(moiEntries.direction, 'received'),
        gt(moiEntries.amountMilli, 0),
      ),
    )
    .groupBy(moiEntries.currency, moiEntries.counter);
  const notes = await db
    .select()
    .from(noteCounts)
    .where(and(live(noteCounts), eq(noteCounts.eventId, eventId), gt(noteCounts.count, 0)));
  const counters = await countersAt(reader, eventId);
  const peers = await db.select().from(syncPeers);
  const settings = await readSettings(reader);

  function titleOf(counter: string | null): Phrase {
    if (!counter) return { key: counters.length > 0 ? 'moi.otherGifts' : 'moi.allGifts' };
    const phone = phoneOf(counters, counter);
    if (counter === settings.deviceId) return [phone, { key: 'moi.thisPhone' }];
    return [phone ?? { key: 'moi.otherPhone' }, peers.find(({ deviceId }) => deviceId === counter)?.name];
  }

  const byCurrency = groupBy(homeFirst([...sums, ...notes], settings.currency), ({ currency }) => currency);
  return [...byCurrency].flatMap(([currency, rows]) => {
    const foreign = currency === settings.currency ? null : currency;
    const [first, ...others] = [...groupBy(rows, ({ counter }) => counter).keys()]
      .sort((a, b) => counters.indexOf(a ?? '') - counters.indexOf(b ?? ''))
      .map((counter): NamedCashBox => {
        const isOwn = (row: (typeof rows)[number]) => row.counter === counter && row.currency === currency;
        const { received = '0', notInCash = '0' } = sums.find(isOwn) ?? {};
        const title = [titleOf(counter), foreign];
        return {
          id: `${currency}-${counter ?? 'none'}`,
          title,
          counter,
          currency,
          received,
          notInCash,
          notes: notes.filter(isOwn),
        };
      });
    if (others.length === 0) return [first!];
    const all: NamedCashBox = {
      ...together([first!, ...others]),
      id: currency,
      title: [{ key: 'moi.allGifts' }, foreign],
    };
    return [first!, ...others, all];
  });
}

export interface CountedNotes {
  eventId: string;
  counter: string | null;
  currency: string;
  /** How many there are of each denomination. */
  counts: Record<Decimal, number | null>;
}

export const noteCountId = (row: Omit<CountedNotes, 'counts'> & { denomination: Decimal }) =>
  derivedId('noteCount', row.eventId, row.counter ?? '', row.currency, row.denomination);

/** Every denomination is written, so that one box counted on two phones is one count and not a mix of both. */
export const saveNoteCounts = (book: Book, { counts, ...box }: CountedNotes) =>
  book.write(async (tx) => {
    await requireEvent(tx, box.eventId);
    await saveAll(
      tx,
      noteCounts,
      denominationsOf(box.currency).map((denomination) => ({
        ...box,
        id: noteCountId({ ...box, denomination }),
        denomination,
        count: counts[denomination] ?? 0,
      })),
    );
  });

export async function noteCountLines(reader: Reader, rows: Row<typeof noteCounts>[]): Promise<Line[]> {
  const events = await recordsById(
    reader,
    moiEvents,
    rows.map(({ eventId }) => eventId),
  );
  return rows.map((row) => {
    const { id, eventId, currency } = row;
    const event = events.get(eventId);
    return {
      id,
      icon: 'cash',
      tone: 'warn',
      title: [{ key: 'moi.tally' }, noteWords(row)],
      detail: event && eventTitle(event),
      money: { amount: worthOf([row]), currency },
      link: { screen: 'MoiCashTally', params: { eventId } },
    };
  });
}
