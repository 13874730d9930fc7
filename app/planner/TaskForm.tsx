import { RecordForm, SwitchInput, TextInput } from '@/components/form';
import { ComingDayInput } from '@/components/planner/ComingDayInput';
import { useWords } from '@/hooks/useWords';
import { taskRules } from '@/rules/planner';
import { tasks } from '@/schema';
import { useSaveTaskMutation } from '@/store/planner';
import type { ScreenProps } from '@/types/routes';

export function TaskForm({ route }: ScreenProps<{ id?: string; date?: string } | undefined>) {
  const { id, date = '' } = route.params ?? {};
  const { t } = useWords();
  const [save] = useSaveTaskMutation();
  return (
    <RecordForm
      table={tasks}
      id={id}
      title={t(id ? 'planner.editTask' : 'planner.newTask')}
      initial={(row) => ({ title: row?.title ?? '', due: row?.due ?? date, done: row?.done ?? false })}
      rules={() => taskRules}
      onSave={(task) => save({ ...task, id }).unwrap()}
    >
      <TextInput name="title" label={t('planner.taskTitle')} autoFocus={!id} />
      <ComingDayInput name="due" label={t('planner.due')} optional />
      {id && <SwitchInput name="done" label={t('planner.done')} />}
    </RecordForm>
  );
}
