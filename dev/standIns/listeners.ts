import type { Unsubscribe } from '@/types/device/system';

export function createListeners<Event, Answer = void>() {
  const listeners = new Set<(event: Event) => Answer>();
  return {
    add(listener: (event: Event) => Answer): Unsubscribe {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    all: () => [...listeners],
    emit: (event: Event) => [...listeners].forEach((listener) => listener(event)),
  };
}
