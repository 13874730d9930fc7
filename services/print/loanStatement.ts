import { turnPhrase } from '@/rules/loan';
import type { Reader } from '@/services/db/types';
import { debtDetail, scheduleOf } from '@/services/loans/detail';
import { photosOf } from '@/services/photos/photos';
import type { Day } from '@/types/calendar';

import { AMOUNT, DATE, DETAILS, lineTable, signed, type Printout } from './printout';

/** For a loan or a gold pledge. */
export async function loanStatement(
  reader: Reader,
  id: string,
  day?: Day,
  withPhotos = false,
): Promise<Printout | null> {
  const detail = await debtDetail(reader, { id, asOf: day });
  if (!detail) return null;
  const { debt, person, balance, asOf, terms, working, uncounted } = detail;
  const { currency, plan } = debt;
  return {
    title: `printing.${debt.kind}`,
    subject:
      debt.kind === 'pledge'
        ? [debt.item, debt.lender]
        : [person?.fullName || { key: 'loans.unknownPerson' }, person?.village],
    facts: [
      { label: `loans.${debt.direction}`, value: [{ amount: debt.principal, currency }, { day: debt.startDate }] },
      ...terms,
    ],
    figures: [
      {
        label: { key: 'loans.dueAsOf', values: { day: { day: asOf } } },
        value: { amount: balance.outstanding, currency },
      },
      { label: { key: 'loans.principalLeft' }, value: { amount: balance.principal, currency } },
      { label: { key: 'loans.interestDue' }, value: { amount: balance.interest, currency } },
    ],
    tables: [
      {
        title: { key: 'loans.working' },
        columns: [DETAILS, { heading: 'common.date' }, { heading: 'printing.how' }, AMOUNT],
        rows: working.map(({ notes: [when, ...how] = [], ...line }) => ({
          cells: [line.title, when, how, signed(line)],
          look: line.sum,
        })),
      },
      lineTable({ key: 'loans.uncounted' }, uncounted),
      {
        title: { key: 'loans.schedule' },
        columns: [DATE, DETAILS, AMOUNT],
        rows: scheduleOf(debt, asOf).flatMap(({ number, date, left, state }) =>
          plan && state !== 'paid'
            ? {
                cells: [
                  { day: date },
                  [turnPhrase(plan, number), { key: `loans.turn_${state}` }],
                  { amount: left, currency },
                ],
              }
            : [],
        ),
      },
    ],
    photos: withPhotos ? await photosOf(reader, { table: `${debt.kind}s`, id }) : [],
  };
}
