import { useState } from 'react';

import { AppText, Button, Field, Labelled, Notice, Page } from '@/components/ui';
import { useWords } from '@/hooks/useWords';
import { RECOVERY_DIGITS } from '@/rules/lockout';
import { westernDigits } from '@/rules/text';

interface RecoveryEntryProps {
  message: string;
  disabled: boolean;
  onSubmit(code: string): Promise<void>;
  onCancel(): void;
}

export function RecoveryEntry({ message, disabled, onSubmit, onCancel }: RecoveryEntryProps) {
  const { t } = useWords();
  const [text, setText] = useState('');
  const [short, setShort] = useState(false);
  const label = t('lock.recoveryCode');

  function submit() {
    const code = westernDigits(text).replace(/\D/g, '');
    setShort(code.length !== RECOVERY_DIGITS);
    return code.length === RECOVERY_DIGITS && onSubmit(code);
  }

  return (
    <Page
      title={label}
      back={onCancel}
      footer={<Button icon="arrow-forward" label={t('common.next')} disabled={disabled} onPress={submit} />}
    >
      <AppText>{t('lock.recoveryHint')}</AppText>
      <Labelled label={label} error={short ? t('lock.codeLength') : message}>
        <Field
          label={label}
          inputMode="numeric"
          autoFocus
          readOnly={disabled}
          invalid={short || !!message}
          value={text}
          onChangeText={setText}
        />
      </Labelled>
      <Notice text={t('lock.bothLost')} />
    </Page>
  );
}
