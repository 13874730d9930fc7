// A small share of `npm run test:proofs`.
import { proveBitFlips } from './bitFlips';
import { proveKills } from './mergeKills';
import { proveHistories } from './histories';
import { proveSaveKills } from './saveKills';

test('random histories end with equal books, no edit lost and no money counted twice unnoticed', async () => {
  const happened = await proveHistories(1, 40);
  expect(happened.histories).toBe(40);
  for (const event of ['conflicts', 'twins', 'edits merged by field', 'begun in format 1', 'cut syncs', 'replaces'])
    expect(happened[event]).toBeGreaterThan(0);
});

test.each([
  ['a third phone', 2860],
  ['a backup', 4930],
])('format-1 entries from one phone are no twins, though one comes by way of %s', async (_, seed) => {
  expect(await proveHistories(seed, 1)).toMatchObject({ 'begun in format 1': 1, histories: 1 });
});

test('killed during a sync, each phone is as before or as after', async () => {
  const { asBefore, asAfter } = await proveKills('sync', 1, 1);
  expect(asBefore + asAfter).toBe(2);
});

test('killed during saves, the book is whole and holds every confirmed one', async () => {
  expect((await proveSaveKills(5, 1)).saves).toBeGreaterThanOrEqual(5);
});

test('a flipped bit is noticed, repaired as the report says, and no bar to Replace', async () => {
  expect((await proveBitFlips(3, 1000, 1)).replaces).toBe(3);
});
