import { useState } from 'react';

import { AppText, Button, Card, Notice, Page } from '@/components/ui';
import { useDevice } from '@/context/DeviceContext';
import { useWords } from '@/hooks/useWords';
import { newRecoveryCode } from '@/rules/lockout';
import { useSetPinMutation } from '@/store/lock';
import { nextFrame } from '@/utils/nextFrame';
import { faultOf } from '@/utils/refusal';

import { PinPad } from './PinPad';

/** The PIN twice, then the recovery code. Nothing changes until the code is said to be written down. */
export function NewPin({ onDone, onCancel }: { onDone(): void; onCancel(): void }) {
  const { t, say } = useWords();
  const { crypto } = useDevice();
  const [recoveryCode] = useState(() => newRecoveryCode(crypto.randomBytes(16)));
  const [{ step, pin }, setEntry] = useState({ step: 'first' as 'first' | 'mismatch' | 'repeat' | 'code', pin: '' });
  const [save, { error }] = useSetPinMutation();

  async function finish() {
    await nextFrame();
    if (!(await save({ pin, recoveryCode })).error) onDone();
  }

  if (step !== 'code') {
    return (
      <PinPad
        title={t('lock.newPin')}
        prompt={t(step === 'repeat' ? 'lock.repeatPin' : 'lock.newPinHint')}
        message={step === 'mismatch' ? t('lock.mismatch') : undefined}
        action={{ label: t('common.next'), icon: 'arrow-forward' }}
        onSubmit={(typed) =>
          setEntry({ pin: typed, step: step !== 'repeat' ? 'repeat' : typed === pin ? 'code' : 'mismatch' })
        }
        onCancel={onCancel}
      />
    );
  }
  return (
    <Page
      title={t('lock.recoveryCode')}
      back={onCancel}
      footer={<Button icon="mdi:check-bold" label={t('lock.writtenDown')} onPress={finish} />}
    >
      <AppText size="heading">{t('lock.writeDown')}</AppText>
      <Card>
        <AppText testID="recovery-code" size="large" color="onTint" centered>
          {recoveryCode.replace(/\d{4}\B/g, '$& ')}
        </AppText>
      </Card>
      <Notice tone="warn" text={t('lock.writeDownWhy')} />
      {error && <Notice tone="danger" text={say(faultOf(error))} />}
    </Page>
  );
}
