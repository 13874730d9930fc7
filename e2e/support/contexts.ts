import type { Browser, BrowserContext } from '@playwright/test';

import { watchActivity } from './activity';
import { goBackAtOnce } from './history';
import { holdLongTimers } from './timers';

/** Its first tab stays open. That keeps alive the process which all its tabs share, with the bundle and SQLite compiled. */
export async function warmContext(browser: Browser) {
  const context = await browser.newContext();
  const keeper = await context.newPage();
  await keeper.goto('/metadata.json');
  await keeper.evaluateHandle(() => WebAssembly.compileStreaming(fetch('/sqlite/sqlite3.wasm')));
  for (const script of [watchActivity, holdLongTimers, goBackAtOnce]) await context.addInitScript(script);
  return context;
}

/** What closed tabs leave in the process goes only with a full collection, which drops the compiled code too. */
const TESTS_PER_COLLECTION = 15;
let tests = 0;

/** Closes a test's tabs, and erases its phones. */
export async function emptyContext(context: BrowserContext) {
  const [keeper, ...tabs] = context.pages();
  await Promise.all(tabs.map((tab) => tab.close()));
  const devTools = await context.newCDPSession(keeper);
  const { origin } = new URL(keeper.url());
  await devTools.send('Storage.clearDataForOrigin', { origin, storageTypes: 'indexeddb,local_storage' });
  await devTools.detach();
  if (++tests % TESTS_PER_COLLECTION === 0) await keeper.requestGC();
}
