import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { BackupPreview } from '@/components/backup/BackupPreview';
import { SafetyCopies } from '@/components/backup/SafetyCopies';
import { UnlockBackup } from '@/components/backup/UnlockBackup';
import { ConflictsNotice } from '@/components/sync/ConflictsNotice';
import { LongJob } from '@/components/sync/LongJob';
import { NeedsALook } from '@/components/sync/NeedsALook';
import { Counts } from '@/components/sync/SyncCounts';
import { Button, Card, EmptyList, Page } from '@/components/ui';
import { useDevice } from '@/context/DeviceContext';
import { useReport } from '@/context/OutcomeContext';
import { useSettings } from '@/context/SettingsContext';
import { useGo } from '@/hooks/useGo';
import { useWords } from '@/hooks/useWords';
import type { OpenedBackup } from '@/services/backup/restore';
import type { Tally } from '@/services/merge/mergeRows';
import { useMergeBackupMutation, useReplaceWithBackupMutation, useUndoReplaceMutation } from '@/store/backup';
import type { PickedFile } from '@/types/device/files';
import { faultOf } from '@/utils/refusal';

export function Restore() {
  const { t } = useWords();
  const go = useGo();
  const report = useReport();
  const { files } = useDevice();
  const { setUp } = useSettings();
  const [merge] = useMergeBackupMutation();
  const [replace] = useReplaceWithBackupMutation();
  const [undoReplace] = useUndoReplaceMutation();
  const [picked, setPicked] = useState<PickedFile | null>(null);
  const [opened, setOpened] = useState<OpenedBackup | null>(null);
  const [fraction, onProgress] = useState<number | null>(null);
  const [tally, setTally] = useState<Tally | null>(null);
  const title = t('common.restore');

  usePreventRemove(fraction !== null, () => {});

  useEffect(() => {
    // A copy that cannot be removed now goes at the next launch.
    if (picked) return () => void files.remove(picked.path).catch(() => {});
  }, [files, picked]);

  useEffect(() => {
    if (!tally || setUp) return;
    report({ message: { key: 'backup.restored' } });
    go.back();
  }, [tally, setUp, report, go]);

  const fail = (error: unknown) => report({ message: faultOf(error), failed: true });
  const pick = () => files.pick().then((file) => file && setPicked(file), fail);

  async function follow(restoring: { unwrap(): Promise<Tally> }) {
    report(null);
    onProgress(0);
    try {
      setTally(await restoring.unwrap());
    } catch (error) {
      fail(error);
    }
    onProgress(null);
  }

  const safetyCopies = <SafetyCopies onGoBack={(id) => follow(undoReplace({ id, onProgress }))} />;

  if (fraction !== null)
    return (
      <Page title={title} back={false}>
        <LongJob label={t('backup.restoring')} hint={t('backup.keepOpen')} fraction={fraction} />
      </Page>
    );

  if (tally)
    return (
      <Page title={title} footer={<Button label={t('common.ok')} onPress={go.back} />}>
        <EmptyList icon="checkmark-done" title={t('backup.restored')} />
        <Card testID="restore-counts">
          <Counts
            counts={[
              ['backup.taken', tally.taken],
              ['backup.removed', tally.deleted],
              ['sync.resolved', tally.conflicts],
            ]}
          />
        </Card>
        <ConflictsNotice />
        <NeedsALook />
        {safetyCopies}
      </Page>
    );

  if (opened)
    return (
      <BackupPreview
        backup={opened}
        onChosen={(way) => follow({ merge, replace }[way]({ file: opened.file, onProgress }))}
      />
    );

  if (picked) return <UnlockBackup key={picked.path} file={picked} onPickOther={pick} onOpened={setOpened} />;

  return (
    <Page title={title}>
      <EmptyList
        icon="document-lock"
        title={t('backup.restoreTitle')}
        hint={t('backup.pickHint')}
        action={{ icon: 'folder-open', label: t('backup.pick'), onPress: pick }}
      />
      {safetyCopies}
    </Page>
  );
}
