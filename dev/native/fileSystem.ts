import * as fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import { codedError, onAndroid } from './platform';

/** The phone's storage: real files, since SQLite opens them too. */
export const sandbox = fs.mkdtempSync(join(tmpdir(), 'suvadi phone-'));
export const uriOf = (path: string) => pathToFileURL(path).href;

function folderUri(name: string) {
  fs.mkdirSync(join(sandbox, name));
  return `${uriOf(join(sandbox, name))}/`;
}

class Entry {
  constructor(public uri: string) {}
  validatePath() {}
  get path() {
    return fileURLToPath(this.uri);
  }
  get exists() {
    return fs.existsSync(this.path);
  }
  delete() {
    fs.rmSync(this.path, { recursive: true });
  }
}

class FileSystemFile extends Entry {
  get size() {
    return fs.statSync(this.path).size;
  }
  async bytes() {
    return new Uint8Array(fs.readFileSync(this.path));
  }
  async base64() {
    return fs.readFileSync(this.path, 'base64');
  }
  write(bytes: Uint8Array, { append = false } = {}) {
    fs.writeFileSync(this.path, bytes, { flag: append ? 'a' : 'w' });
  }
  open(mode: 'r' | 'wa') {
    const handle = {
      offset: 0,
      readBytes: (count: number) =>
        new Uint8Array(fs.readFileSync(this.path).subarray(handle.offset, (handle.offset += count))),
      writeBytes: (bytes: Uint8Array) => this.write(bytes, { append: mode === 'wa' }),
      close() {},
    };
    return handle;
  }
  async copy(to: FileSystemFile) {
    fs.copyFileSync(this.path, to.path, fs.constants.COPYFILE_EXCL);
  }
  async move(to: FileSystemFile, { overwrite = false } = {}) {
    if (to.exists && !overwrite) throw codedError('ERR_DESTINATION_ALREADY_EXISTS');
    fs.renameSync(this.path, to.path);
    this.uri = to.uri;
  }
}

class FileSystemDirectory extends Entry {
  create({ idempotent = false } = {}) {
    fs.mkdirSync(this.path, { recursive: idempotent });
  }
  listAsRecords() {
    return fs
      .readdirSync(this.path, { withFileTypes: true })
      .map((entry) => ({ isDirectory: entry.isDirectory(), uri: uriOf(join(this.path, entry.name)) }));
  }
  createFile(name: string) {
    const taken = fs.existsSync(join(this.path, name));
    const path = join(this.path, taken && onAndroid ? name.replace(/\.\w+$/, ' (1)$&') : name);
    fs.writeFileSync(path, '', { flag: 'wx' });
    return { uri: uriOf(path) };
  }
}

export const FileSystem = {
  documentDirectory: folderUri('documents'),
  cacheDirectory: folderUri('cache'),
  availableDiskSpace: 2 ** 33,
  FileSystemFile,
  FileSystemDirectory,
  /** The user cancels. */
  async pickDirectoryAsync(): Promise<{ uri: string }> {
    throw codedError(onAndroid ? 'ERR_PICKER_CANCELLED' : 'ERR_FILE_PICKING_CANCELLED');
  },
};
