import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { AppText, Icon, Row, Tap } from '@/components/ui';
import { SPACE } from '@/constants/theme';
import { useToday } from '@/context/TodayContext';
import { useAct } from '@/hooks/useAct';
import { useGo } from '@/hooks/useGo';
import { useWords } from '@/hooks/useWords';
import type { Task } from '@/services/planner/tasks';
import { useSetTaskDoneMutation } from '@/store/planner';

/** The box ticks the task, and the rest of the row opens it. */
export const TaskRow = memo(function TaskRow({ task: { id, title, due, done } }: { task: Task }) {
  const { t, say, nearDay } = useWords();
  const go = useGo();
  const act = useAct();
  const today = useToday();
  const [setDone] = useSetTaskDoneMutation();
  const late = !done && !!due && due < today;
  const toggle = () => act(setDone({ id, done: !done }), say([t(done ? 'planner.reopened' : 'planner.done'), title]));
  return (
    <Row gap="none">
      <Tap role="checkbox" aria-checked={done} aria-label={title} style={styles.box} onPress={toggle}>
        <Icon name={done ? 'checkbox' : 'square-outline'} size={30} color={done ? 'action' : 'soft'} />
      </Tap>
      <Tap style={styles.text} onPress={() => go.to({ screen: 'TaskForm', params: { id } })}>
        <AppText strong={!done} color={done ? 'soft' : 'ink'}>
          {title}
        </AppText>
        {due && (
          <AppText size="label" strong={late} color={late ? 'danger' : 'soft'}>
            {nearDay(due, today)}
          </AppText>
        )}
      </Tap>
    </Row>
  );
});

const styles = StyleSheet.create({
  box: { alignSelf: 'stretch', alignItems: 'center', width: 56 },
  text: { flex: 1, minHeight: 56, paddingVertical: SPACE.sm, paddingRight: SPACE.md },
});
