import { z } from 'zod';

import { AccountInput, AmountInput, ChoiceInput, NoteInput, RecentDayInput, RecordForm } from '@/components/form';
import { useOpenCredit } from '@/components/money/PersonCredit';
import { PersonInput } from '@/components/people/PersonField';
import { useSettings } from '@/context/SettingsContext';
import { useToday } from '@/context/TodayContext';
import { useWords } from '@/hooks/useWords';
import { typed } from '@/rules/typed';
import { creditPayments, PAYMENT_DIRECTIONS } from '@/schema';
import { useSaveCreditPaymentMutation } from '@/store/money';
import type { ScreenProps } from '@/types/routes';

const SIDES = { received: 'receivable', paid: 'payable' };

export function CreditPaymentForm({
  route,
}: ScreenProps<{ id?: string; personId?: string; direction?: keyof typeof SIDES; currency?: string } | undefined>) {
  const { id, personId, direction = 'received', currency } = route.params ?? {};
  const { t } = useWords();
  const settings = useSettings();
  const today = useToday();
  const open = useOpenCredit(personId) ?? [];
  const [save] = useSaveCreditPaymentMutation();

  return (
    <RecordForm
      table={creditPayments}
      id={id}
      title={t('money.creditPayment')}
      initial={(row) => ({
        amount: row?.amount ?? '',
        currency: row?.currency ?? currency ?? settings.currency,
        direction: row?.direction ?? direction,
        personId: row?.personId ?? personId ?? '',
        date: row?.date ?? today,
        accountId: row?.accountId ?? '',
        note: row?.note ?? '',
      })}
      rules={(values) =>
        z.object({
          amount: typed.amount(values.currency),
          currency: typed.picked(),
          direction: z.enum(PAYMENT_DIRECTIONS),
          personId: typed.picked(),
          date: typed.day(today),
          accountId: typed.optional(typed.picked()),
          note: typed.text(),
        })
      }
      onSave={(payment) => save({ ...payment, id }).unwrap()}
    >
      {({ values }) => {
        const owed = open.find((line) => line.currency === values.currency && line.side === SIDES[values.direction]);
        return (
          <>
            <AmountInput
              autoFocus={!id}
              suggestions={owed && values.personId === personId ? [owed.money.amount] : undefined}
            />
            <ChoiceInput
              name="direction"
              segments
              options={PAYMENT_DIRECTIONS.map((value) => ({ value, label: t(`money.is_creditPayments_${value}`) }))}
            />
            <PersonInput label={t(values.direction === 'received' ? 'money.who_income' : 'money.who_expense')} />
            <RecentDayInput />
            <AccountInput />
            <NoteInput />
          </>
        );
      }}
    </RecordForm>
  );
}
