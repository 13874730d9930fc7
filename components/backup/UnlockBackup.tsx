import { z } from 'zod';

import { FormProvider, SaveBar, useForm } from '@/components/form';
import { AppText, Card, EntryRow, Page } from '@/components/ui';
import { useWords } from '@/hooks/useWords';
import { because } from '@/rules/typed';
import type { OpenedBackup } from '@/services/backup/restore';
import { useOpenBackupMutation } from '@/store/backup';
import type { PickedFile } from '@/types/device/files';

import { PassphraseInput } from './PassphraseInput';

interface UnlockBackupProps {
  file: PickedFile;
  onPickOther(): void;
  onOpened(backup: OpenedBackup): void;
}

export function UnlockBackup({ file, onPickOther, onOpened }: UnlockBackupProps) {
  const { t } = useWords();
  const [open] = useOpenBackupMutation();
  const form = useForm({
    initial: { passphrase: '' },
    rules: () => z.object({ passphrase: z.string().min(1, because('errors.required')) }),
    onSubmit: async ({ passphrase }) => onOpened(await open({ path: file.path, passphrase }).unwrap()),
  });
  return (
    <Page title={t('common.restore')} footer={<SaveBar form={form} label={t('common.open')} />}>
      <Card rows>
        <EntryRow icon="document-lock" title={file.name} detail={t('backup.pickOther')} onPress={onPickOther} />
      </Card>
      <FormProvider form={form}>
        <PassphraseInput
          name="passphrase"
          label={t('backup.passphrase')}
          hint={`${t('backup.codeHint')} ${t('backup.tamilHint')}`}
          autoFocus
          onSubmitEditing={form.submit}
        />
      </FormProvider>
      {form.fault?.key === 'backup.cannotOpen' && <AppText>{t('backup.cannotOpenHint')}</AppText>}
    </Page>
  );
}
