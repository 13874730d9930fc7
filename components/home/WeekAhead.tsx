import { useState } from 'react';

import { AgendaRow } from '@/components/records/AgendaRow';
import { Button, Card, EntryRow, Loaded, SectionTitle } from '@/components/ui';
import { useToday } from '@/context/TodayContext';
import { useWords } from '@/hooks/useWords';
import { useWeekAheadQuery } from '@/store/feeds';
import type { Day } from '@/types/calendar';
import type { AgendaItem } from '@/types/feeds';

const MORE = 20;

/** A birthday or a remembrance asks for something only on its day. */
const asksForAction = ({ kind, date }: AgendaItem, today: Day) =>
  kind === 'birthday' || kind === 'remembrance' ? date === today : kind !== 'holiday';

function AgendaCard({ items, atFirst, testID }: { items: AgendaItem[]; atFirst: number; testID: string }) {
  const { t } = useWords();
  const [count, setCount] = useState(atFirst);
  return (
    <Card rows testID={testID}>
      {items.slice(0, count).map((item) => (
        <AgendaRow key={item.id + item.date} item={item} />
      ))}
      {items.length > count && (
        <Button
          kind="text"
          label={`${t('common.showMore')} (${items.length - count})`}
          onPress={() => setCount(count + MORE)}
        />
      )}
      {items.length === 0 && <EntryRow icon="checkmark" title={t('home.nothingDue')} />}
    </Card>
  );
}

/** What is due today, then what is behind, the latest first, and then the rest of the week. */
export function ToDo() {
  const today = useToday();
  return (
    <Loaded query={useWeekAheadQuery(today)}>
      {({ overdue, coming }) => {
        const due = coming.filter((item) => asksForAction(item, today));
        const items = [
          ...due.filter(({ date }) => date === today),
          ...overdue.toReversed(),
          ...due.filter(({ date }) => date !== today),
        ];
        return <AgendaCard testID="to-do" items={items} atFirst={3} />;
      }}
    </Loaded>
  );
}

/** The week's birthdays, remembrance days and holidays. */
export function WeekAhead() {
  const { t } = useWords();
  const today = useToday();
  const days = useWeekAheadQuery(today).data?.coming.filter((item) => !asksForAction(item, today));
  if (!days?.length) return null;
  return (
    <>
      <SectionTitle title={t('home.nextWeek')} />
      <AgendaCard testID="week-ahead" items={days} atFirst={8} />
    </>
  );
}
