import { z } from 'zod';

import {
  AccountInput,
  AmountInput,
  DayInput,
  FormSheet,
  MonthInput,
  MoreInputs,
  NumberInput,
  RecentDayInput,
  SwitchInput,
} from '@/components/form';
import { useToday } from '@/context/TodayContext';
import { useWords } from '@/hooks/useWords';
import { chitLength, chitMonth, KIND_SUFFIX } from '@/rules/chit';
import { monthOf } from '@/rules/dates';
import { typed } from '@/rules/typed';
import type { Chit } from '@/services/savings/chits';
import { useTakeChitMutation } from '@/store/savings';

import { DiscountInput, discountRule } from './DiscountInput';

/** A chit taken at auction, a deposit's money, or the gold of a scheme. */
export function PayoutSheet({ chit, onClose }: { chit: Chit; onClose(): void }) {
  const { t } = useWords();
  const today = useToday();
  const [take] = useTakeChitMutation();
  const { id, kind, currency, taken } = chit;
  const auctioned = kind === 'auction';
  const [latest] = [monthOf(today), chitMonth(chit, chitLength(chit))].sort();
  const newGold = kind === 'gold' && !taken;
  const allWeighed = chit.position.grams !== '0' && chit.schedule.every(({ paid, grams }) => !paid || grams);
  return (
    <FormSheet
      title={t(`savings.take${KIND_SUFFIX[kind]}`)}
      initial={{
        takenMonth: chit.takenMonth ?? latest!,
        payout: taken?.amount ?? chit.maturityAmount ?? '',
        discount: '',
        paidOn: taken?.paidOn ?? (auctioned ? '' : today),
        accountId: (taken ? taken.accountId : chit.usualAccountId) ?? '',
        asAsset: newGold,
        grams: allWeighed ? chit.position.grams : '',
      }}
      rules={() =>
        z.object({
          takenMonth: typed.picked(),
          payout: kind === 'gold' ? typed.optional(typed.amount(currency, { zero: true })) : typed.amount(currency),
          discount: discountRule(chit),
          paidOn: typed.optional(typed.day(today)),
          accountId: typed.optional(typed.picked()),
          asAsset: z.boolean(),
          grams: typed.optional(typed.number()),
        })
      }
      onSave={({ takenMonth, payout, paidOn, accountId, asAsset, grams }) =>
        take({
          id,
          takenMonth: auctioned ? takenMonth : undefined,
          payout: payout ?? '0',
          paidOn,
          accountId,
          gold: asAsset ? { grams } : undefined,
        }).unwrap()
      }
      onClose={onClose}
    >
      {({ values, set }) => (
        <>
          {auctioned && (
            <MonthInput
              name="takenMonth"
              label={t('savings.takenMonth')}
              // A date in the old month would keep the money there.
              onChange={(takenMonth) =>
                set({
                  takenMonth,
                  ...(takenMonth !== values.takenMonth &&
                    values.paidOn.startsWith(values.takenMonth) && { paidOn: '' }),
                })
              }
            />
          )}
          {newGold && <SwitchInput name="asAsset" label={t('savings.goldAsAsset')} />}
          {values.asAsset && <NumberInput name="grams" label={t('common.weight')} unit={t('common.grams')} optional />}
          <AmountInput
            name="payout"
            label={t(`savings.payout${KIND_SUFFIX[kind]}`)}
            currency={currency}
            small={kind === 'gold'}
            optional={kind === 'gold'}
          />
          {auctioned ? <DiscountInput chit={chit} fills="payout" untyped="" /> : <RecentDayInput name="paidOn" />}
          <AccountInput />
          {auctioned && (
            <MoreInputs names={['paidOn']}>
              <DayInput name="paidOn" label={t('savings.receivedOn')} optional />
            </MoreInputs>
          )}
        </>
      )}
    </FormSheet>
  );
}
