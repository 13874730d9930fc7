import type { AppPhase, Lifecycle } from '@/types/device/system';
import { createListeners } from './listeners';
import type { Script } from './script';

export interface ScriptedLifecycle extends Lifecycle {
  send(phase: AppPhase): void;
  /** Presses Android's back button. False when no listener took the press. */
  back(): boolean;
  /** Gives background work a turn, and waits for it. */
  idle(): Promise<void>;
}

export function createLifecycle(script: Script): ScriptedLifecycle {
  const phases = createListeners<AppPhase>();
  const backs = createListeners<void, boolean>();
  const idlers = createListeners<void, Promise<void>>();
  return {
    onChange: phases.add,
    onBack: backs.add,
    onIdle: idlers.add,
    idle: async () => void (await Promise.all(idlers.all().map((listener) => listener()))),
    keepAwake: async (keptAwake) => script.set({ keptAwake }),
    send: phases.emit,
    back: () =>
      backs
        .all()
        .reverse()
        .some((listener) => listener()),
  };
}
