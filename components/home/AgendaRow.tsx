import { AppText, LineRow } from '@/components/ui';
import { useToday } from '@/context/TodayContext';
import { useWords } from '@/hooks/useWords';
import type { AgendaItem } from '@/types/feeds';

export function AgendaRow({ item }: { item: AgendaItem }) {
  const { t, say, nearDay } = useWords();
  const today = useToday();
  const late = item.date < today;
  return (
    <LineRow line={item} undated>
      <AppText size="label" strong={item.date <= today} color={late ? 'danger' : item.date === today ? 'warn' : 'soft'}>
        {say([late ? t('common.overdue') : null, nearDay(item.date, today), item.time && { time: item.time }])}
      </AppText>
    </LineRow>
  );
}
