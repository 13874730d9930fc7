import { AppText, BarChart, Divider, type Bar } from '@/components/ui';
import { useWords } from '@/hooks/useWords';
import { sum } from '@/rules/decimal';
import type { MoneyKind } from '@/schema';
import type { CurrencySummary } from '@/services/money/summary';

interface CategoryChartProps {
  summary: CurrencySummary;
  kind: MoneyKind;
  /** Categories past this many are added up as "Other". */
  most?: number;
}

export function CategoryChart({ summary: { currency, categories }, kind, most = Infinity }: CategoryChartProps) {
  const { t, say } = useWords();
  const parts = categories.filter((category) => category.kind === kind);
  if (parts.length === 0) return null;

  const bar = (label: string, amount: string): Bar => ({
    label,
    value: Number(amount),
    text: say({ amount, currency }),
  });
  const named = parts.length > most + 1 ? most : parts.length;
  const bars = parts.slice(0, named).map(({ title, amount }) => bar(say(title), amount));
  if (named < parts.length)
    bars.push({ ...bar(t('common.other'), sum(parts.slice(named).map(({ amount }) => amount))), color: 'edge' });

  return (
    <>
      <Divider />
      <AppText size="label" strong>
        {t(`money.chart_${kind}`)}
      </AppText>
      <BarChart bars={bars} />
    </>
  );
}
