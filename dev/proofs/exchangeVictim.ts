import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { hurry, restoreBytes, syncOverTcp } from '@/dev/node/exchange';

import { asVictim, openBookIn } from './kills';

export type Exchange = 'sync' | 'merge' | 'replace';

asVictim(async ({ folder, exchange }: { folder: string; exchange: Exchange }, { begin }) => {
  const [a, b] = [await openBookIn(join(folder, 'a')), await openBookIn(join(folder, 'b'))];
  await hurry(a);
  begin();
  if (exchange === 'sync') await syncOverTcp(a, b);
  else await restoreBytes(a, readFileSync(join(folder, 'backup')), exchange);
  await a.close();
  await b.close();
});
