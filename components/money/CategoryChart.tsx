import { AppText, BarChart } from '@/components/ui';
import { useWords } from '@/hooks/useWords';
import type { MoneyKind } from '@/schema';
import type { Share } from '@/services/money/summary';

export function CategoryChart({ shares, currency, kind }: { shares: Share[]; currency: string; kind: MoneyKind }) {
  const { t, say } = useWords();
  const bars = shares
    .filter((share) => share.kind === kind)
    .map(({ title, amount }) => ({ label: say(title), value: Number(amount), text: say({ amount, currency }) }));
  return (
    <>
      <AppText size="label" strong>
        {t(`money.chart_${kind}`)}
      </AppText>
      <BarChart bars={bars} />
    </>
  );
}
