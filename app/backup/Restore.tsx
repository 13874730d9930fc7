import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { BackupPreview } from '@/components/backup/BackupPreview';
import { SafetyCopies } from '@/components/backup/SafetyCopies';
import { Snapshots } from '@/components/backup/Snapshots';
import { UnlockBackup } from '@/components/backup/UnlockBackup';
import { ConflictsNotice } from '@/components/sync/ConflictsNotice';
import { DeletedSinceOffer } from '@/components/sync/DeletedSinceOffer';
import { LongJob } from '@/components/sync/LongJob';
import { NeedsALook } from '@/components/sync/NeedsALook';
import { Counts } from '@/components/sync/SyncCounts';
import { TwinsNotice } from '@/components/sync/TwinsNotice';
import { Button, Card, EmptyList, Notice, Page } from '@/components/ui';
import { useDevice } from '@/context/DeviceContext';
import { useReport } from '@/context/OutcomeContext';
import { useSettings } from '@/context/SettingsContext';
import { useBackupSetup } from '@/hooks/useBackupSetup';
import { useGo } from '@/hooks/useGo';
import { useWords } from '@/hooks/useWords';
import { formatNumber } from '@/rules/money';
import type { OpenedBackup, Restored } from '@/services/backup/restore';
import {
  useGoBackToSnapshotMutation,
  useMergeBackupMutation,
  useReplaceWithBackupMutation,
  useUndoReplaceMutation,
} from '@/store/backup';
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
  const [goBackToSnapshot] = useGoBackToSnapshotMutation();
  const { pickFile } = useBackupSetup();
  const [picked, setPicked] = useState<PickedFile | null>(null);
  const [opened, setOpened] = useState<OpenedBackup | null>(null);
  const [fraction, onProgress] = useState<number | null>(null);
  const [tally, setTally] = useState<Restored | null>(null);
  const [merged, setMerged] = useState(false);
  const title = t('common.restore');

  usePreventRemove(fraction !== null, () => {});

  useEffect(() => {
    // A copy that cannot be removed now goes at the next launch.
    if (picked) return () => void files.remove(picked.path).catch(() => {});
  }, [files, picked]);

  const fail = (error: unknown) => report({ message: faultOf(error), failed: true });
  const pick = () => pickFile().then((file) => file && setPicked(file));

  async function follow(restoring: { unwrap(): Promise<Restored> }, merging = false) {
    setMerged(merging);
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

  if (tally) {
    const { taken, deleted, conflicts, unreadable, deletedSince } = tally;
    const outcome = t(merged && taken + deleted + conflicts === 0 ? 'sync.nothingNew' : 'backup.restored');
    return (
      <Page title={title} footer={<Button label={t(setUp ? 'common.ok' : 'common.next')} onPress={go.back} />}>
        {deletedSince ? <Notice text={outcome} /> : <EmptyList icon="checkmark-done" title={outcome} />}
        {unreadable > 0 && <Notice tone="warn" text={t('backup.unreadable', { number: formatNumber(unreadable) })} />}
        {deletedSince && (
          <DeletedSinceOffer
            offer={deletedSince}
            onTaken={({ count, left }) => setTally({ ...tally, taken: taken + count, deletedSince: left })}
          />
        )}
        <Card testID="restore-counts">
          <Counts
            counts={[
              ['backup.taken', taken],
              ['backup.removed', deleted],
              ['sync.resolved', conflicts],
            ]}
          />
        </Card>
        <TwinsNotice />
        <ConflictsNotice />
        <NeedsALook />
        {safetyCopies}
      </Page>
    );
  }

  if (opened)
    return (
      <BackupPreview
        backup={opened}
        onChosen={(way) => follow({ merge, replace }[way]({ file: opened.file, onProgress }), way === 'merge')}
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
      <Snapshots onGoBack={(id) => follow(goBackToSnapshot({ id, onProgress }))} />
    </Page>
  );
}
