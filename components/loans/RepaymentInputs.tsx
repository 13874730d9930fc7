import { useFormikContext } from 'formik';
import { useState } from 'react';

import {
  AccountInput,
  AmountInput,
  ChoiceInput,
  FormField,
  NoteInput,
  RecentDayInput,
  SwitchInput,
} from '@/components/form';
import { Chip, Chips, Notice, Row, Working } from '@/components/ui';
import { useWords } from '@/hooks/useWords';
import { abs, signOf, subtract } from '@/rules/decimal';
import { isInterestFree, nextDue, previewRepayment, REPAYMENT_PARTS, type Payment, type Split } from '@/rules/loan';
import { typed } from '@/rules/typed';
import type { Debt } from '@/services/loans/debts';
import type { Day } from '@/types/calendar';

export const EXCESSES = ['owedBack', 'interest'] as const;

interface RepaymentValues {
  amount: string;
  date: Day;
  /** Empty until the user chooses, and meanwhile the usual part for the amount. */
  part: Payment['part'] | '';
  inFull: boolean;
  note: string;
}

export function SplitPreview({ split, currency }: { split: Split; currency: string }) {
  const { t } = useWords();
  const line = (id: 'toInterest' | 'toPrincipal' | 'interestLetGo' | 'writtenOff' | 'leftAfter', amount: string) => ({
    id,
    title: t(`loans.${id}`),
    money: { amount, currency },
  });
  return (
    <Working
      lines={[
        line('toInterest', split.toInterest),
        line('toPrincipal', split.toPrincipal),
        ...(signOf(split.agreedDifference) < 0 ? [line('interestLetGo', abs(split.agreedDifference))] : []),
        ...(split.writtenOff === '0' ? [] : [line('writtenOff', split.writtenOff)]),
        { ...line('leftAfter', split.outstanding), sum: 'subtotal' },
      ]}
    />
  );
}

type Offer = Pick<Payment, 'amount'> & {
  name: 'payTurn_monthlyInterest' | 'payTurn_instalments' | 'payInterest' | 'payAll';
};

/** The usual amounts to pay on a day. */
function offersOn(debt: Debt, date: Day, id?: string) {
  const { before, due } = previewRepayment(debt, date, id);
  const { plan } = debt;
  const offers: Offer[] = [
    plan
      ? { name: `payTurn_${plan.kind}`, amount: nextDue(before, date)?.oldest ?? '0' }
      : { name: 'payInterest', amount: due.principal === '0' ? '0' : due.interest },
    { name: 'payAll', amount: due.outstanding },
  ];
  return offers.filter(({ amount }) => amount !== '0');
}

/** `id` is the repayment being edited. */
export function RepaymentInputs({ debt, id }: { debt: Debt; id?: string }) {
  const { t } = useWords();
  const { values, initialValues, setValues } = useFormikContext<RepaymentValues>();
  const [tapped, setTapped] = useState<Offer['name']>();
  const { currency } = debt;
  const { due, split, settlement, usualPart } = previewRepayment(debt, values.date, id);
  const offers = offersOn(debt, values.date, id);
  const amount = typed.amount(currency).safeParse(values.amount).data;
  const part = values.part || usualPart(amount ?? '0');
  const parts = amount ? split(values.inFull ? settlement(amount) : { amount, part }) : null;
  const ahead = amount && part === 'interestOnly' ? subtract(amount, due.interest) : '0';

  function take(offer: Offer) {
    setTapped(offer.name);
    void setValues({ ...values, amount: offer.amount, part: '' });
  }

  /** An amount that came from a chip is worked out again for the new date. */
  function moveTo(date: Day) {
    const isTapped = ({ name }: Offer) => name === tapped;
    const follows = offers.find(isTapped)?.amount === values.amount;
    const moved = follows ? (offersOn(debt, date, id).find(isTapped)?.amount ?? '') : values.amount;
    void setValues({ ...values, date, amount: moved });
  }

  return (
    <>
      <AmountInput currency={currency} autoFocus={!id} />
      <Row wrap>
        {offers.map((offer) => (
          <Chip
            key={offer.name}
            label={t(`loans.${offer.name}`, { amount: { amount: offer.amount, currency } })}
            chosen={amount === offer.amount}
            onPress={() => take(offer)}
          />
        ))}
      </Row>
      {parts && parts.overpaid !== '0' && (
        <>
          <Notice tone="warn" text={t('loans.overpaying', { amount: { amount: parts.overpaid, currency } })} />
          <ChoiceInput
            name="excess"
            options={EXCESSES.map((value) => ({ value, label: t(`loans.excess_${value}`) }))}
          />
        </>
      )}
      {signOf(ahead) > 0 && <Notice text={t('loans.payingAhead', { amount: { amount: ahead, currency } })} />}
      {parts && <SplitPreview split={parts} currency={currency} />}
      <RecentDayInput onChange={moveTo} />
      {initialValues.inFull && <SwitchInput name="inFull" label={t('loans.inFull')} />}
      {!values.inFull && (due.interest !== '0' || debt.plan || !isInterestFree({ ...debt, ...due })) && (
        <FormField name="part" label={t('loans.part')}>
          {({ set }) => (
            <Chips
              options={REPAYMENT_PARTS.map((value) => ({ value, label: t(`loans.part_${value}`) }))}
              value={part}
              onChange={set}
            />
          )}
        </FormField>
      )}
      <AccountInput />
      {initialValues.note ? <NoteInput /> : null}
    </>
  );
}
