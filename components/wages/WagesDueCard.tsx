import { LeadCard } from '@/components/farm/LeadCard';
import { useWords } from '@/hooks/useWords';
import { useWagesDueQuery } from '@/store/wages';

import { useFigures } from './useFigures';

export function WagesDueCard() {
  const { t } = useWords();
  const figuresOf = useFigures();
  const { data: due } = useWagesDueQuery();
  return (
    <LeadCard
      icon="mdi:shovel"
      tone="warn"
      title={t('wages.unpaid')}
      figures={figuresOf(due?.totals)}
      detail={!due ? ' ' : due.waiting > 0 ? t('wages.heads', { count: due.waiting }) : t('wages.noneUnpaid')}
      action={t('wages.write')}
      link={{ screen: 'WageSheet' }}
    />
  );
}
