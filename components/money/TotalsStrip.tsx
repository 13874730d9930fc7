import { Amount, FigureStrip } from '@/components/ui';
import { useSettings } from '@/context/SettingsContext';
import { useWords } from '@/hooks/useWords';
import { homeFirst } from '@/rules/money';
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

/** One strip for each currency, or zeros in the household's own when there is nothing. */
export function TotalsStrips({ all }: { all: Totals[] }) {
  const { currency } = useSettings();
  const strips = all.length > 0 ? homeFirst(all, currency) : [{ currency, income: '0', expense: '0', net: '0' }];
  return strips.map((totals) => <TotalsStrip key={totals.currency} totals={totals} />);
}
