import { useState } from 'react';
import { z } from 'zod';

import { FormProvider, SaveBar, useForm } from '@/components/form';
import { Button, Notice, Page } from '@/components/ui';
import { useKeepAwake } from '@/hooks/useKeepAwake';
import { useWords } from '@/hooks/useWords';
import { isLongEnough, MIN_PASSPHRASE_LENGTH, passphraseKey } from '@/rules/passphrase';
import { because } from '@/rules/typed';

import { PassphraseInput } from './PassphraseInput';
import { WrittenCode } from './WrittenCode';

const least = MIN_PASSPHRASE_LENGTH;

const rules = ({ passphrase }: { passphrase: string; again: string }) =>
  z.object({
    passphrase: z.string().refine(isLongEnough, because('backup.tooShort', { least })),
    again: z.string().refine((again) => passphraseKey(again) === passphraseKey(passphrase), because('backup.differs')),
  });

interface NewPassphraseProps {
  code: string;
  /** There are backups under another passphrase. */
  replacing: boolean;
  onChosen(passphrase: string): Promise<unknown>;
  onCancel(): void;
}

/** A code to write down, or a passphrase of the user's own. */
export function NewPassphrase({ code, replacing, onChosen, onCancel }: NewPassphraseProps) {
  const { t } = useWords();
  const [own, setOwn] = useState(false);
  const form = useForm({
    initial: { passphrase: '', again: '' },
    rules,
    onSubmit: ({ passphrase }) => onChosen(passphrase),
  });
  const olderBackups = replacing && <Notice text={t('backup.olderBackups')} />;
  // Copying the code takes longer than a screen stays on.
  useKeepAwake(!own);

  if (!own)
    return (
      <Page
        title={t('backup.code')}
        back={onCancel}
        footer={<Button icon="mdi:check-bold" label={t('backup.writtenDown')} onPress={() => onChosen(code)} />}
      >
        <WrittenCode passphrase={code} />
        {olderBackups}
        <Button kind="text" label={t('backup.useOwn')} onPress={() => setOwn(true)} />
      </Page>
    );
  return (
    <Page title={t('backup.code')} back={() => setOwn(false)} footer={<SaveBar form={form} />}>
      <FormProvider form={form}>
        <PassphraseInput
          name="passphrase"
          label={t('backup.passphrase')}
          hint={`${t('backup.passphraseHint', { least })} ${t('backup.tamilHint')}`}
        />
        <PassphraseInput name="again" label={t('backup.again')} onSubmitEditing={form.submit} />
      </FormProvider>
      <Notice tone="warn" icon="key" text={t('backup.noRecovery')} />
      {olderBackups}
    </Page>
  );
}
