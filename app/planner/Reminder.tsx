import { LinkedRecord } from '@/components/planner/LinkedRecord';
import { NotificationNotice } from '@/components/planner/NotificationNotice';
import { RecordMenu } from '@/components/records/RecordMenu';
import { AppText, Button, Card, Notice, Page, RecordPage, Row, Tag } from '@/components/ui';
import { useToday } from '@/context/TodayContext';
import { useAct } from '@/hooks/useAct';
import { useGo } from '@/hooks/useGo';
import { useWords } from '@/hooks/useWords';
import type { ReminderCard } from '@/services/planner/reminders';
import { useAnswerDueMutation } from '@/store/home';
import { useReminderQuery, useReopenReminderMutation } from '@/store/planner';
import type { ScreenProps } from '@/types/routes';

export function Reminder({ route }: ScreenProps<{ id: string }>) {
  return (
    <RecordPage title={useWords().t('common.reminder')} query={useReminderQuery(route.params.id)}>
      {(reminder) => <ReminderPage reminder={reminder} />}
    </RecordPage>
  );
}

function ReminderPage({ reminder }: { reminder: ReminderCard }) {
  const { t, say, time, nearDay } = useWords();
  const go = useGo();
  const act = useAct();
  const today = useToday();
  const [answer] = useAnswerDueMutation();
  const [reopen] = useReopenReminderMutation();

  const { id, state, repeat, date, linked, reopens, taskOver } = reminder;
  const markDone = async () =>
    (await act(answer({ table: 'reminders', id, turn: date }), [t('planner.done'), reminder.title])) && go.back();
  return (
    <Page
      title={t('common.reminder')}
      hero={{ label: nearDay(date, today), figure: time(reminder.time!) }}
      actions={<RecordMenu record={{ table: 'reminders', id }} edit={{ screen: 'ReminderForm', params: { id } }} />}
      footer={state !== 'done' && <Button icon="mdi:check-bold" label={t('planner.done')} onPress={markDone} />}
    >
      <Card>
        <AppText size="heading">{say(reminder.title)}</AppText>
        <Row wrap>
          <Tag icon={repeat === 'none' ? 'alarm' : 'repeat'} tone="plain" label={t(`planner.repeat_${repeat}`)} />
          {state === 'done' && <Tag icon="checkmark" label={t('planner.done')} />}
          {state === 'waiting' && date < today && <Tag icon="alert-circle" tone="danger" label={t('common.overdue')} />}
        </Row>
      </Card>
      {reopens && (
        <Notice
          tone="plain"
          icon="checkmark-circle"
          text={t('planner.turnDone', { date: { day: reopens } })}
          action={{
            label: t('planner.reopened'),
            onPress: () => act(reopen({ id, date: reopens }), [t('planner.reopened'), reminder.title]),
          }}
        />
      )}
      {taskOver && <Notice text={t('planner.taskOver')} />}
      {linked && <LinkedRecord record={linked} />}
      <NotificationNotice />
    </Page>
  );
}
