import { PlannerList } from '@/components/planner/PlannerList';
import { TaskRow } from '@/components/planner/TaskRow';
import type { FrameProps } from '@/components/ui';
import { useToday } from '@/context/TodayContext';
import { useWords } from '@/hooks/useWords';
import type { TextKey } from '@/locales';
import type { Task } from '@/services/planner/tasks';
import { useTasksInfiniteQuery } from '@/store/planner';
import type { Day } from '@/types/calendar';

function headingOf({ due, done }: Task, today: Day): TextKey {
  if (done) return 'planner.done';
  if (!due) return 'planner.undated';
  return due < today ? 'common.overdue' : due === today ? 'common.today' : 'planner.coming';
}

export function TasksSection({ frame }: { frame: FrameProps }) {
  const { t } = useWords();
  const today = useToday();
  return (
    <PlannerList
      {...frame}
      section="tasks"
      query={useTasksInfiniteQuery()}
      heading={(task) => t(headingOf(task, today))}
      row={(task) => <TaskRow task={task} />}
    />
  );
}
