import { AppText } from '@/components/ui';
import { useToday } from '@/context/TodayContext';
import { useWords } from '@/hooks/useWords';
import type { Day } from '@/types/calendar';

export function DueDate({ day }: { day: Day }) {
  const { t, say } = useWords();
  const late = day < useToday();
  return (
    <AppText size="label" strong color={late ? 'danger' : 'ink'}>
      {late ? say([t('common.overdue'), { day }]) : t('loans.dueOn', { day: { day } })}
    </AppText>
  );
}
