import { eq } from 'drizzle-orm';

import { abs, signOf } from '@/rules/decimal';
import { advances, settlements, workDays, workers } from '@/schema';
import { recordKind, type Area } from '@/services/area';
import { newestRows } from '@/services/db/newestRows';
import { remove } from '@/services/db/records';
import { among } from '@/services/db/sql';
import type { Reader } from '@/services/db/types';
import type { BalanceLine } from '@/types/feeds';
import type { Line } from '@/types/line';
import type { Phrase } from '@/types/phrase';

import { readBalances, type WageBalance } from './balances';
import { refuseIfOverdrawn } from './advances';
import { wageReviewItems } from './reviewItems';
import { expenseFollowers } from './expenses';
import { advanceLine, settlementLine, workDayLine } from './lines';
import { openDayFollowers } from './openDays';
import { reclaimDays } from './settlements';
import { readDays, refuseIfPaid } from './workDays';
import { readCrew, readWorker } from './workers';

const named =
  <Item extends { workerId: string }>(line: (row: Item, name: Phrase) => Line) =>
  async (reader: Reader, rows: Item[]) => {
    const crew = await readCrew(reader);
    return rows.map((row) => line(row, crew.of(row.workerId).name));
  };

function balanceLines({ worker, currency, unpaid, advance }: WageBalance) {
  const line = (what: 'unpaid' | 'advance' | 'overRecovered', amount: string): BalanceLine => ({
    id: `${what}:${worker.id}:${currency}`,
    side: what === 'advance' ? 'receivable' : 'payable',
    icon: what === 'unpaid' ? 'mdi:shovel' : 'mdi:hand-coin',
    tone: what === 'advance' ? 'good' : 'danger',
    title: worker.name,
    detail: { key: `wages.${what}` },
    money: { amount, currency },
    personId: worker.person?.id,
    link: { screen: 'Worker', params: { id: worker.id } },
  });
  return [line('unpaid', unpaid), line(signOf(advance) < 0 ? 'overRecovered' : 'advance', abs(advance))].filter(
    ({ money }) => signOf(money.amount) > 0,
  );
}

export const wagesArea: Area = {
  followers: [...openDayFollowers, ...expenseFollowers],
  records: [
    recordKind(workers, {
      label: 'wages.workers',
      // A merged worker goes whole, or the duplicate would take their place on the sheet.
      async guard(tx, { id }, action) {
        if (action === 'delete') await remove(tx, workers, (await readWorker(tx, id)).ids);
      },
      async roots(reader, ids) {
        const crew = await readCrew(reader);
        return new Map(ids.map((id) => [id, crew.of(id).person?.id ?? id]));
      },
      async lines(reader, rows) {
        const crew = await readCrew(reader);
        return rows.map(({ id }) => ({
          id,
          icon: 'people',
          tone: 'good',
          title: crew.of(id).name,
          detail: { key: 'wages.worker' },
          link: { screen: 'Worker', params: { id } },
        }));
      },
    }),
    recordKind(workDays, {
      label: 'wages.sheet',
      lines: named(workDayLine),
      guard: async (tx, { id }) => refuseIfPaid((await readDays(tx, eq(workDays.id, id)))[0]),
    }),
    recordKind(advances, {
      label: 'wages.advance',
      lines: named(advanceLine),
      guard: (tx, row, action) =>
        action === 'delete' ? refuseIfOverdrawn(tx, row, null) : refuseIfOverdrawn(tx, null, row),
    }),
    recordKind(settlements, {
      label: 'wages.payment',
      lines: named(settlementLine),
      async guard(tx, row, action) {
        if (action === 'bringBack' && row.deletedAt) await reclaimDays(tx, row);
      },
    }),
  ],

  async dealings(reader, { personIds, ...page }) {
    const worker = (await readCrew(reader)).ofPerson(personIds);
    if (!worker) return [];
    const theirs = <Table extends typeof workDays | typeof advances | typeof settlements>(table: Table) =>
      newestRows(reader, table, { ...page, date: table.date, where: among(table.workerId, worker.ids) });
    return [
      ...(await theirs(workDays)).map((row) => workDayLine(row)),
      ...(await theirs(advances)).map((row) => advanceLine(row)),
      ...(await theirs(settlements)).map((row) => settlementLine(row)),
    ];
  },

  async balances(reader, personIds) {
    const crew = await readCrew(reader);
    const only = personIds && crew.ofPerson(personIds);
    return personIds && !only ? [] : (await readBalances(reader, crew, only)).flatMap(balanceLines);
  },

  reviewItems: wageReviewItems,
};
