import type { Page } from '@playwright/test';

declare global {
  interface Window {
    /** Set by `watchActivity`. */
    settled?(): Promise<void>;
  }
}

/** Waits until the app has finished what it was doing: its writes, its reads and the drawing of their answers. */
export const settled = (page: Page) => page.evaluate(() => window.settled?.());

/** Makes every action and assertion on the page wait for that first, so that none meets a screen that is about to go. */
export const waitWhileBusy = (page: Page) =>
  page.addLocatorHandler(page.locator('html[data-busy]'), () => settled(page), { noWaitAfter: true });

/** Runs in the page, before the app. It follows the work itself and not a clock, so a slow machine only waits longer. */
export function watchActivity() {
  /** A shorter timer gives way to other work. A longer one waits for something. */
  const SHORT_MS = 50;
  const pending = new Set<unknown>();
  const waiting: (() => void)[] = [];
  let checks = 0;

  function begin(work: unknown) {
    pending.add(work);
    document.documentElement?.toggleAttribute('data-busy', true);
  }

  async function end(work: unknown) {
    if (!pending.delete(work) || pending.size > 0) return;
    const check = ++checks;
    // A background task runs only when no other is ready, such as a render.
    for (let turn = 0; turn < 2; turn++) await scheduler.postTask(() => {}, { priority: 'background' });
    if (check !== checks || pending.size > 0) return;
    document.documentElement.removeAttribute('data-busy');
    waiting.splice(0).forEach((resolve) => resolve());
  }

  function note(work: unknown) {
    begin(work);
    void end(work);
  }

  function replace(owner: object, name: string, apply: ProxyHandler<(...args: unknown[]) => unknown>['apply']) {
    Reflect.set(owner, name, new Proxy(Reflect.get(owner, name), { apply }));
  }

  for (const [start, cancel] of [
    ['setTimeout', 'clearTimeout'],
    ['requestAnimationFrame', 'cancelAnimationFrame'],
  ] as const) {
    replace(window, start, (schedule, _, [run, ...rest]) => {
      if (rest[0] >= SHORT_MS) return schedule(run, ...rest);
      const id = schedule(
        (...args: unknown[]) => {
          void end(`${start} ${id}`);
          run(...args);
        },
        ...rest,
      );
      begin(`${start} ${id}`);
      return id;
    });
    replace(window, cancel, (stop, _, [id]) => {
      void end(`${start} ${id}`);
      stop(id);
    });
  }

  for (const [owner, ...names] of [
    [window, 'fetch', 'createImageBitmap'],
    [Blob.prototype, 'arrayBuffer'],
    [Response.prototype, 'arrayBuffer'],
    [document.fonts, 'load'],
  ] as const) {
    for (const name of names)
      replace(owner, name, (call, self, args) => {
        const work = Reflect.apply(call, self, args) as Promise<unknown>;
        begin(work);
        return work.finally(() => void end(work));
      });
  }

  replace(IDBDatabase.prototype, 'transaction', (open, self, args) => {
    const transaction = Reflect.apply(open, self, args) as IDBTransaction;
    begin(transaction);
    for (const event of ['complete', 'abort']) transaction.addEventListener(event, () => end(transaction));
    return transaction;
  });

  for (const event of ['click', 'input', 'keydown', 'focusout']) addEventListener(event, note, true);

  window.settled = () =>
    new Promise((resolve) => {
      waiting.push(resolve);
      note(resolve);
    });
}
