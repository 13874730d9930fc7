import { useState } from 'react';
import { z } from 'zod';

import { AmountInput, ChoiceInput, NoteInput, RecentDayInput, RecordForm } from '@/components/form';
import { CropInput } from '@/components/farm/CropInput';
import { CategoryInput } from '@/components/money/CategoryInput';
import { useKindOptions } from '@/components/money/options';
import { PersonInput } from '@/components/people/PersonField';
import { useSettings } from '@/context/SettingsContext';
import { useToday } from '@/context/TodayContext';
import { useWords } from '@/hooks/useWords';
import { typed } from '@/rules/typed';
import { MONEY_KINDS, transactions } from '@/schema';
import { useSaveTransactionMutation } from '@/store/money';
import type { ScreenProps } from '@/types/routes';

export function TransactionForm({
  route,
}: ScreenProps<{ id?: string; kind?: 'expense' | 'income'; personId?: string; cropId?: string } | undefined>) {
  const { id, personId, cropId } = route.params ?? {};
  const { t } = useWords();
  const settings = useSettings();
  const today = useToday();
  const kinds = useKindOptions();
  const [save] = useSaveTransactionMutation();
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
        date: row?.date ?? today,
        personId: row?.personId ?? personId ?? '',
        cropId: row?.cropId ?? cropId ?? '',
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
          cropId: typed.optional(typed.picked()),
          note: typed.text(),
        })
      }
      onSave={(entry) => save({ ...entry, id }).unwrap()}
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
              if (next !== values.kind) set({ kind: next, categoryId: '', cropId: '' });
            }}
          />
          <CategoryInput kind={values.kind} />
          <RecentDayInput />
          <PersonInput label={t(`money.who_${values.kind}`)} optional />
          {values.kind === 'expense' && <CropInput />}
          <NoteInput />
        </>
      )}
    </RecordForm>
  );
}
