import { useState } from 'react';

import { AgendaRow } from '@/components/records/AgendaRow';
import { Button, Card, EntryRow, Loaded, SectionTitle } from '@/components/ui';
import { useToday } from '@/context/TodayContext';
import { useWords } from '@/hooks/useWords';
import { useWeekAheadQuery } from '@/store/feeds';
import type { AgendaItem } from '@/types/feeds';

const MORE = 20;

function AgendaCard({ items, atFirst }: { items: AgendaItem[]; atFirst: number }) {
  const { t } = useWords();
  const [count, setCount] = useState(atFirst);
  return (
    <Card rows>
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

export function WeekAhead() {
  const { t } = useWords();
  return (
    <Loaded query={useWeekAheadQuery(useToday())}>
      {({ overdue, coming }) => (
        <>
          {overdue.length > 0 && (
            <>
              <SectionTitle title={t('common.overdue')} />
              <AgendaCard items={overdue.toReversed()} atFirst={3} />
            </>
          )}
          <SectionTitle title={t('home.nextWeek')} />
          <AgendaCard items={coming} atFirst={8} />
        </>
      )}
    </Loaded>
  );
}
