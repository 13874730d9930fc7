import { useEffect, useState } from 'react';

import { AutomaticCopies } from '@/components/backup/AutomaticCopies';
import { NewPassphrase } from '@/components/backup/NewPassphrase';
import { UpkeepNotices } from '@/components/backup/UpkeepNotices';
import { useCopyAge } from '@/components/backup/useCopyAge';
import { WrittenCode } from '@/components/backup/WrittenCode';
import { Button, Card, EntryRow, Page, ProgressBar } from '@/components/ui';
import { useDevice } from '@/context/DeviceContext';
import { useConfirmIdentity } from '@/context/LockContext';
import { useSettings } from '@/context/SettingsContext';
import { useBackUp } from '@/hooks/useBackUp';
import { useBackupSetup } from '@/hooks/useBackupSetup';
import { useGo } from '@/hooks/useGo';
import { useWords } from '@/hooks/useWords';
import { useBackupStatusQuery } from '@/store/home';
import { useLockQuery } from '@/store/lock';

export function Backup() {
  const { t } = useWords();
  const go = useGo();
  const copyAge = useCopyAge();
  const confirmIdentity = useConfirmIdentity();
  const setup = useBackupSetup();
  const { lifecycle } = useDevice();
  const { passphraseSetAt, lastBackupAt } = useSettings();
  const { backUp, fraction } = useBackUp();
  const { data: status } = useBackupStatusQuery();
  const showable = useLockQuery().data?.guardsPassphrase;
  /** Set while a passphrase is being chosen. `next` runs once it is saved. */
  const [choosing, setChoosing] = useState<{ code: string; next?(): unknown } | null>(null);
  const [shown, setShown] = useState<string | null>(null);

  useEffect(() => lifecycle.onChange((phase) => phase === 'background' && setShown(null)), [lifecycle]);

  async function choose(next?: () => unknown) {
    const code = await setup.offeredCode();
    if (code) setChoosing({ code, next });
  }

  async function withPassphrase(purpose: string, next: () => Promise<unknown>) {
    if (!(await confirmIdentity({ purpose }))) return;
    await (passphraseSetAt ? next() : choose(next));
  }

  async function keep(passphrase: string) {
    if (!(await setup.keepPassphrase(passphrase))) return;
    setChoosing(null);
    choosing?.next?.();
  }

  async function show() {
    if (await confirmIdentity({ pinOnly: true, purpose: t('backup.showCode') })) setShown(await setup.readPassphrase());
  }

  async function replace() {
    if (await confirmIdentity({ pinOnly: true, purpose: t('backup.replaceCode') })) await choose();
  }

  if (choosing)
    return (
      <NewPassphrase
        code={choosing.code}
        replacing={!choosing.next || !!lastBackupAt}
        onChosen={keep}
        onCancel={() => setChoosing(null)}
      />
    );
  if (shown)
    return (
      <Page
        title={t('backup.code')}
        back={() => setShown(null)}
        footer={<Button label={t('common.ok')} onPress={() => setShown(null)} />}
      >
        <WrittenCode passphrase={shown} />
      </Page>
    );

  const footer =
    fraction === null ? (
      <Button
        icon="share-social"
        label={t('backup.send')}
        onPress={() => withPassphrase(t('backup.send'), () => backUp('sent'))}
      />
    ) : (
      <ProgressBar label={t('backup.making')} fraction={fraction} />
    );
  return (
    <Page title={t('common.backup')} subtitle={t('backup.subtitle')} footer={footer}>
      {status && (
        <Card rows>
          <EntryRow
            icon={status.elsewhere ? 'shield-checkmark' : 'shield-half'}
            tone={status.elsewhere && !status.due ? 'good' : 'warn'}
            title={copyAge(status)}
            detail={t(
              !status.elsewhere ? 'backup.sendHint' : status.changed ? 'backup.changedSince' : 'backup.unchanged',
            )}
          />
        </Card>
      )}
      <UpkeepNotices />
      <Card rows>
        <EntryRow
          icon="archive"
          title={t('backup.saveToFolder')}
          onPress={() => withPassphrase(t('backup.saveToFolder'), () => backUp('saved'))}
        />
        {passphraseSetAt && showable && <EntryRow icon="key" title={t('backup.showCode')} onPress={show} />}
        {passphraseSetAt && (
          <EntryRow
            icon="refresh"
            title={t('backup.replaceCode')}
            detail={showable ? undefined : t('backup.showNeedsLock')}
            onPress={replace}
          />
        )}
        <EntryRow
          icon="download"
          tone="info"
          title={t('backup.restoreTitle')}
          onPress={() => go.to({ screen: 'Restore' })}
        />
      </Card>
      <AutomaticCopies
        onFolder={(wanted) => (wanted ? withPassphrase(t('backup.daily'), setup.chooseFolder) : setup.stopFolder())}
      />
    </Page>
  );
}
