import { createListeners } from '../standIns/listeners';
import type { Controls } from './controls';

export type Showing =
  | { kind: 'starting' }
  | { kind: 'inUse'; phone: string; free: string }
  | { kind: 'failed'; reason: string }
  | { kind: 'on'; controls: Controls; appOpen: boolean };

/** What the tab shows. It lives outside React, because a page starts its phone once however often it renders. */
export function createScreen() {
  let showing: Showing = { kind: 'starting' };
  const listeners = createListeners<void>();
  return {
    showing: () => showing,
    subscribe: listeners.add,
    show(next: Showing) {
      showing = next;
      listeners.emit();
    },
  };
}

export type Screen = ReturnType<typeof createScreen>;
