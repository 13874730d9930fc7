import { useFormikContext } from 'formik';
import { useState } from 'react';

import { AmountInput } from '@/components/form';
import { AppText, Button, Column } from '@/components/ui';
import { useWords } from '@/hooks/useWords';
import { auction, chitValue } from '@/rules/chit';
import { compare } from '@/rules/decimal';
import { because, typed } from '@/rules/typed';
import type { Chit } from '@/services/savings/chits';

export const discountRule = (chit: Chit) =>
  typed.optional(
    typed
      .amount(chit.currency, { zero: true })
      .refine((discount) => compare(discount, chitValue(chit)) < 0, because('savings.discountTooLarge')),
  );

interface DiscountInputProps {
  chit: Chit;
  /** The field that it fills in. */
  fills: 'amount' | 'payout';
  /** What that field holds while nobody has typed in it. */
  untyped: string;
}

/** The auction's discount is not stored. It fills in an amount that the user has not typed, and otherwise offers to. */
export function DiscountInput({ chit, fills, untyped }: DiscountInputProps) {
  const { t } = useWords();
  const { values, setValues } = useFormikContext<Record<'discount' | typeof fills, string>>();
  const [filledIn, setFilledIn] = useState(untyped);
  const { currency } = chit;

  function outcomeOf(text: string) {
    const discount = discountRule(chit).safeParse(text).data;
    if (!discount) return null;
    const { dividend, instalment, payout } = auction(chit, discount);
    return { dividend, suggested: fills === 'payout' ? payout : instalment };
  }
  function fillIn(discount: string) {
    const suggested = outcomeOf(discount)?.suggested ?? untyped;
    setFilledIn(suggested);
    void setValues({ ...values, discount, [fills]: suggested });
  }

  const typedIn = values[fills] !== '' && values[fills] !== filledIn;
  const outcome = outcomeOf(values.discount);
  return (
    <Column gap="xs">
      <AmountInput
        small
        optional
        name="discount"
        label={t('savings.discount')}
        currency={currency}
        onChangeText={(discount) => (typedIn ? setValues({ ...values, discount }) : fillIn(discount))}
      />
      <AppText size="label" color="soft">
        {outcome
          ? t('savings.dividendHint', { amount: { amount: outcome.dividend, currency } })
          : t('savings.discountHint')}
      </AppText>
      {outcome && outcome.suggested !== values[fills] && (
        <Button
          kind="outline"
          label={t('savings.useSuggested', { amount: { amount: outcome.suggested, currency } })}
          onPress={() => fillIn(values.discount)}
        />
      )}
    </Column>
  );
}
