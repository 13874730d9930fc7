import { Button, Card, EntryRow, Loaded } from '@/components/ui';
import { useToday } from '@/context/TodayContext';
import { useGo } from '@/hooks/useGo';
import { useWords } from '@/hooks/useWords';
import { toDoList } from '@/rules/toDo';
import { useWeekAheadQuery } from '@/store/home';

import { AgendaCard } from './AgendaCard';
import { ToDoRow } from './ToDoRow';

export function ToDo() {
  const { t } = useWords();
  const go = useGo();
  const today = useToday();
  const openDues = () => go.to({ screen: 'Dues' });
  return (
    <Loaded query={useWeekAheadQuery(today)}>
      {(week) => {
        const items = toDoList(week, today);
        return items.length > 0 ? (
          <AgendaCard
            testID="to-do"
            items={items}
            row={ToDoRow}
            atFirst={3}
            link={<Button small kind="text" label={t('loans.dues')} onPress={openDues} />}
          />
        ) : (
          <Card rows testID="to-do">
            <EntryRow icon="checkmark" title={t('loans.noDues')} onPress={openDues} />
          </Card>
        );
      }}
    </Loaded>
  );
}
