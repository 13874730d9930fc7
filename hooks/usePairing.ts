import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { useBook } from '@/context/BookContext';
import { useConfirmIdentity } from '@/context/LockContext';
import { awayTooLong, type Moment } from '@/rules/lockout';
import type { Channel } from '@/services/sync/channel';
import { awaitGuest, joinHost } from '@/services/sync/pairing';
import { runSync, type SyncProgress, type SyncResult } from '@/services/sync/session';
import { faultOf, type Fault } from '@/utils/refusal';

export type PairingMode = 'show' | 'scan';

export type PairingState =
  | { stage: 'idle'; fault?: Fault }
  | { stage: 'showing'; code?: string }
  | { stage: 'scanning' }
  | { stage: 'connecting' | SyncProgress['stage']; fraction: number }
  | { stage: 'done'; result: SyncResult };

/** One sync as its screen sees it. It starts by showing the code, and listens only while that is in view. */
export function usePairing() {
  const { book } = useBook();
  const { device } = book;
  const navigation = useNavigation();
  const confirmIdentity = useConfirmIdentity();
  const [mode, setMode] = useState<PairingMode>('show');
  const [state, setState] = useState<PairingState>({ stage: 'showing' });
  const attempt = useRef<AbortController>(null);
  const identified = useRef(false);

  function newAttempt() {
    attempt.current?.abort();
    attempt.current = new AbortController();
    return attempt.current.signal;
  }

  function stop(fault?: Fault) {
    attempt.current?.abort();
    setState({ stage: 'idle', fault });
  }

  async function syncOver(pairing: Promise<Channel>, signal: AbortSignal) {
    const show = (next: PairingState) => signal.aborted || setState(next);
    try {
      const channel = await pairing;
      show({ stage: 'exchanging', fraction: 0 });
      show({ stage: 'done', result: await runSync(book, channel, show) });
    } catch (error) {
      show({ stage: 'idle', fault: faultOf(error) });
    }
  }

  function begin(wanted: PairingMode) {
    const signal = newAttempt();
    void Promise.resolve(identified.current || confirmIdentity()).then((known) => {
      identified.current = known;
      if (signal.aborted) return;
      if (!known) return stop();
      if (wanted === 'scan') return setState({ stage: 'scanning' });
      const pairing = awaitGuest(device, (code) => setState({ stage: 'showing', code }), signal);
      return syncOver(pairing, signal);
    });
  }

  const opened = useEffectEvent(() => begin('show'));
  const hidden = useEffectEvent((...stages: PairingState['stage'][]) => stages.includes(state.stage) && stop());

  useEffect(() => {
    opened();
    const stopFollowingFocus = navigation.addListener('blur', () => hidden('showing', 'scanning'));
    let left: Moment | undefined;
    const stopFollowingPhase = device.lifecycle.onChange((phase) => {
      const now = { wall: device.clock.now().getTime(), elapsed: device.clock.elapsed() };
      if (phase === 'background') {
        left ??= now;
        // While the user is still unlocking, it is the fingerprint prompt that has covered the app.
        if (identified.current) hidden('showing');
        identified.current = false;
      } else if (phase === 'active') {
        // The camera must outlast its own request for permission, but never go on scanning under the lock screen.
        if (left && awayTooLong(left, now)) hidden('scanning');
        left = undefined;
      }
    });
    return () => {
      stopFollowingFocus();
      stopFollowingPhase();
      attempt.current?.abort();
    };
  }, [navigation, device]);

  return {
    mode,
    state,
    stop,
    start(wanted: PairingMode) {
      setMode(wanted);
      setState({ stage: wanted === 'show' ? 'showing' : 'idle' });
      begin(wanted);
    },
    join(code: string) {
      const signal = newAttempt();
      setState({ stage: 'connecting', fraction: 0 });
      void syncOver(joinHost(device, code, signal), signal);
    },
  };
}
