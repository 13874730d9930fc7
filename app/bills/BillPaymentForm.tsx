import { useState } from 'react';
import { z } from 'zod';

import { AccountInput, AmountInput, FormScreen, RecentDayInput } from '@/components/form';
import { RecordPage } from '@/components/ui';
import { useToday } from '@/context/TodayContext';
import { useWords } from '@/hooks/useWords';
import { firstOpenDue } from '@/rules/schedule';
import { typed } from '@/rules/typed';
import type { Bill } from '@/services/bills/bills';
import { useBillQuery, usePayBillMutation } from '@/store/bills';
import type { ScreenProps } from '@/types/routes';

function Fields({ bill, dueDate }: { bill: Bill; dueDate?: string }) {
  const { t } = useWords();
  const today = useToday();
  const [pay] = usePayBillMutation();
  // Kept from the first render, or saving would move the form on to the next due.
  const [due] = useState(() => firstOpenDue(bill.schedule, dueDate));
  return (
    <FormScreen
      title={bill.title}
      subtitle={t('loans.dueOn', { day: { day: due.date } })}
      initial={{ amount: due.amount, date: today, accountId: bill.usualAccountId ?? '' }}
      rules={() =>
        z.object({
          amount: typed.amount(due.currency),
          date: typed.day(today),
          accountId: typed.optional(typed.picked()),
        })
      }
      onSave={(payment) => pay({ ...payment, billId: bill.id, dueDate: due.date }).unwrap()}
    >
      <AmountInput label={t(`bills.amount_${bill.kind}`)} currency={due.currency} autoFocus selectTextOnFocus />
      <RecentDayInput />
      <AccountInput />
    </FormScreen>
  );
}

/** Pays one due with another amount, date or account. Without `dueDate`, the oldest that is open. */
export function BillPaymentForm({ route }: ScreenProps<{ billId: string; dueDate?: string }>) {
  return (
    <RecordPage title={useWords().t('bills.short')} query={useBillQuery(route.params.billId)}>
      {(bill) => <Fields bill={bill} dueDate={route.params.dueDate} />}
    </RecordPage>
  );
}
