import type { MoneyKind } from '@/schema';
import type { Answer } from '@/types/feeds';
import type { Phrase } from '@/types/phrase';

import type { Repeat, ScheduledDue } from './schedule';

export function repeatPhrase({ every, period }: Repeat): Phrase {
  if (period === 'week') return { key: 'bills.weekly' };
  if (every === 1 || every === 12) return { key: every === 1 ? 'savings.monthly' : 'savings.yearly' };
  return { key: 'bills.everyMonths', values: { number: every } };
}

export const billAnswer = ({ id, kind }: { id: string; kind: MoneyKind }, { date, ...money }: ScheduledDue) =>
  ({
    label: { key: `bills.answer_${kind}`, values: { amount: money } },
    due: { table: 'bills', id, turn: date, amount: money.amount },
    form: { screen: 'BillPaymentForm', params: { billId: id, dueDate: date } },
  }) as const satisfies Answer;
