import { LineRow, Row, Tag } from '@/components/ui';
import { useWords } from '@/hooks/useWords';
import type { ListedDebt } from '@/services/loans/list';

export const STATUS_LOOKS = {
  overdue: { tone: 'danger', icon: 'alert-circle' },
  settled: { tone: 'good', icon: 'checkmark-circle' },
  redeemed: { tone: 'good', icon: 'checkmark-circle' },
  writtenOff: { tone: 'plain', icon: 'close-circle' },
  lapsed: { tone: 'plain', icon: 'close-circle' },
} as const;

export function DebtRow({ debt }: { debt: ListedDebt }) {
  const { t, say } = useWords();
  const { status, overpaid } = debt;
  return (
    <LineRow line={debt}>
      {status !== 'open' && (
        <Row wrap gap="xs">
          <Tag label={t(`loans.${status}`)} {...STATUS_LOOKS[status]} />
          {overpaid.amount !== '0' && <Tag tone="warn" label={say([t('loans.overpaid'), overpaid])} />}
        </Row>
      )}
    </LineRow>
  );
}
