// Closing, settling and renewing each name the amount that they deal with, on the day that is chosen.
import { useFormikContext } from 'formik';
import { z } from 'zod';

import { AccountInput, AmountInput, FormSheet, RecentDayInput } from '@/components/form';
import { AppText } from '@/components/ui';
import { useToday } from '@/context/TodayContext';
import { useWords } from '@/hooks/useWords';
import { balanceOn, previewRepayment } from '@/rules/loan';
import { typed } from '@/rules/typed';
import type { Debt } from '@/services/loans/debts';
import { useCloseDebtMutation, useRenewPledgeMutation, useSettleDebtMutation } from '@/store/loans';
import type { Day } from '@/types/calendar';

import { LAPSED_GOLD, LapsedGoldInputs, lapsedGoldRules, useGoldAssets } from './LapsedGoldInputs';
import { useConfirmRate } from './RateInputs';
import { RenewalInputs, renewalRules } from './RenewalInputs';
import { SplitPreview } from './RepaymentInputs';
import { useSuggestion } from './useSuggestion';

interface DebtSheetProps {
  debt: Debt;
  /** The person or the item. */
  name: string;
  onClose(): void;
}

function CloseSheet({ debt, name, onClose }: DebtSheetProps) {
  const { t } = useWords();
  const today = useToday();
  const [close] = useCloseDebtMutation();
  const gold = useGoldAssets(debt);
  const { id: debtId, kind, currency } = debt;
  return (
    <FormSheet
      title={t(`loans.close_${kind}`)}
      saveLabel={t(kind === 'loan' ? 'loans.writeOff' : 'loans.close_pledge')}
      initial={{ date: today, ...LAPSED_GOLD }}
      rules={(values) => z.object({ date: typed.day(today), ...lapsedGoldRules(gold, values) })}
      onSave={(closing) => close({ ...closing, debtId }).unwrap()}
      onClose={onClose}
    >
      {({ values: { date } }) => (
        <>
          <AppText strong>{name}</AppText>
          <AppText>
            {t(`loans.closeQuestion_${kind}`, { amount: { amount: balanceOn(debt, date).outstanding, currency } })}
          </AppText>
          {kind === 'pledge' && gold.length > 0 && <LapsedGoldInputs pledge={debt} gold={gold} />}
          <RecentDayInput />
        </>
      )}
    </FormSheet>
  );
}

function SettlementInputs({ debt }: { debt: Debt }) {
  const { t } = useWords();
  const { values } = useFormikContext<{ amount: string; date: Day }>();
  const { currency } = debt;
  const { due, split, settlement } = previewRepayment(debt, values.date);
  const amount = typed.amount(currency).safeParse(values.amount).data;
  useSuggestion('amount', due.outstanding);
  return (
    <>
      <AppText>{t('loans.ourFigure', { amount: { amount: due.outstanding, currency } })}</AppText>
      <AmountInput currency={currency} small />
      {amount && amount !== due.outstanding ? (
        <SplitPreview split={split(settlement(amount))} currency={currency} />
      ) : null}
      <RecentDayInput />
      <AccountInput />
    </>
  );
}

function SettleSheet({ debt, name, onClose }: DebtSheetProps) {
  const { t } = useWords();
  const today = useToday();
  const [settle] = useSettleDebtMutation();
  const verb = t(debt.kind === 'loan' ? 'loans.settle' : 'loans.redeem');
  return (
    <FormSheet
      title={verb}
      saveLabel={verb}
      initial={{ amount: balanceOn(debt, today).outstanding, date: today, accountId: '' }}
      rules={() =>
        z.object({
          amount: typed.amount(debt.currency),
          date: typed.day(today),
          accountId: typed.optional(typed.picked()),
        })
      }
      onSave={(settlement) => settle({ ...settlement, debtId: debt.id }).unwrap()}
      onClose={onClose}
    >
      <AppText strong>{name}</AppText>
      <SettlementInputs debt={debt} />
    </FormSheet>
  );
}

function RenewSheet({ debt, name, onClose }: DebtSheetProps) {
  const { t } = useWords();
  const today = useToday();
  const confirmRate = useConfirmRate();
  const [renew] = useRenewPledgeMutation();
  return (
    <FormSheet
      title={t('loans.renew')}
      saveLabel={t('loans.renew')}
      initial={{ amount: balanceOn(debt, today).interest, date: today, dueDate: '', ratePct: '', accountId: '' }}
      rules={() => renewalRules(debt.currency, today)}
      onSave={async (renewal) =>
        (await confirmRate({ ...debt, ratePct: renewal.ratePct ?? '0' }, debt))
          ? renew({ ...renewal, debtId: debt.id }).unwrap()
          : null
      }
      onClose={onClose}
    >
      <AppText strong>{name}</AppText>
      <RenewalInputs debt={debt} />
    </FormSheet>
  );
}

export const DEBT_SHEETS = { close: CloseSheet, settle: SettleSheet, renew: RenewSheet };
