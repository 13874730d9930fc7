import { useFormikContext } from 'formik';
import { useMemo } from 'react';

import { AmountInput, ChoiceInput, RecentDayInput } from '@/components/form';
import { Chip, Notice, Row, Working } from '@/components/ui';
import { useWords } from '@/hooks/useWords';
import { previewRepayment, REPAYMENT_PARTS, type Payment, type Split } from '@/rules/loan';
import { typed } from '@/rules/typed';
import type { Debt } from '@/services/loans/debts';

function SplitPreview({ split, currency }: { split: Split; currency: string }) {
  const { t } = useWords();
  const line = (id: 'toInterest' | 'toPrincipal' | 'leftAfter', amount: string) => ({
    id,
    title: t(`loans.${id}`),
    money: { amount, currency },
  });
  return (
    <>
      {split.overpaid !== '0' && (
        <Notice tone="warn" text={t('loans.overpaying', { amount: { amount: split.overpaid, currency } })} />
      )}
      <Working
        lines={[
          line('toInterest', split.toInterest),
          line('toPrincipal', split.toPrincipal),
          { ...line('leftAfter', split.outstanding), sum: 'subtotal' },
        ]}
      />
    </>
  );
}

/** `id` is the repayment being edited. */
export function RepaymentInputs({ debt, id }: { debt: Debt; id?: string }) {
  const { t } = useWords();
  const { values, setValues } = useFormikContext<Payment>();
  const { currency } = debt;
  const { due, split } = useMemo(() => previewRepayment(debt, values.date, id), [debt, values.date, id]);
  const amount = typed.amount(currency).safeParse(values.amount).data;

  const offer = (name: 'payInterest' | 'payAll', figure: string) =>
    figure !== '0' && (
      <Chip
        label={t(`loans.${name}`, { amount: { amount: figure, currency } })}
        chosen={amount === figure && values.part === 'interest'}
        onPress={() => setValues({ ...values, amount: figure, part: 'interest' })}
      />
    );

  return (
    <>
      <AmountInput currency={currency} autoFocus={!id} />
      <Row wrap>
        {due.principal !== '0' && offer('payInterest', due.interest)}
        {offer('payAll', due.outstanding)}
      </Row>
      {amount ? <SplitPreview split={split({ amount, part: values.part })} currency={currency} /> : null}
      <RecentDayInput />
      {due.interest !== '0' && (
        <ChoiceInput
          name="part"
          label={t('loans.part')}
          segments
          options={REPAYMENT_PARTS.map((value) => ({ value, label: t(`loans.part_${value}`) }))}
        />
      )}
    </>
  );
}
