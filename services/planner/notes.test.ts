import { testBook } from '@/dev/node/testBook';
import { notes, rowVersions } from '@/schema';
import { deleteRecord, undo } from '@/services/anyRecord';
import { findRecord } from '@/services/db/sql';
import { listDeleted } from '@/services/recentlyDeleted';

import { listNotes, saveNote } from './notes';

/** Saves each state of the text in turn, as the editor does, and gives the last undo token. */
async function type(book, note, bodies) {
  let token;
  for (const body of bodies) {
    const written = await saveNote(book, { ...note, body, continues: token?.upTo });
    if (written.undo.upTo > written.undo.after) token = written.undo;
  }
  return token;
}

const keptBodies = async (book) =>
  (await book.db.select().from(rowVersions)).map(({ content }) => JSON.parse(content).body);

test('autosave keeps one version, and one undo reverses all of it', async () => {
  const book = await testBook();
  const id = book.device.crypto.uuid();
  await type(book, { id, isNew: true }, ['வி', 'விதை', 'விதை ', 'விதை நெல்']);
  expect(await keptBodies(book)).toEqual([]);

  const token = await type(book, { id }, ['விதை', '', 'உரம்']);
  expect(await keptBodies(book)).toEqual(['விதை நெல்']);
  await undo(book, token);
  expect(await findRecord(book, notes, id)).toMatchObject({ body: 'விதை நெல்' });
});

test('a version written by something else between two saves is kept', async () => {
  const book = await testBook();
  const first = await saveNote(book, { body: 'mine' });
  await saveNote(book, { id: first.value, body: 'theirs' });
  await saveNote(book, { id: first.value, body: 'mine again', continues: first.undo.upTo });
  expect(await keptBodies(book)).toEqual(['mine', 'theirs']);
});

test('a new note that is left blank leaves the list, with its last text in Recently deleted', async () => {
  const book = await testBook();
  const [blank, retyped] = [book.device.crypto.uuid(), book.device.crypto.uuid()];
  await type(book, { id: blank, isNew: true }, [' ', 'a', '']);
  await type(book, { id: retyped, isNew: true }, ['a', '', 'b']);
  expect((await listNotes(book, '', null)).items).toMatchObject([{ id: retyped, title: 'b' }]);
  expect((await listDeleted(book, undefined, null)).items).toMatchObject([{ id: blank, title: 'a' }]);
});

test('a late save does not bring a deleted note back, and an overlong title is refused by name', async () => {
  const book = await testBook();
  const { value: id } = await saveNote(book, { body: 'a' });
  await expect(saveNote(book, { id, title: 'x'.repeat(201) })).rejects.toMatchObject({
    fault: { key: 'errors.tooLong', field: 'title' },
  });
  await deleteRecord(book, { table: 'notes', id });
  await expect(saveNote(book, { id, body: 'b' })).rejects.toMatchObject({ fault: { key: 'errors.gone' } });
});

test('pinned notes lead, then the last edited, and the list is searched', async () => {
  const book = await testBook();
  for (const note of [{ title: 'பட்டா', pinned: true }, { title: 'Motor' }, { body: 'Temple list\nதேங்காய், பட்டு' }]) {
    await saveNote(book, note);
    book.device.clock.advance(1000);
  }
  const titles = async (text) => (await listNotes(book, text, null)).items.map(({ title }) => title);
  expect(await titles('')).toEqual(['பட்டா', 'Temple list', 'Motor']);
  expect(await titles('பட்')).toEqual(['பட்டா', 'Temple list']);
});
