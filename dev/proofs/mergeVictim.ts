import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { hurry, restoreBytes, syncOverTcp } from '@/dev/node/betweenBooks';

import { asVictim, openBookIn } from './kills';

export type Operation = 'sync' | 'merge' | 'replace';

asVictim(async ({ folder, operation }: { folder: string; operation: Operation }, { begin }) => {
  const [a, b] = [await openBookIn(join(folder, 'a')), await openBookIn(join(folder, 'b'))];
  await hurry(a);
  begin();
  if (operation === 'sync') await syncOverTcp(a, b);
  else await restoreBytes(a, readFileSync(join(folder, 'backup')), operation);
  await a.close();
  await b.close();
});
