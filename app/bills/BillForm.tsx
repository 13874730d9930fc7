import { skipToken } from '@reduxjs/toolkit/query/react';
import { z } from 'zod';

import { everyRule, RepeatInputs, repeatOf, repeatValues } from '@/components/bills/RepeatInputs';
import { AccountInput, AmountInput, ChoiceInput, DayInput, FormScreen, MoreInputs, TextInput } from '@/components/form';
import { CategoryInput } from '@/components/money/CategoryInput';
import { useKindOptions } from '@/components/money/options';
import { PersonInput } from '@/components/people/PersonField';
import { RecordPage } from '@/components/ui';
import { useSettings } from '@/context/SettingsContext';
import { useWords } from '@/hooks/useWords';
import { typed } from '@/rules/typed';
import { MONEY_KINDS, type MoneyKind } from '@/schema';
import type { Bill } from '@/services/bills/bills';
import { useBillQuery, useSaveBillMutation } from '@/store/bills';
import type { ScreenProps } from '@/types/routes';

/** What a new bill starts with. A field's rent starts as a yearly one. */
interface Preset {
  fieldId?: string;
  kind?: MoneyKind;
  title?: string;
}

function Fields({ bill, fieldId, kind = 'expense', title = '' }: Preset & { bill?: Bill }) {
  const { t } = useWords();
  const settings = useSettings();
  const kinds = useKindOptions();
  const [save] = useSaveBillMutation();
  return (
    <FormScreen
      title={t(bill ? `bills.edit_${bill.kind}` : 'bills.new')}
      initial={{
        amount: bill?.amount ?? '',
        currency: bill?.currency ?? settings.currency,
        kind: bill?.kind ?? kind,
        title: bill?.title ?? title,
        categoryId: bill?.categoryId ?? '',
        otherKindsCategoryId: '',
        ...repeatValues(bill ?? { every: fieldId ? 12 : 1, period: 'month' }, bill?.coming.date),
        accountId: bill?.usualAccountId ?? '',
        personId: bill?.personId ?? '',
        endsOn: bill?.endsOn ?? '',
      }}
      rules={({ currency, repeat }) =>
        z.object({
          amount: typed.amount(currency),
          currency: typed.picked(),
          kind: z.enum(MONEY_KINDS),
          title: typed.name(),
          categoryId: typed.optional(typed.picked()),
          every: repeat === 'fewMonths' ? everyRule() : z.unknown(),
          nextDue: typed.day(),
          correctsUnpaid: z.boolean(),
          accountId: typed.optional(typed.picked()),
          personId: typed.optional(typed.picked()),
          endsOn: typed.optional(typed.day()),
        })
      }
      onSave={(draft, values) => save({ ...draft, ...repeatOf(values), id: bill?.id, fieldId }).unwrap()}
    >
      {({ values, set }) => (
        <>
          <AmountInput label={t('bills.usualAmount')} autoFocus={!bill} />
          <ChoiceInput
            name="kind"
            segments
            options={kinds}
            onChange={(next) =>
              next !== values.kind &&
              set({ kind: next, categoryId: values.otherKindsCategoryId, otherKindsCategoryId: values.categoryId })
            }
          />
          <TextInput name="title" label={t('common.name')} />
          <RepeatInputs bill={bill} />
          <CategoryInput kind={values.kind} />
          <AccountInput />
          <MoreInputs names={['personId', 'endsOn']}>
            <PersonInput label={t(`money.who_${values.kind}`)} optional />
            <DayInput name="endsOn" label={t('bills.endsOn')} optional />
          </MoreInputs>
        </>
      )}
    </FormScreen>
  );
}

/** It edits the next due date, which is worked out from the payments and is not in the bill's row. */
export function BillForm({ route }: ScreenProps<(Preset & { id?: string }) | undefined>) {
  const { id, ...preset } = route.params ?? {};
  const { t } = useWords();
  const query = useBillQuery(id ?? skipToken);
  if (!id) return <Fields {...preset} />;
  return (
    <RecordPage title={t('bills.short')} query={query}>
      {(bill) => <Fields bill={bill} />}
    </RecordPage>
  );
}
