import { existsSync, mkdtempSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

import { cacheCopy, ExpoDocumentPicker, ExpoPrint, ExpoSharing } from '@/dev/native/dialogs';
import { FileSystem, sandbox, uriOf } from '@/dev/native/fileSystem';
import { onAndroid } from '@/dev/native/platform';
import { faultOf } from '@/utils/refusal';

import { files } from './files';
import { lastingFolders } from './folders';
import { printer } from './printer';

const BINARY = 'application/octet-stream';
const bytes = Uint8Array.of(1, 2, 3);

async function written(folder, name) {
  const path = files.pathOf(folder, name);
  await files.write(path, bytes);
  return path;
}

function pickedFolder() {
  const folder = mkdtempSync(join(sandbox, 'picked-'));
  jest.spyOn(FileSystem, 'pickDirectoryAsync').mockResolvedValue({ uri: uriOf(folder) });
  return folder;
}

afterEach(() => jest.restoreAllMocks());

test("emptying scratch clears the picker's and printer's copies, and nothing kept", async () => {
  await written('scratch', 'a');
  const kept = await written('kept', 'b');
  cacheCopy('DocumentPicker', 'names');
  cacheCopy('Print', 'amounts');
  await files.empty('scratch');
  expect(readdirSync(join(sandbox, 'cache'), { recursive: true }).sort()).toEqual([
    'DocumentPicker',
    'Print',
    'scratch',
  ]);
  expect(await files.size(kept)).toBe(3);
});

test('a picked file is copied to scratch, and only a copy that iOS made is deleted', async () => {
  const assets = [{ name: 'மொய்.csv', uri: cacheCopy('DocumentPicker', 'names') }];
  jest.spyOn(ExpoDocumentPicker, 'getDocumentAsync').mockResolvedValue({ canceled: false, assets });
  const picked = await files.pick();
  expect(picked).toEqual({ name: 'மொய்.csv', size: 5, path: expect.stringContaining(files.pathOf('scratch', '')) });
  expect(readFileSync(picked.path, 'utf8')).toBe('names');
  expect(existsSync(fileURLToPath(assets[0].uri))).toBe(onAndroid);
});

test('a picked file that is too large is not copied', async () => {
  const assets = [{ name: 'film.mp4', size: 5, uri: cacheCopy('DocumentPicker', 'film!') }];
  const picker = jest.spyOn(ExpoDocumentPicker, 'getDocumentAsync').mockResolvedValue({ canceled: false, assets });
  const { size, path } = await files.pick(4);
  expect([size, await files.size(path)]).toEqual([5, null]);
  expect(picker.mock.lastCall[0]).toMatchObject({ copyToCacheDirectory: false });
});

test('a picked file that comes as a stream is copied whole', async () => {
  const assets = [{ name: 'moi.csv', size: 5, uri: cacheCopy('DocumentPicker', 'names') }];
  jest.spyOn(ExpoDocumentPicker, 'getDocumentAsync').mockResolvedValue({ canceled: false, assets });
  jest.spyOn(FileSystem.FileSystemFile.prototype, 'copy').mockImplementation(async (to) => writeFileSync(to.path, ''));
  expect(readFileSync((await files.pick()).path, 'utf8')).toBe('names');
});

test('a write that only partly fits is a full disk', async () => {
  const path = await written('scratch', 'a');
  jest.spyOn(FileSystem.FileSystemFile.prototype, 'write').mockImplementation(() => writeFileSync(path, '1'));
  for (const job of [files.write, files.append])
    expect(await job(path, bytes).catch(faultOf)).toEqual({ key: 'errors.diskFull' });
});

test('a large file is saved a piece at a time', async () => {
  const folder = pickedFolder();
  const large = Buffer.alloc(2.5 * 2 ** 20, 'seven b');
  const path = files.pathOf('scratch', 'large.suvadi');
  await files.write(path, large);
  const write = jest.spyOn(FileSystem.FileSystemFile.prototype, 'write');
  await files.saveToFolder(path, BINARY);
  expect(write.mock.calls.map(([piece]) => piece.length / 2 ** 20)).toEqual([1, 1, 0.5]);
  expect(readFileSync(join(folder, 'large.suvadi')).equals(large)).toBe(true);
});

test('only on Android, a folder that was picked once takes files by its address', async () => {
  expect(!!lastingFolders).toBe(onAndroid);
  if (!lastingFolders) return;
  const folder = pickedFolder();
  const { address, name } = await lastingFolders.pick();
  const file = await lastingFolders.create(address, 'book.suvadi', BINARY);
  await lastingFolders.fill(file, await written('scratch', 'a'));
  expect([...readFileSync(join(sandbox, name, 'book.suvadi'))]).toEqual([1, 2, 3]);
  await lastingFolders.remove(file);
  await lastingFolders.remove(file);
  expect(readdirSync(folder)).toEqual([]);
});

test('saving twice to one folder keeps both files', async () => {
  const folder = pickedFolder();
  const path = await written('scratch', 'book.suvadi');
  expect([await files.saveToFolder(path, BINARY), await files.saveToFolder(path, BINARY)]).toEqual([true, true]);
  expect(readdirSync(folder).sort()).toEqual(['book (1).suvadi', 'book.suvadi']);
});

test('a save that was cut short fails and leaves no file', async () => {
  const folder = pickedFolder();
  const path = await written('scratch', 'book.suvadi');
  jest.spyOn(FileSystem.FileSystemFile.prototype, 'write').mockImplementation(function (all) {
    writeFileSync(this.path, all.subarray(1));
  });
  await expect(files.saveToFolder(path, BINARY)).rejects.toThrow('differs');
  expect(readdirSync(folder)).toEqual([]);
});

test('shares an A4 PDF under its name, again and again', async () => {
  const print = jest.spyOn(ExpoPrint, 'printToFileAsync');
  const share = jest.spyOn(ExpoSharing, 'shareAsync');
  await printer.sharePdf('first', 'Murugan s/o Raman.pdf');
  await printer.sharePdf('second', 'Murugan s/o Raman.pdf');
  expect(print).toHaveBeenLastCalledWith(
    expect.objectContaining({ html: 'second', width: 595, height: 842, textZoom: 100 }),
  );
  const [uri, options] = share.mock.lastCall;
  expect(fileURLToPath(uri)).toBe(join(sandbox, 'cache', 'scratch', 'Murugan s-o Raman.pdf'));
  expect(readFileSync(fileURLToPath(uri), 'utf8')).toBe('second');
  expect(options).toEqual({ mimeType: 'application/pdf' });
});
