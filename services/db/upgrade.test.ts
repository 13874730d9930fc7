import { copyFileSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { figuresOf } from '@/dev/formats/contents';
import { createNodeDevice } from '@/dev/node';
import { KEY } from '@/dev/proofs/kills';
import { fillDiskWhen, takesSpace } from '@/dev/standIns/diskFull';
import { openBook } from '@/services/book';
import { faultOf } from '@/utils/refusal';

const kept = (name) => join(__dirname, '../../dev/formats/1', name);

test('a disk that fills during an upgrade leaves the format-1 book as it was, and the next launch upgrades it', async () => {
  const device = createNodeDevice({ now: '2027-01-20T09:41:00' });
  const { path } = device.storage;
  await device.keystore.save(KEY);
  copyFileSync(kept('suvadi.db'), path);
  let full;
  fillDiskWhen(device.storage, (sql) => full(sql));

  const after = (room) => (sql) => takesSpace(sql) && room-- <= 0;
  for (full of [...[0, 23, 30, 45, 100, 190, 230, 280].map(after), (sql) => sql === 'COMMIT']) {
    expect(await openBook(device).catch(faultOf)).toEqual({ key: 'errors.diskFull' });
    expect(readFileSync(path).equals(readFileSync(kept('suvadi.db')))).toBe(true);
  }

  const sent = [];
  full = (sql) => void sent.push(sql);
  const progress = [];
  const book = await openBook(device, (fraction) => progress.push(fraction));
  expect(await figuresOf(book)).toBe(readFileSync(kept('figures.txt'), 'utf8'));
  expect(sent.filter((sql) => sql.includes('delete-all'))).toHaveLength(1);
  expect([progress[0], progress.at(-1)]).toEqual([0, 1]);
  expect(progress).toEqual(progress.toSorted((a, b) => a - b));
  await book.close().finally(device.removeFolder);
});
