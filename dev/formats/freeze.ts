// Keeps the sample household as a database and a backup in today's format, for every later release to open.
import { copyFileSync, mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { backupBytes } from '@/dev/node/betweenBooks';
import { openBookIn } from '@/dev/proofs/kills';
import { loadFullSample } from '@/dev/sample/extras';
import { TEST_PIN } from '@/dev/sample/pins';
import { deleteRecord } from '@/services/anyRecord';
import { FORMAT } from '@/services/db/migrate';
import { setPin } from '@/services/lock';
import { builtInCategoryId } from '@/services/money/categories';

import { cashFiguresOf, figuresOf, recordsOf } from './contents';

async function freeze() {
  const kept = join(__dirname, String(FORMAT));
  // Fails for a format that is already frozen.
  mkdirSync(kept);
  const folder = mkdtempSync(join(tmpdir(), 'suvadi-'));
  const book = await openBookIn(folder);
  await loadFullSample(book);
  await deleteRecord(book, { table: 'categories', id: builtInCategoryId('travel') });
  await setPin(book, { pin: TEST_PIN, recoveryCode: '0'.repeat(12) });

  writeFileSync(
    join(kept, 'records.jsonl'),
    (await recordsOf(book)).map((record) => JSON.stringify(record)).join('\n'),
  );
  writeFileSync(join(kept, 'figures.txt'), await figuresOf(book));
  writeFileSync(join(kept, 'cash.txt'), await cashFiguresOf(book));
  writeFileSync(join(kept, 'backup.suvadi'), await backupBytes(book));
  await book.close();
  copyFileSync(join(folder, 'suvadi.db'), join(kept, 'suvadi.db'));
  rmSync(folder, { recursive: true });
}

void freeze();
