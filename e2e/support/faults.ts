import type { BrowserContext } from '@playwright/test';

// A blob: or data: address has no host.
const isLocal = (url: string) => ['', '127.0.0.1', 'localhost'].includes(new URL(url).hostname);

/** Collects what must never happen on any page of the context. */
export function watchForFaults(context: BrowserContext) {
  const faults: string[] = [];
  const listeners = Object.entries({
    console(message) {
      if (message.type() === 'error') faults.push(`Console error: ${message.text()} (${message.location().url})`);
    },
    weberror: (failure) => faults.push(`Page error: ${failure.error().stack || failure.error()}`),
    page: (page) => page.on('websocket', (socket) => isLocal(socket.url()) || faults.push(`Socket to ${socket.url()}`)),
    request: (request) => isLocal(request.url()) || faults.push(`Request to ${request.url()}`),
  });
  for (const [event, listener] of listeners) context.on(event, listener);
  return { faults, stop: () => listeners.forEach(([event, listener]) => context.off(event, listener)) };
}
