import type { BrowserContext } from '@playwright/test';

// A blob: or data: address has no host.
const isLocal = (url: string) => ['', '127.0.0.1', 'localhost'].includes(new URL(url).hostname);

/** Collects what must never happen on any page of the context. */
export function watchForFaults(context: BrowserContext): string[] {
  const faults: string[] = [];
  context.on('console', (message) => {
    if (message.type() === 'error') faults.push(`Console error: ${message.text()} (${message.location().url})`);
  });
  context.on('weberror', (failure) => faults.push(`Page error: ${failure.error().stack || failure.error()}`));
  context.on('page', (page) =>
    page.on('websocket', (socket) => isLocal(socket.url()) || faults.push(`Socket to ${socket.url()}`)),
  );
  context.on('request', (request) => isLocal(request.url()) || faults.push(`Request to ${request.url()}`));
  return faults;
}
