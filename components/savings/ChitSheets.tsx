import { useFormikContext } from 'formik';
import { z } from 'zod';

import { AmountInput, ChoiceInput, FormSheet, MonthInput } from '@/components/form';
import { AppText, Column } from '@/components/ui';
import { useToday } from '@/context/TodayContext';
import { useWords } from '@/hooks/useWords';
import { auction, chitLength, chitMonth, chitValue, type Instalment } from '@/rules/chit';
import { monthOf } from '@/rules/dates';
import { compare } from '@/rules/decimal';
import { because, typed } from '@/rules/typed';
import type { Chit } from '@/services/savings/chits';
import { useSaveInstalmentMutation, useTakeChitMutation } from '@/store/savings';

interface ChitSheetProps {
  chit: Chit;
  onClose(): void;
}

const discountRule = (chit: Chit) =>
  typed.optional(
    typed
      .amount(chit.currency, { zero: true })
      .refine((discount) => compare(discount, chitValue(chit)) < 0, because('savings.discountTooLarge')),
  );

/** The auction's discount is not stored. It only fills in the form's amount. */
function DiscountInput({ chit, suggests }: { chit: Chit; suggests: 'instalment' | 'payout' }) {
  const { t } = useWords();
  const { values, setValues } = useFormikContext<{ discount: string; amount: string }>();
  function outcomeOf(text: string) {
    const discount = discountRule(chit).safeParse(text).data;
    return discount ? auction(chit, discount) : null;
  }
  const dividend = outcomeOf(values.discount)?.dividend;
  return (
    <Column gap="xs">
      <AmountInput
        small
        optional
        name="discount"
        label={t('savings.discount')}
        currency={chit.currency}
        onChangeText={(discount) =>
          setValues({ ...values, discount, amount: outcomeOf(discount)?.[suggests] ?? values.amount })
        }
      />
      <AppText size="label" color="soft">
        {dividend
          ? t('savings.dividendHint', { amount: { amount: dividend, currency: chit.currency } })
          : t('savings.discountHint')}
      </AppText>
    </Column>
  );
}

export function InstalmentSheet({
  chit,
  instalment: { number, amount },
  onClose,
}: ChitSheetProps & { instalment: Instalment }) {
  const { t, say } = useWords();
  const [save] = useSaveInstalmentMutation();
  return (
    <FormSheet
      title={say([t('savings.monthNumber', { number }), { month: chitMonth(chit, number) }])}
      initial={{ amount, discount: '', paid: true }}
      rules={() => z.object({ amount: typed.amount(chit.currency), discount: discountRule(chit), paid: z.boolean() })}
      onSave={(entry) => save({ ...entry, chitId: chit.id, number }).unwrap()}
      onClose={onClose}
    >
      <ChoiceInput
        name="paid"
        segments
        options={[
          { value: true, label: t('savings.paid') },
          { value: false, label: t('savings.unpaid') },
        ]}
      />
      <AmountInput label={t('savings.amountPaid')} currency={chit.currency} selectTextOnFocus />
      <DiscountInput chit={chit} suggests="instalment" />
    </FormSheet>
  );
}

export function TakeSheet({ chit, onClose }: ChitSheetProps) {
  const { t } = useWords();
  const [take] = useTakeChitMutation();
  const [latest] = [monthOf(useToday()), chitMonth(chit, chitLength(chit))].sort();
  return (
    <FormSheet
      title={t('savings.take')}
      initial={{ takenMonth: chit.takenMonth ?? latest, amount: chit.payout ?? '', discount: '' }}
      rules={() =>
        z.object({ takenMonth: typed.picked(), amount: typed.amount(chit.currency), discount: discountRule(chit) })
      }
      onSave={({ takenMonth, amount }) => take({ id: chit.id, takenMonth, payout: amount }).unwrap()}
      onClose={onClose}
    >
      <MonthInput name="takenMonth" label={t('savings.takenMonth')} />
      <AmountInput label={t('savings.payout')} currency={chit.currency} />
      <DiscountInput chit={chit} suggests="payout" />
    </FormSheet>
  );
}
