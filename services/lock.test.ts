import { testBook } from '@/dev/node/testBook';
import { OTHER_PIN, TEST_PIN } from '@/dev/sample/pins';
import { awayTooLong, newRecoveryCode } from '@/rules/lockout';
import { appLock } from '@/schema';

import { keepPassphrase } from './backup/passphrase';
import { createDoorkeeper, readLock, removeLock, setPin } from './lock';

async function locked() {
  const book = await testBook();
  const recoveryCode = newRecoveryCode(book.device.crypto.randomBytes(16));
  await setPin(book, { pin: TEST_PIN, recoveryCode });
  return { book, recoveryCode, door: createDoorkeeper(book), clock: book.device.clock };
}

test('the PIN is stored as a salted bcrypt hash', async () => {
  const hashes = await Promise.all(
    [1, 2].map(async () => (await (await locked()).book.db.select().from(appLock))[0].pinHash),
  );
  expect(hashes[0]).toMatch(/^\$2b\$08\$.{53}$/);
  expect(hashes[0]).not.toBe(hashes[1]);
});

test('wrong PINs and wrong codes share one wait, which doubles', async () => {
  const { door, clock, recoveryCode } = await locked();
  const waits = [];
  for (let tries = 0; tries < 7; tries++) {
    clock.advance(await door.waitLeft());
    await door.check(tries % 2 ? 'pinHash' : 'recoveryHash', OTHER_PIN);
    waits.push((await door.waitLeft()) / 1000);
  }
  expect(waits).toEqual([0, 0, 0, 0, 30, 60, 120]);
  expect(await door.check('recoveryHash', recoveryCode)).toBe(false);
  clock.advance(120_000);
  expect(await door.check('recoveryHash', recoveryCode)).toBe(true);
  await door.check('pinHash', OTHER_PIN);
  expect(await door.waitLeft()).toBe(0);
});

test('neither a restart nor the wall clock shortens the wait', async () => {
  const { book, door, clock } = await locked();
  for (let tries = 0; tries < 5; tries++) await door.check('pinHash', OTHER_PIN);
  clock.advance(10_000);
  await door.waitLeft();
  clock.set('2030-01-01');
  const restarted = createDoorkeeper(book);
  expect(await restarted.check('pinHash', TEST_PIN)).toBe(false);
  expect(await restarted.waitLeft()).toBe(20_000);
});

test.each([
  [119_999, 119_999, false],
  [120_000, 0, true],
  [1000, 120_000, true],
  [-1, 1000, true],
])('away for %i ms by the wall clock and %i ms elapsed locks: %s', (wall, elapsed, locks) =>
  expect(awayTooLong({ wall: 0, elapsed: 0 }, { wall, elapsed })).toBe(locks),
);

test('a full disk takes the right PIN and the fingerprint, and counts wrong tries over restarts', async () => {
  const { book, clock } = await locked();
  const restarted = () => createDoorkeeper(book);
  book.device.script.set({ diskFull: true });
  for (let times = 0; times < 6; times++) expect(await restarted().check('pinHash', TEST_PIN)).toBe(true);
  await restarted().check('pinHash', OTHER_PIN);
  expect(await restarted().checkFingerprint({ prompt: '', cancel: '' })).toBe(true);

  for (let tries = 0; tries < 5; tries++) {
    book.device.script.set({ diskFull: tries !== 2 });
    await restarted().check('pinHash', OTHER_PIN);
  }
  const door = restarted();
  expect([await door.check('pinHash', TEST_PIN), await door.waitLeft()]).toEqual([false, 30_000]);
  clock.advance(30_000);
  await door.check('pinHash', OTHER_PIN);
  book.device.script.set({ diskFull: false });
  expect(await restarted().waitLeft()).toBe(60_000);
});

test('a try that can be counted nowhere is not checked', async () => {
  const { book, door } = await locked();
  await book.device.files.empty('kept');
  book.device.script.set({ diskFull: true });
  await expect(door.check('pinHash', TEST_PIN)).rejects.toThrow('disk is full');
});

test('only the lock that the backup passphrase was set behind may show it, through a change of PIN', async () => {
  const book = await testBook();
  const lock = () => setPin(book, { pin: TEST_PIN, recoveryCode: '1' });
  const keep = () => keepPassphrase(book, 'a mango tree');
  const showable = [];
  for (const step of [keep, lock, keep, lock, removeLock, lock]) {
    await step(book);
    showable.push((await readLock(book)).guardsPassphrase);
  }
  expect(showable).toEqual([false, false, true, true, false, false]);
});
