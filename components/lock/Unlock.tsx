import { useEffect, useEffectEvent, useState } from 'react';

import { Button } from '@/components/ui';
import { useBackButton } from '@/hooks/useBackButton';
import { useKeepAwake } from '@/hooks/useKeepAwake';
import { useWords } from '@/hooks/useWords';
import type { TextKey } from '@/locales';
import type { Doorkeeper } from '@/services/lock';
import { nextFrame } from '@/utils/nextFrame';
import { faultOf, type Fault } from '@/utils/refusal';

import { NewPin } from './NewPin';
import { PinPad } from './PinPad';
import { RecoveryEntry } from './RecoveryEntry';

interface UnlockProps {
  doorkeeper: Doorkeeper;
  fingerprint: boolean;
  onUnlock(): void;
  /** Given when the app is open, and only asks again. */
  onCancel?(): void;
  /** What the right PIN will set off. */
  purpose?: string;
  /** The right recovery code is enough, with no new PIN. */
  endsPin?: boolean;
}

/** A longer wait is told in minutes. */
const MOST_SECONDS = 120;

export function Unlock({ doorkeeper, fingerprint, onUnlock, onCancel, purpose, endsPin }: UnlockProps) {
  const { t, say } = useWords();
  const [step, setStep] = useState<'pin' | 'code' | 'newPin'>('pin');
  const [fault, setFault] = useState<Fault | null>(null);
  const [waitMs, setWaitMs] = useState(0);
  const waiting = waitMs > 0;
  // The wait stands still while the phone sleeps.
  useKeepAwake(waiting);

  async function attempt(check: () => Promise<boolean>, wrong: TextKey, onRight: () => void) {
    setFault(null);
    await nextFrame();
    try {
      if (await check()) return onRight();
      setWaitMs(await doorkeeper.waitLeft());
      setFault({ key: wrong });
    } catch (error) {
      setFault(faultOf(error));
    }
  }

  const tryFingerprint = () =>
    attempt(
      () => doorkeeper.checkFingerprint({ prompt: t('lock.fingerprintPrompt'), cancel: t('lock.usePin') }),
      'lock.fingerprintFailed',
      onUnlock,
    );

  const onShown = useEffectEvent((left: number) => {
    setWaitMs(left);
    if (left === 0 && fingerprint) void tryFingerprint();
  });

  useEffect(() => {
    doorkeeper.waitLeft().then(
      (left) => onShown(left),
      (error: unknown) => setFault(faultOf(error)),
    );
  }, [doorkeeper]);

  useEffect(() => {
    if (!waiting) return;
    const timer = setInterval(
      () => doorkeeper.waitLeft().then(setWaitMs, (error: unknown) => setFault(faultOf(error))),
      1000,
    );
    return () => clearInterval(timer);
  }, [doorkeeper, waiting]);

  function show(next: typeof step) {
    setFault(null);
    setStep(next);
  }

  useBackButton(() => show('pin'), step !== 'pin');

  const seconds = Math.ceil(waitMs / 1000);
  const wait =
    seconds > MOST_SECONDS
      ? t('lock.waitMinutes', { minutes: Math.ceil(seconds / 60) })
      : t('lock.waitSeconds', { count: seconds });
  const state = {
    disabled: waiting,
    message: waiting ? `${say(fault ?? { key: 'lock.wrongPin' })} ${wait}` : say(fault),
  };

  if (step === 'newPin') return <NewPin onDone={onUnlock} onCancel={() => show('pin')} />;
  if (step === 'code') {
    return (
      <RecoveryEntry
        {...state}
        onSubmit={(code) =>
          attempt(
            () => doorkeeper.check('recoveryHash', code),
            'lock.wrongCode',
            endsPin ? onUnlock : () => show('newPin'),
          )
        }
        onCancel={() => show('pin')}
      />
    );
  }
  return (
    <PinPad
      {...state}
      title={purpose ?? t(onCancel ? 'lock.confirm' : 'lock.locked')}
      prompt={t('lock.enterPin')}
      action={{ label: t('lock.unlock'), icon: 'lock-open' }}
      onSubmit={(pin) => attempt(() => doorkeeper.check('pinHash', pin), 'lock.wrongPin', onUnlock)}
      onFingerprint={fingerprint ? tryFingerprint : undefined}
      onCancel={onCancel}
    >
      <Button kind="text" label={t('lock.forgot')} onPress={() => show('code')} />
    </PinPad>
  );
}
