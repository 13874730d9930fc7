import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { PhotoMark, Row, Tag, WorkingRow } from '@/components/ui';
import { SPACE } from '@/constants/theme';
import { useWords } from '@/hooks/useWords';
import type { ListedDebt } from '@/services/loans/list';

export const STATUS_LOOKS = {
  overdue: { tone: 'danger', icon: 'alert-circle' },
  settled: { tone: 'good', icon: 'checkmark-circle' },
  redeemed: { tone: 'good', icon: 'checkmark-circle' },
  writtenOff: { tone: 'plain', icon: 'close-circle' },
  lapsed: { tone: 'plain', icon: 'close-circle' },
} as const;

export const DebtRow = memo(function DebtRow({ debt }: { debt: ListedDebt }) {
  const { t, say } = useWords();
  const { badge, status, overpaid, behind } = debt;
  return (
    <WorkingRow line={debt}>
      <Row wrap gap="xs" style={styles.tags}>
        <Tag tone={badge.tone} label={say(badge.text)} />
        {status !== 'open' && <Tag label={t(`loans.${status}`)} {...STATUS_LOOKS[status]} />}
        {behind && <Tag label={say(behind)} {...STATUS_LOOKS.overdue} />}
        {overpaid.amount !== '0' && <Tag tone="warn" label={say([t('loans.overpaid'), overpaid])} />}
      </Row>
      <PhotoMark id={debt.id} />
    </WorkingRow>
  );
});

const styles = StyleSheet.create({ tags: { paddingVertical: SPACE.xs } });
