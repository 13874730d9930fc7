import type { AppPhase, Lifecycle } from '@/types/device/system';
import { createListeners } from './listeners';
import type { Script } from './script';

export interface ScriptedLifecycle extends Lifecycle {
  send(phase: AppPhase): void;
  /** Presses Android's back button. False when no listener took the press. */
  back(): boolean;
}

export function createLifecycle(script: Script): ScriptedLifecycle {
  const phases = createListeners<AppPhase>();
  const backs = createListeners<void, boolean>();
  return {
    onChange: phases.add,
    onBack: backs.add,
    keepAwake: async (keptAwake) => script.set({ keptAwake }),
    send: phases.emit,
    back: () =>
      backs
        .all()
        .reverse()
        .some((listener) => listener()),
  };
}
