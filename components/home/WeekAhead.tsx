import { AgendaRow } from '@/components/records/AgendaRow';
import { SectionTitle } from '@/components/ui';
import { useToday } from '@/context/TodayContext';
import { useWords } from '@/hooks/useWords';
import { asksForAction } from '@/rules/toDo';
import { useWeekAheadQuery } from '@/store/home';

import { AgendaCard } from './AgendaCard';

/** The week's birthdays, remembrance days and holidays, today's included. */
export function WeekAhead() {
  const { t } = useWords();
  const days = useWeekAheadQuery(useToday()).data?.coming.filter((item) => !asksForAction(item));
  if (!days?.length) return null;
  return (
    <>
      <SectionTitle title={t('home.nextWeek')} />
      <AgendaCard testID="week-ahead" items={days} row={AgendaRow} atFirst={15} />
    </>
  );
}
