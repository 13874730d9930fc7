import { and, eq } from 'drizzle-orm';

import { derivedId } from '@/rules/ids';
import { exchangeRates, type Draft } from '@/schema';
import { save } from '@/services/db/records';
import { live } from '@/services/db/sql';
import type { Book, Reader } from '@/services/db/types';

/** The rates that the user has entered for turning other currencies into this one. */
export const ratesInto = async ({ db }: Reader, currency: string) =>
  db
    .select()
    .from(exchangeRates)
    .where(and(live(exchangeRates), eq(exchangeRates.toCurrency, currency)));

/** A pair of currencies has one rate: the last one entered. */
export const saveRate = (book: Book, draft: Omit<Draft<typeof exchangeRates>, 'id'>) =>
  book.write((tx) =>
    save(tx, exchangeRates, { ...draft, id: derivedId('rate', draft.fromCurrency, draft.toCurrency) }),
  );
