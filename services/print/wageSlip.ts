import { abs, signOf } from '@/rules/decimal';
import { unitsPhrase } from '@/rules/wages';
import type { Reader } from '@/services/db/types';
import { workerMonth, type WageBalance } from '@/services/wages/balances';
import type { Month } from '@/types/calendar';

import { AMOUNT, balancesOn, DATE, DETAILS, lineTable, TOTAL, type Printout, type PrintoutRow } from './printout';

function balanceRows({ currency, unpaid, advance }: WageBalance): PrintoutRow[] {
  const key = signOf(advance) < 0 ? 'wages.overRecovered' : 'wages.advance';
  const advanced: PrintoutRow = { cells: [{ key }, { amount: abs(advance), currency }] };
  return [{ cells: [{ key: 'wages.unpaid' }, { amount: unpaid, currency }] }, ...(advance === '0' ? [] : [advanced])];
}

export async function wageSlip(reader: Reader, workerId: string, month: Month): Promise<Printout> {
  const { worker, days, units, earned, moneyGiven, balances } = await workerMonth(reader, { workerId, month });
  const worked = days.map(({ date, crop, wage, amount, currency, ...day }): PrintoutRow => ({
    cells: [
      { day: date },
      [unitsPhrase(day.units), crop, { key: day.paid ? 'wages.paid' : 'wages.notPaid' }],
      { amount: wage, currency },
      { amount, currency },
    ],
  }));
  // The worker holds this printout, and to them the money did not go out.
  const given = moneyGiven.map((line) => ({ ...line, sign: undefined })).reverse();
  return {
    title: 'printing.wageSlip',
    subject: [worker.name, worker.person?.village, { month }],
    figures: [
      { label: { key: 'wages.daysWorked' }, value: units },
      ...earned.map((value) => ({ label: { key: 'printing.earned' } as const, value })),
    ],
    tables: [
      {
        title: { key: 'wages.daysWorked' },
        columns: [DATE, DETAILS, { heading: 'printing.dailyWage', look: 'figure' }, AMOUNT],
        rows: worked.length > 0 ? [...worked, { cells: ['', TOTAL, '', earned], look: 'total' }] : [],
      },
      lineTable({ key: 'wages.moneyGiven' }, given),
      { title: balancesOn(reader.today()), columns: [DETAILS, AMOUNT], rows: balances.flatMap(balanceRows) },
    ],
    signatures: ['printing.paidBy', 'printing.receivedBy'],
  };
}
