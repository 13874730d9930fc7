import { Amount, FigureStrip } from '@/components/ui';
import { useWords } from '@/hooks/useWords';
import type { Totals } from '@/services/money/summary';

export function TotalsStrip({ totals: { currency, income, expense, net } }: { totals: Totals }) {
  const { t } = useWords();
  return (
    <FigureStrip
      figures={[
        { label: t('common.income'), value: <Amount amount={income} currency={currency} sign="+" /> },
        { label: t('common.expense'), value: <Amount amount={expense} currency={currency} sign="-" /> },
        { label: t('money.net'), value: <Amount amount={net} currency={currency} /> },
      ]}
    />
  );
}
