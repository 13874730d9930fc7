// Format 1 kept a sale, a chit's payout and a finished reminder in columns of their parents.
import { addMonths, monthsBetween } from '@/rules/dates';
import { derivedId } from '@/rules/ids';
import type { SqlQuery } from '@/types/device/storage';

import { splitOff, type OldRow } from './splitOff';

function saleOf(owner: 'harvestId' | 'livestockId', row: OldRow): OldRow | null {
  const { id = null, saleAmount = null, soldOn, currency = null, buyerId = null } = row;
  if (!(saleAmount && soldOn) && row.status !== 'sold') return null;
  const date = soldOn ?? String(row.createdAt).slice(0, 10);
  return {
    id: derivedId('sale', String(id)),
    [owner]: id,
    date,
    amount: soldOn ? saleAmount : null,
    currency,
    buyerId,
  };
}

const unsold = ({ saleAmount, soldOn, currency, buyerId, ...rest }: OldRow) =>
  rest.status === 'sold' ? { ...rest, status: 'active' } : rest;

function payoutOf({ id, startMonth, takenMonth, payout }: OldRow) {
  if (!takenMonth) return null;
  const number = Math.max(0, monthsBetween(String(startMonth), String(takenMonth)) + 1);
  return { id: derivedId('chitPayout', String(id)), chitId: String(id), number, amount: payout ?? '0' };
}

/** Only the latest occurrence that had been dealt with could still have been waiting. */
function finishOf(reminder: OldRow) {
  const { id, date: first, repeat, doneThrough } = reminder as Record<'id' | 'date' | 'repeat' | 'doneThrough', string>;
  if (!doneThrough || doneThrough < first) return null;
  const step = repeat === 'yearly' ? 12 : 1;
  const turns = Math.floor(monthsBetween(first, doneThrough) / step);
  const byMonth = [turns, turns - 1].map((turn) => addMonths(first, turn * step)).find((day) => day <= doneThrough);
  const date = repeat === 'none' ? first : repeat === 'daily' ? doneThrough : (byMonth ?? first);
  return { id: derivedId('finishedReminder', id, date), reminderId: id, date };
}

export async function makeEventRows(query: SqlQuery) {
  await splitOff(query, { from: 'harvests', to: 'sales', eventOf: (row) => saleOf('harvestId', row), rest: unsold });
  await splitOff(query, { from: 'livestock', to: 'sales', eventOf: (row) => saleOf('livestockId', row), rest: unsold });
  await query(`update livestock set status = 'active' where status = 'sold'`);
  await splitOff(query, {
    from: 'chits',
    to: 'chitPayouts',
    eventOf: payoutOf,
    rest: ({ takenMonth, payout, ...rest }) => rest,
  });
  await splitOff(query, {
    from: 'reminders',
    to: 'finishedReminders',
    eventOf: finishOf,
    rest: ({ doneThrough, ...rest }) => rest,
  });
}
