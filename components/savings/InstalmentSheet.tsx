import { z } from 'zod';

import { AccountInput, AmountInput, ChoiceInput, FormSheet, NumberInput, RecentDayInput } from '@/components/form';
import { useToday } from '@/context/TodayContext';
import { useWords } from '@/hooks/useWords';
import { chitMonth, type Instalment } from '@/rules/chit';
import { typed } from '@/rules/typed';
import type { Chit } from '@/services/savings/chits';
import { useSaveInstalmentMutation } from '@/store/savings';

import { DiscountInput, discountRule } from './DiscountInput';
import { useAskIfAhead } from './useAskIfAhead';

export function InstalmentSheet({ chit, month, onClose }: { chit: Chit; month: Instalment; onClose(): void }) {
  const { t, say } = useWords();
  const today = useToday();
  const mayPay = useAskIfAhead(chit);
  const [save] = useSaveInstalmentMutation();
  const { number } = month;
  return (
    <FormSheet
      title={say([t('savings.monthNumber', { number }), { month: chitMonth(chit, number) }])}
      initial={{
        paid: true,
        amount: month.amount,
        discount: '',
        grams: month.grams ?? '',
        paidOn: month.paidOn ?? today,
        accountId: (month.paid ? month.accountId : chit.usualAccountId) ?? '',
      }}
      rules={() =>
        z.object({
          paid: z.boolean(),
          amount: typed.amount(chit.currency, { zero: true }),
          discount: discountRule(chit),
          grams: typed.optional(typed.number()),
          paidOn: typed.day(),
          accountId: typed.optional(typed.picked()),
        })
      }
      onSave={async (entry) => {
        if (entry.paid && !month.paid && !(await mayPay({ number, amount: entry.amount }))) return null;
        return save({ ...entry, chitId: chit.id, number }).unwrap();
      }}
      onClose={onClose}
    >
      {({ values }) => (
        <>
          <ChoiceInput
            name="paid"
            segments
            options={[
              { value: true, label: t('savings.paid') },
              { value: false, label: t('savings.unpaid') },
            ]}
          />
          <AmountInput
            label={t(chit.kind === 'auction' ? 'savings.amountPaid' : 'common.amount')}
            currency={chit.currency}
            selectTextOnFocus
          />
          {chit.kind === 'auction' && (
            <DiscountInput chit={chit} fills="amount" untyped={month.assumed ? month.amount : chit.monthlyAmount} />
          )}
          {values.paid && (
            <>
              {chit.kind === 'gold' && <NumberInput name="grams" label={t('savings.gramsThisMonth')} optional />}
              <RecentDayInput name="paidOn" />
              <AccountInput />
            </>
          )}
        </>
      )}
    </FormSheet>
  );
}
