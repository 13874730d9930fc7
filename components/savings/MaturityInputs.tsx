import { AmountInput, DayInput } from '@/components/form';
import { useWords } from '@/hooks/useWords';
import { typed } from '@/rules/typed';

export const MATURITY_FIELDS = ['maturesOn', 'maturityAmount'];

export const maturityValues = (saving?: { maturesOn: string | null; maturityAmount: string | null }) => ({
  maturesOn: saving?.maturesOn ?? '',
  maturityAmount: saving?.maturityAmount ?? '',
});

export const maturityRules = (currency: string) => ({
  maturesOn: typed.optional(typed.day()),
  maturityAmount: typed.optional(typed.amount(currency)),
});

export function MaturityInputs({ currency, dateOnly }: { currency: string; dateOnly?: boolean }) {
  const { t } = useWords();
  return (
    <>
      <DayInput name="maturesOn" label={t('savings.maturesOn')} optional />
      {!dateOnly && (
        <AmountInput
          small
          optional
          name="maturityAmount"
          label={t('savings.maturityAmount')}
          hint={t('savings.maturityHint')}
          currency={currency}
        />
      )}
    </>
  );
}
