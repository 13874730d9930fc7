import { useState } from 'react';
import { z } from 'zod';

import { AmountInput, ChoiceInput, NoteInput, PaymentInputs, RecentDayInput, RecordForm } from '@/components/form';
import { CropInput } from '@/components/farm/CropInput';
import { useLoanQuestion } from '@/components/loans/useLoanQuestion';
import { CategoryInput } from '@/components/money/CategoryInput';
import { FunctionInput } from '@/components/money/FunctionInput';
import { useKindOptions } from '@/components/money/options';
import { useCreditQuestion } from '@/components/money/useCreditQuestion';
import { PersonInput } from '@/components/people/PersonField';
import { useSettings } from '@/context/SettingsContext';
import { useToday } from '@/context/TodayContext';
import { useWords } from '@/hooks/useWords';
import { typed } from '@/rules/typed';
import { MONEY_KINDS, transactions, type MoneyKind } from '@/schema';
import { useSaveTransactionMutation } from '@/store/money';
import type { ScreenProps } from '@/types/routes';

export function TransactionForm({
  route,
}: ScreenProps<{ id?: string; kind?: MoneyKind; personId?: string; cropId?: string; eventId?: string } | undefined>) {
  const { id, personId, cropId, eventId } = route.params ?? {};
  const { t } = useWords();
  const settings = useSettings();
  const today = useToday();
  const kinds = useKindOptions();
  const [save] = useSaveTransactionMutation();
  const forCredit = useCreditQuestion();
  const forLoan = useLoanQuestion();
  const [kind, setKind] = useState(route.params?.kind ?? 'expense');

  return (
    <RecordForm
      table={transactions}
      id={id}
      title={t(`money.${id ? 'edit' : 'new'}_${kind}`)}
      initial={(row) => ({
        amount: row?.amount ?? '',
        currency: row?.currency ?? settings.currency,
        kind: row?.kind ?? kind,
        categoryId: row?.categoryId ?? '',
        otherKindsCategoryId: '',
        date: row?.date ?? today,
        personId: row?.personId ?? personId ?? '',
        payLater: row?.payLater ?? false,
        accountId: row?.accountId ?? '',
        cropId: row?.cropId ?? cropId ?? '',
        eventId: row?.eventId ?? eventId ?? '',
        note: row?.note ?? '',
      })}
      rules={({ currency }) =>
        z.object({
          amount: typed.amount(currency),
          currency: typed.picked(),
          kind: z.enum(MONEY_KINDS),
          categoryId: typed.optional(typed.picked()),
          date: typed.day(today),
          personId: typed.optional(typed.picked()),
          payLater: z.boolean(),
          accountId: typed.optional(typed.picked()),
          cropId: typed.optional(typed.picked()),
          eventId: typed.optional(typed.picked()),
          note: typed.text(),
        })
      }
      onSave={async (entry) =>
        (!id && ((await forCredit(entry)) || (await forLoan(entry)))) ||
        save({ ...entry, id, payLater: entry.payLater && !!entry.personId }).unwrap()
      }
    >
      {({ values, set }) => (
        <>
          <AmountInput autoFocus={!id} />
          <ChoiceInput
            name="kind"
            segments
            options={kinds}
            onChange={(next) => {
              setKind(next);
              if (next !== values.kind)
                set({ kind: next, categoryId: values.otherKindsCategoryId, otherKindsCategoryId: values.categoryId });
            }}
          />
          <CategoryInput kind={values.kind} />
          <RecentDayInput />
          <PersonInput label={t(`money.who_${values.kind}`)} optional />
          <PaymentInputs />
          <CropInput />
          <FunctionInput />
          <NoteInput />
        </>
      )}
    </RecordForm>
  );
}
