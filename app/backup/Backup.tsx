import { useState } from 'react';
import { z } from 'zod';

import { BackupReady } from '@/components/backup/BackupReady';
import { PassphraseInput } from '@/components/backup/PassphraseInput';
import { FormProvider, SaveBar, useForm } from '@/components/form';
import { Card, EntryRow, Notice, Page, ProgressBar } from '@/components/ui';
import { useConfirmIdentity } from '@/context/LockContext';
import { useGo } from '@/hooks/useGo';
import { useWords } from '@/hooks/useWords';
import { momentOf } from '@/rules/dates';
import { isLongEnough, MIN_PASSPHRASE_LENGTH, passphraseKey } from '@/rules/passphrase';
import { because } from '@/rules/typed';
import { useBackupStatusQuery, useMakeBackupMutation } from '@/store/backup';

const least = MIN_PASSPHRASE_LENGTH;

const rules = ({ passphrase }: { passphrase: string; again: string }) =>
  z.object({
    passphrase: z.string().refine(isLongEnough, because('backup.tooShort', { least })),
    again: z.string().refine((again) => passphraseKey(again) === passphraseKey(passphrase), because('backup.differs')),
  });

export function Backup() {
  const { t } = useWords();
  const go = useGo();
  const confirmIdentity = useConfirmIdentity();
  const { data: status } = useBackupStatusQuery();
  const [make, { data: made, isLoading: making }] = useMakeBackupMutation();
  const [fraction, setFraction] = useState(0);
  const form = useForm({
    initial: { passphrase: '', again: '' },
    rules,
    async onSubmit({ passphrase }) {
      if (await confirmIdentity()) await make({ passphrase, onProgress: setFraction }).unwrap();
    },
  });

  if (made) return <BackupReady backup={made} />;
  return (
    <Page
      title={t('common.backup')}
      subtitle={t('backup.subtitle')}
      footer={
        making ? (
          <ProgressBar label={t('backup.making')} fraction={fraction} />
        ) : (
          <SaveBar form={form} label={t('backup.make')} />
        )
      }
    >
      {status && (
        <Card rows>
          {status.lastBackupAt ? (
            <EntryRow
              icon="shield-checkmark"
              tone={status.due ? 'warn' : 'good'}
              title={t('backup.last', { when: momentOf(status.lastBackupAt) })}
              detail={t(status.changed ? 'backup.changedSince' : 'backup.unchanged')}
            />
          ) : (
            <EntryRow icon="shield-half" tone="warn" title={t('backup.none')} />
          )}
        </Card>
      )}
      <FormProvider form={form}>
        <PassphraseInput
          name="passphrase"
          label={t('backup.passphrase')}
          hint={`${t('backup.passphraseHint', { least })} ${t('backup.tamilHint')}`}
        />
        <PassphraseInput name="again" label={t('backup.again')} onSubmitEditing={form.submit} />
      </FormProvider>
      <Notice tone="warn" icon="key" text={t('backup.noRecovery')} />
      <Card rows>
        <EntryRow
          icon="download"
          tone="info"
          title={t('backup.restoreTitle')}
          onPress={() => go.to({ screen: 'Restore' })}
        />
      </Card>
    </Page>
  );
}
