import type { AppPhase, Lifecycle } from '@/types/device/system';
import { createListeners } from './listeners';

export interface ScriptedLifecycle extends Lifecycle {
  send(phase: AppPhase): void;
  /** Presses Android's back button. False when no listener took the press. */
  back(): boolean;
}

export function createLifecycle(): ScriptedLifecycle {
  const phases = createListeners<AppPhase>();
  const backs = createListeners<void, boolean>();
  return {
    onChange: phases.add,
    onBack: backs.add,
    send: phases.emit,
    back: () =>
      backs
        .all()
        .reverse()
        .some((listener) => listener()),
  };
}
