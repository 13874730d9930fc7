import { AppText, BarChart, type Bar } from '@/components/ui';
import { useWords } from '@/hooks/useWords';
import { sum } from '@/rules/decimal';
import type { MoneyKind } from '@/schema';
import type { Share } from '@/services/money/summary';

interface CategoryChartProps {
  shares: Share[];
  currency: string;
  kind: MoneyKind;
  /** Categories past this many are added up as "Other". */
  most?: number;
}

export function CategoryChart({ shares, currency, kind, most = Infinity }: CategoryChartProps) {
  const { t, say } = useWords();
  const parts = shares.filter((share) => share.kind === kind);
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
      <AppText size="label" strong>
        {t(`money.chart_${kind}`)}
      </AppText>
      <BarChart bars={bars} />
    </>
  );
}
