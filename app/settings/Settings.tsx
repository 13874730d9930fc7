import { LockRows } from '@/components/lock/LockRows';
import { PhotoSpaceRow } from '@/components/photos/PhotoSpaceRow';
import { GeneralSettings } from '@/components/settings/GeneralSettings';
import { SettingRow } from '@/components/settings/SettingRow';
import { Card, EntryRow, Labelled, Page } from '@/components/ui';
import { useBook } from '@/context/BookContext';
import { useConfirmIdentity } from '@/context/LockContext';
import { useSettings } from '@/context/SettingsContext';
import { useAskToWipe } from '@/hooks/useAskToWipe';
import { useGo } from '@/hooks/useGo';
import { useWords } from '@/hooks/useWords';
import { dayOf } from '@/rules/dates';

export function Settings() {
  const { t, day } = useWords();
  const go = useGo();
  const { wipe } = useBook();
  const { lastBackupAt } = useSettings();
  const askToWipe = useAskToWipe();
  const confirmIdentity = useConfirmIdentity();

  async function deleteAllData() {
    if ((await askToWipe()) && (await confirmIdentity({ pinOnly: true, purpose: t('settings.wipe') }))) await wipe();
  }

  return (
    <Page title={t('common.settings')}>
      <Labelled label={t('settings.safety')}>
        <Card rows>
          <LockRows />
          <SettingRow
            icon="archive"
            title={t('common.backup')}
            text={lastBackupAt ? day(dayOf(new Date(lastBackupAt))) : undefined}
            onPress={() => go.to({ screen: 'Backup' })}
          />
          <EntryRow icon="sync" title={t('common.sync')} onPress={() => go.to({ screen: 'Sync' })} />
          <EntryRow
            icon="shield-checkmark"
            title={t('settings.privacy')}
            onPress={() => go.to({ screen: 'Privacy' })}
          />
        </Card>
      </Labelled>
      <Labelled label={t('settings.general')}>
        <GeneralSettings />
      </Labelled>
      <Labelled label={t('settings.records')}>
        <Card rows>
          <EntryRow icon="pricetags" title={t('money.categories')} onPress={() => go.to({ screen: 'Categories' })} />
          <EntryRow icon="download" title={t('settings.import')} onPress={() => go.to({ screen: 'Import' })} />
          <EntryRow icon="share" title={t('settings.export')} onPress={() => go.to({ screen: 'Export' })} />
          <EntryRow
            icon="arrow-undo"
            title={t('settings.recentlyDeleted')}
            onPress={() => go.to({ screen: 'RecentlyDeleted' })}
          />
          <PhotoSpaceRow />
        </Card>
      </Labelled>
      <Card rows>
        <EntryRow icon="trash" tone="danger" title={t('settings.wipe')} end={null} onPress={deleteAllData} />
      </Card>
    </Page>
  );
}
