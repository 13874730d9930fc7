import { Amount, FigureStrip } from '@/components/ui';
import { useWords } from '@/hooks/useWords';
import type { CashTotals } from '@/services/money/summary';

export function CashStrip({ totals }: { totals: Pick<CashTotals, 'currency' | 'cameIn' | 'wentOut' | 'left'> }) {
  const { t } = useWords();
  const { currency, cameIn, wentOut, left } = totals;
  return (
    <FigureStrip
      figures={[
        { label: t('money.cameIn'), value: <Amount amount={cameIn} currency={currency} sign="+" /> },
        { label: t('money.wentOut'), value: <Amount amount={wentOut} currency={currency} sign="-" /> },
        { label: t('money.left'), value: <Amount amount={left} currency={currency} /> },
      ]}
    />
  );
}
