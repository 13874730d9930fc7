import { and, eq, gte, sql } from 'drizzle-orm';

import { ANIMAL_EVENT_ICONS } from '@/constants/farm';
import { dosesGivenBy, isDose, type AnimalEvent } from '@/rules/animalDues';
import { checkAmount, checkNotFuture } from '@/rules/checks';
import { addDays, daysBetween } from '@/rules/dates';
import { derivedId } from '@/rules/ids';
import { animalEvents, livestock, type Draft } from '@/schema';
import { idsOf } from '@/services/db/follow';
import { newestRows } from '@/services/db/newestRows';
import { dateCursor, pageOf } from '@/services/db/paging';
import { paymentId } from '@/services/db/paymentId';
import { save } from '@/services/db/records';
import { findRecord, live, recordsById } from '@/services/db/sql';
import type { Book, Reader, Tx } from '@/services/db/types';
import { builtInCategoryId } from '@/services/money/categories';
import { sourcedTransactions } from '@/services/money/sourced';
import type { Dealing, DueRef, ReviewItem } from '@/types/feeds';
import type { DateCursor } from '@/types/paging';
import { groupBy } from '@/utils/collections';
import { Refusal } from '@/utils/refusal';

import { duesOfAnimal } from './animalDues';
import { readAnimal, type Animal } from './animals';
import { addYoung, redateYoung, refuseSecondBirth } from './births';

/** A screenful of an animal's timeline. */
const EVENTS_A_PAGE = 10;
/** No animal gives birth twice within so many days. */
const BIRTHS_APART_DAYS = 28;

/** It takes the animal's name, except on her own page. */
function eventLine(event: AnimalEvent, tag?: string): Dealing {
  const { id, livestockId, kind, note, cost, currency, nextDue } = event;
  const next = kind === 'pregnant' ? 'farm.birthExpectedOn' : 'farm.nextDoseOn';
  return {
    ...dateCursor(event),
    icon: ANIMAL_EVENT_ICONS[kind],
    tone: isDose(kind) ? 'info' : kind === 'note' ? 'plain' : 'good',
    title: [tag, { key: `farm.is_${kind}` }],
    detail: [note, nextDue && { key: next, values: { date: { day: nextDue } } }],
    ...(cost && { money: { amount: cost, currency }, sign: '-' }),
    link: { screen: 'AnimalEventForm', params: { id, livestockId } },
  };
}

export async function animalEventLines(reader: Reader, rows: AnimalEvent[]) {
  const ids = rows.map(({ livestockId }) => livestockId);
  const animalOf = await recordsById(reader, livestock, ids);
  return rows.map((row) => eventLine(row, animalOf.get(row.livestockId)?.tag));
}

export async function listAnimalEvents(reader: Reader, animalId: string, cursor: DateCursor | null) {
  const where = eq(animalEvents.livestockId, animalId);
  const rows = await newestRows(reader, animalEvents, {
    date: animalEvents.date,
    where,
    cursor,
    limit: EVENTS_A_PAGE + 1,
  });
  return pageOf(
    rows.map((row) => eventLine(row)),
    dateCursor,
    EVENTS_A_PAGE,
  );
}

export type AnimalEventDraft = Draft<typeof animalEvents> & {
  /** The names of young to add to a birth. */
  young?: string[];
};

/** An event that answers a due takes its id from it, and any other birth from its date, so two phones make one row. */
async function newEventId(tx: Tx, animal: Animal, { kind, date, note = '' }: AnimalEventDraft) {
  const dues = (await duesOfAnimal(tx, animal)).filter(
    ({ event, answeredBy }) => answeredBy === kind && event.date <= date,
  );
  const given = dosesGivenBy(
    { kind, date, note },
    dues.map(({ event }) => event),
  );
  const due = dues.find(({ turn, event }) => turn !== 'dose' || given.includes(event));
  if (due) return paymentId(tx, animalEvents, { id: due.event.id, turn: due.turn });
  return kind === 'calved' ? paymentId(tx, animalEvents, { id: animal.id, turn: date }) : undefined;
}

async function writeEvent(tx: Tx, { young = [], ...draft }: AnimalEventDraft) {
  const { kind, date, cost, currency } = draft;
  const animal = await readAnimal(tx, draft.livestockId);
  if (!animal) throw new Refusal('errors.gone');
  checkNotFuture('date', date, tx.today());
  if (date < (animal.bornOn ?? '')) throw new Refusal('farm.beforeBirth', { field: 'date' });
  if (animal.sale && date > animal.sale.date)
    throw new Refusal('farm.afterSale', { field: 'date', values: { date: { day: animal.sale.date } } });
  if (cost) checkAmount('cost', cost, currency);
  const nextDue = isDose(kind) || kind === 'pregnant' ? draft.nextDue : null;
  if (nextDue && nextDue <= date) throw new Refusal('farm.nextTooEarly', { field: 'nextDue' });

  const old = draft.id ? await findRecord(tx, animalEvents, draft.id) : null;
  const id = await save(tx, animalEvents, { ...draft, nextDue, id: draft.id ?? (await newEventId(tx, animal, draft)) });
  if (kind !== 'calved') return id;
  if (old?.kind !== kind || old.date !== date) await refuseSecondBirth(tx, animal, { id, date });
  if (old) await redateYoung(tx, old, date);
  await addYoung(tx, animal, { id, date }, young);
  return id;
}

export const saveAnimalEvent = (book: Book, draft: AnimalEventDraft) => book.write((tx) => writeEvent(tx, draft));

/** Drying off is the one due that has nothing to fill in. */
export async function answerDryOff(tx: Tx, { id, livestockId, currency }: AnimalEvent, { turn }: DueRef) {
  const animal = await readAnimal(tx, livestockId);
  const dues = animal && turn === 'dryOff' ? await duesOfAnimal(tx, animal) : [];
  if (!dues.some((due) => due.turn === turn && due.event.id === id)) throw new Refusal('errors.notDue');
  return writeEvent(tx, { livestockId, kind: 'driedOff', date: tx.today(), currency });
}

/** The past year's births that two phones put on different days. */
export async function birthReviewItems(reader: Reader) {
  const recent = and(live(animalEvents), gte(animalEvents.date, addDays(reader.today(), -365)));
  const births = await reader.db
    .select()
    .from(animalEvents)
    .where(and(recent, sql`+${animalEvents.kind} = 'calved'`))
    .orderBy(animalEvents.date);
  const items: ReviewItem[] = [];
  for (const hers of groupBy(births, ({ livestockId }) => livestockId).values()) {
    const close = hers.filter((a) =>
      hers.some((b) => a !== b && Math.abs(daysBetween(a.date, b.date)) < BIRTHS_APART_DAYS),
    );
    if (close.length > 0 && (await findRecord(reader, livestock, hers[0].livestockId)))
      items.push({
        id: derivedId('doubt', 'births', ...idsOf(close).sort()),
        question: { key: 'farm.review_births' },
        records: await animalEventLines(reader, close),
      });
  }
  return items;
}

export const animalEventFollowers = sourcedTransactions(animalEvents, { livestock }, (event, parents) => ({
  kind: 'expense',
  categoryId: builtInCategoryId('vet'),
  date: event.date,
  amount: event.cost ?? '0',
  currency: event.currency,
  accountId: event.accountId,
  note: parents.livestock?.tag,
}));
