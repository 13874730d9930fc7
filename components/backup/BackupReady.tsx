import { Button, Card, EmptyList, EntryRow, Page } from '@/components/ui';
import { useAsk } from '@/context/AskContext';
import { useReport } from '@/context/OutcomeContext';
import { useGo } from '@/hooks/useGo';
import { useWords } from '@/hooks/useWords';
import { formatNumber } from '@/rules/money';
import type { MadeBackup } from '@/services/backup/export';
import { useNoteBackedUpMutation, useSaveBackupMutation, useShareBackupMutation } from '@/store/backup';
import { faultOf } from '@/utils/refusal';

export function BackupReady({ backup }: { backup: MadeBackup }) {
  const { t } = useWords();
  const go = useGo();
  const ask = useAsk();
  const report = useReport();
  const [share] = useShareBackupMutation();
  const [save] = useSaveBackupMutation();
  const [noteBackedUp] = useNoteBackedUpMutation();

  async function shareAndAsk() {
    await share(backup).unwrap();
    const arrived = await ask({
      title: t('backup.sentQuestion'),
      message: t('backup.sentHint'),
      confirm: t('backup.sentYes'),
      cancel: t('backup.sentNo'),
    });
    if (arrived) await noteBackedUp(backup).unwrap();
    return arrived;
  }

  async function finishIf(delivered: Promise<boolean>) {
    try {
      if (!(await delivered)) return;
      report({ message: { key: 'backup.done' } });
      go.back();
    } catch (error) {
      report({ message: faultOf(error), failed: true });
    }
  }

  return (
    <Page title={t('common.backup')}>
      <EmptyList icon="shield-checkmark" title={t('backup.ready')} hint={t('backup.readyHint')} />
      <Card rows>
        <EntryRow
          icon="document-lock"
          title={backup.name}
          detail={t('backup.size', { number: formatNumber(Math.ceil(backup.bytes / 1024)) })}
        />
      </Card>
      <Button icon="share-social" label={t('common.share')} onPress={() => finishIf(shareAndAsk())} />
      <Button
        kind="outline"
        icon="folder-open"
        label={t('backup.saveToFolder')}
        onPress={() => finishIf(save(backup).unwrap())}
      />
    </Page>
  );
}
