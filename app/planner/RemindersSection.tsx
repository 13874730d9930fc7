import { AgendaRow } from '@/components/records/AgendaRow';
import { AlarmNotice } from '@/components/planner/AlarmNotice';
import { NotificationNotice } from '@/components/planner/NotificationNotice';
import { PlannerList } from '@/components/planner/PlannerList';
import { LineRow, type FrameProps } from '@/components/ui';
import { useWords } from '@/hooks/useWords';
import { useRemindersInfiniteQuery } from '@/store/planner';

export function RemindersSection({ frame }: { frame: FrameProps }) {
  const { t } = useWords();
  return (
    <PlannerList
      {...frame}
      section="reminders"
      query={useRemindersInfiniteQuery()}
      heading={({ state }) => t(`planner.${state}`)}
      row={(item) =>
        item.state === 'done' ? (
          <LineRow line={{ ...item, icon: 'checkmark', tone: 'plain' }} />
        ) : (
          <AgendaRow item={item} />
        )
      }
    >
      <NotificationNotice />
      <AlarmNotice />
    </PlannerList>
  );
}
