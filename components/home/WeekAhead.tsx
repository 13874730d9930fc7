import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AgendaRow } from '@/components/records/AgendaRow';
import { Button, Card, EntryRow, Loaded, Row, SectionTitle } from '@/components/ui';
import { useToday } from '@/context/TodayContext';
import { useGo } from '@/hooks/useGo';
import { useWords } from '@/hooks/useWords';
import { useWeekAheadQuery } from '@/store/feeds';
import type { Day } from '@/types/calendar';
import type { AgendaItem } from '@/types/feeds';

const MORE = 20;

/** A birthday or a remembrance asks for something only on its day. */
const asksForAction = ({ kind, date }: AgendaItem, today: Day) =>
  kind === 'birthday' || kind === 'remembrance' ? date === today : ['due', 'task', 'reminder'].includes(kind);

interface AgendaCardProps {
  items: AgendaItem[];
  atFirst: number;
  testID: string;
  /** A button beside "Show more". */
  link?: ReactNode;
}

/** However many come before it, the first that is behind is shown. */
function AgendaCard({ items, atFirst, testID, link }: AgendaCardProps) {
  const { t } = useWords();
  const today = useToday();
  const [count, setCount] = useState(atFirst);
  const behind = items.find(({ date }) => date < today);
  const shown = items.filter((item, index) => index < count || item === behind);
  const hidden = items.length - shown.length;
  return (
    <Card rows testID={testID}>
      {shown.map((item) => (
        <AgendaRow key={item.id + item.date} item={item} />
      ))}
      {(hidden > 0 || link) && (
        <Row wrap style={styles.buttons}>
          {hidden > 0 && (
            <Button kind="text" label={`${t('common.showMore')} (${hidden})`} onPress={() => setCount(count + MORE)} />
          )}
          {link}
        </Row>
      )}
    </Card>
  );
}

/** What is due today, then what is behind, the latest first, and then the rest of the week. */
export function ToDo() {
  const { t } = useWords();
  const go = useGo();
  const today = useToday();
  const openDues = () => go.to({ screen: 'Dues' });
  return (
    <Loaded query={useWeekAheadQuery(today)}>
      {({ overdue, coming }) => {
        const due = coming.filter((item) => asksForAction(item, today));
        const items = [
          ...due.filter(({ date }) => date === today),
          ...overdue.toReversed(),
          ...due.filter(({ date }) => date !== today),
        ];
        return items.length > 0 ? (
          <AgendaCard
            testID="to-do"
            items={items}
            atFirst={3}
            link={<Button kind="text" label={t('loans.dues')} onPress={openDues} />}
          />
        ) : (
          <Card rows testID="to-do">
            <EntryRow icon="checkmark" title={t('home.nothingDue')} onPress={openDues} />
          </Card>
        );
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

const styles = StyleSheet.create({ buttons: { justifyContent: 'space-evenly', rowGap: 0 } });
