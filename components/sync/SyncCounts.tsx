import { AppText, FigureStrip } from '@/components/ui';
import { useWords } from '@/hooks/useWords';
import type { TextKey } from '@/locales';
import { formatNumber } from '@/rules/money';
import type { SyncResult } from '@/services/sync/session';

export function Counts({ counts }: { counts: [label: TextKey, count: number][] }) {
  const { t } = useWords();
  const figures = counts.map(([label, count]) => ({
    label: t(label),
    value: <AppText size="medium">{formatNumber(count)}</AppText>,
  }));
  return <FigureStrip figures={figures} />;
}

export function SyncCounts({ sent, received, conflicts }: Omit<SyncResult, 'confirmed'>) {
  return (
    <Counts
      counts={[
        ['sync.sent', sent],
        ['sync.received', received],
        ['sync.resolved', conflicts],
      ]}
    />
  );
}
