import { Divider, EntryRow, SwitchRow } from '@/components/ui';
import { useConfirmIdentity } from '@/context/LockContext';
import { useAct } from '@/hooks/useAct';
import { useGo } from '@/hooks/useGo';
import { useWords } from '@/hooks/useWords';
import { useHasBiometricQuery, useLockQuery, useRemoveLockMutation, useSetBiometricMutation } from '@/store/lock';

/** The lock's settings, for a card of rows. Any change needs the PIN or the recovery code. */
export function LockRows() {
  const { t } = useWords();
  const go = useGo();
  const act = useAct();
  const confirmIdentity = useConfirmIdentity();
  const { data: lock } = useLockQuery();
  const { data: hasBiometric } = useHasBiometricQuery();
  const [removeLock] = useRemoveLockMutation();
  const [setBiometric] = useSetBiometricMutation();
  if (!lock) return null;

  const withPin = async (change: () => unknown, { endsPin = false } = {}) =>
    (await confirmIdentity({ pinOnly: true, endsPin })) && change();
  const setPin = () => go.to({ screen: 'SetPin' });

  return (
    <>
      <SwitchRow
        icon="lock-closed"
        title={t('lock.pinLock')}
        value={lock.on}
        onChange={(on) => (on ? setPin() : withPin(() => act(removeLock()), { endsPin: true }))}
      />
      {lock.on && (hasBiometric || lock.biometric) && (
        <>
          <Divider />
          <SwitchRow
            icon="finger-print"
            title={t('lock.fingerprint')}
            value={lock.biometric}
            onChange={(on) => withPin(() => act(setBiometric(on)))}
          />
        </>
      )}
      {lock.on && (
        <>
          <Divider />
          <EntryRow icon="keypad" title={t('lock.changePin')} onPress={setPin} />
        </>
      )}
    </>
  );
}
