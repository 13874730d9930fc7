import { useCallback, useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View, type ViewStyle } from 'react-native';

import { Unlock } from '@/components/lock/Unlock';
import { useBackButton } from '@/hooks/useBackButton';
import { awayTooLong, type Moment } from '@/rules/lockout';
import { createDoorkeeper } from '@/services/lock';
import { useLockQuery } from '@/store/lock';

import { useBook } from './BookContext';
import { CoveredContext } from './CoveredContext';
import { useDevice } from './DeviceContext';
import { requiredContext } from './required';

interface Request {
  pinOnly?: boolean;
  /** The pad's title, so that whoever is handed the phone knows what the PIN will do. */
  purpose?: string;
  /** The PIN is about to be changed or removed, so the recovery code need not set a new one first. */
  endsPin?: boolean;
}
type ConfirmIdentity = (request?: Request) => Promise<boolean>;

const [ConfirmContext, useConfirmIdentity] = requiredContext<ConfirmIdentity>('Lock');
/** Asks to unlock again before something grave. With the lock off it gives true at once. */
export { useConfirmIdentity };

export function LockProvider({ children }: { children: ReactNode }) {
  const { data: lock } = useLockQuery();
  return lock ? <Gate {...lock}>{children}</Gate> : null;
}

function Gate({ on, biometric, children }: { on: boolean; biometric: boolean; children: ReactNode }) {
  const { book } = useBook();
  const { clock, lifecycle, privacy } = useDevice();
  const [doorkeeper] = useState(() => createDoorkeeper(book));
  const [state, setState] = useState<'unopened' | 'open' | 'locked'>(on ? 'unopened' : 'open');
  const [away, setAway] = useState(false);
  const [request, setRequest] = useState<(Request & { answer(yes: boolean): void }) | null>(null);
  const [absences, setAbsences] = useState(0);

  // Nothing begun before an absence is finished by whoever comes next: not a request, nor a new PIN after a recovery code.
  const lockAgain = useEffectEvent(() => {
    request?.answer(false);
    setRequest(null);
    setAbsences(absences + 1);
    if (state === 'open') setState('locked');
  });

  useEffect(() => {
    // The lock must hold even on a phone that refuses this.
    privacy.hideInSwitcher(on).catch(() => {});
    if (!on) return;
    let left: Moment | undefined;
    return lifecycle.onChange((phase) => {
      const now = { wall: clock.now().getTime(), elapsed: clock.elapsed() };
      if (phase === 'background') left ??= now;
      if (phase === 'active') {
        if (left && awayTooLong(left, now)) lockAgain();
        left = undefined;
      }
      setAway(left !== undefined);
    });
  }, [on, clock, lifecycle, privacy]);

  const confirm = useCallback<ConfirmIdentity>(
    async (asked) => !on || new Promise((answer) => setRequest({ ...asked, answer })),
    [on],
  );

  function answer(yes: boolean) {
    request?.answer(yes);
    setRequest(null);
    if (yes) setState('open');
  }

  const overScreens = state === 'locked' || request !== null;
  useEffect(() => {
    if (overScreens) Keyboard.dismiss();
  }, [overScreens]);
  // The back button must not reach the screens underneath.
  useBackButton(() => answer(false), overScreens);

  const asking = overScreens || state === 'unopened';
  return (
    <ConfirmContext value={confirm}>
      {/* The screens stay mounted, so that a half-filled form is still there after unlocking. */}
      <View
        collapsable={false}
        aria-hidden={asking}
        style={[styles.screens, (asking || (on && away)) && styles.hidden]}
      >
        <CoveredContext value={asking}>{state !== 'unopened' && children}</CoveredContext>
      </View>
      {asking && (
        <View style={StyleSheet.absoluteFill}>
          <Unlock
            key={absences}
            purpose={request?.purpose}
            endsPin={request?.endsPin}
            doorkeeper={doorkeeper}
            fingerprint={biometric && !request?.pinOnly}
            onUnlock={() => answer(true)}
            onCancel={state === 'open' ? () => answer(false) : undefined}
          />
        </View>
      )}
    </ConfirmContext>
  );
}

const styles = StyleSheet.create({
  screens: { flex: 1 },
  // `display: none` would lose scroll positions. `visibility` keeps a browser's keyboard focus out too.
  hidden: { opacity: 0, pointerEvents: 'none', visibility: 'hidden' } as ViewStyle,
});
