import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { RecordPhotos } from '@/components/photos/RecordPhotos';
import { RecordMenu } from '@/components/records/RecordMenu';
import { Button, Card, Field, Gone, Labelled, Loaded, Notice, Page, SwitchRow } from '@/components/ui';
import { useDevice } from '@/context/DeviceContext';
import { useReport } from '@/context/OutcomeContext';
import { useAskToLeave } from '@/hooks/useAskToLeave';
import { useGo } from '@/hooks/useGo';
import { useNoteAutosave } from '@/hooks/useNoteAutosave';
import { useWords } from '@/hooks/useWords';
import { useRecordQuery } from '@/store/records';
import type { ScreenProps } from '@/types/routes';

const BLANK = { title: '', body: '', pinned: false };

export function NoteForm({ route }: ScreenProps<{ id?: string } | undefined>) {
  const { t, say } = useWords();
  const { crypto } = useDevice();
  const navigation = useNavigation();
  const go = useGo();
  const report = useReport();
  const askToLeave = useAskToLeave();

  const isNew = !route.params?.id;
  const [record] = useState(() => ({ table: 'notes' as const, id: route.params?.id ?? crypto.uuid() }));
  const query = useRecordQuery(record);
  const { edits, unsaved, fault, edit, flush, reset, undoToken } = useNoteAutosave(record.id, isNew);
  const note = { ...BLANK, ...query.data, ...edits };

  usePreventRemove(edits !== null, async ({ data }) => {
    const saved = await flush();
    const undo = undoToken();
    const kept = !isNew || (note.title + note.body).trim() !== '';
    if (saved && kept && undo) report({ message: { key: 'common.saved' }, undo });
    if (saved || (await askToLeave())) navigation.dispatch(data.action);
  });

  function onDeleted() {
    reset();
    go.back();
  }

  const errorOf = (name: string) => (fault?.field === name ? say(fault) : undefined);
  const input = (name: 'title' | 'body') => ({
    value: note[name],
    invalid: fault?.field === name,
    onChangeText: (text: string) => edit({ [name]: text }),
  });

  return (
    <Page
      title={t(isNew ? 'planner.newNote' : 'common.note')}
      actions={query.data && <RecordMenu record={record} onDeleted={onDeleted} />}
      footer={
        <>
          {fault && !fault.field && (
            <Notice tone="danger" text={say(fault)} action={{ label: t('common.retry'), onPress: flush }} />
          )}
          <Button icon="mdi:check-bold" label={t('planner.done')} onPress={go.back} />
        </>
      }
    >
      <Loaded query={query}>
        {(stored) =>
          stored || isNew || unsaved ? (
            <>
              <Labelled label={t('planner.title')} optional error={errorOf('title')}>
                <Field label={t('planner.title')} {...input('title')} />
              </Labelled>
              <Labelled
                label={t('common.note')}
                error={errorOf('body')}
                hint={t(stored && edits && !unsaved ? 'planner.noteSaved' : 'planner.savesItself')}
              >
                <Field label={t('common.note')} multiline autoFocus={isNew} style={styles.body} {...input('body')} />
              </Labelled>
              <RecordPhotos {...record} />
              <Card rows>
                <SwitchRow title={t('planner.pin')} value={note.pinned} onChange={(pinned) => edit({ pinned })} />
              </Card>
            </>
          ) : (
            <Gone />
          )
        }
      </Loaded>
    </Page>
  );
}

const styles = StyleSheet.create({ body: { minHeight: 300 } });
