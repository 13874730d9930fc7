import type { Sqlite3Static } from '@evolu/sqlite-wasm';
import type { Disk } from '.';

/** Registers a SQLite file system of this name that keeps its files on `disk`. */
export function installDiskVfs({ capi, wasm, vfs }: Sqlite3Static, name: string, disk: Disk): void {
  const handles = new Map<number, { path: string; temporary: boolean }>();
  const pathOf = (handle: number) => handles.get(handle)!.path;
  const memory = (pointer: number, length: number) => wasm.heap8u().subarray(pointer, pointer + length);
  const ok = () => capi.SQLITE_OK;
  const answer = (pointer: number, value: number) => {
    if (pointer) wasm.poke32(pointer, value);
    return ok();
  };

  const io = Object.assign(new capi.sqlite3_io_methods(), { $iVersion: 1 });
  vfs.installVfs({
    io: {
      struct: io,
      methods: {
        xClose(handle) {
          if (handles.get(handle)?.temporary) disk.remove(pathOf(handle));
          handles.delete(handle);
          return ok();
        },
        // Offsets and sizes arrive as BigInt, whatever the package's types say.
        xRead(handle, target, length, offset) {
          const file = disk.find(pathOf(handle));
          if (file) file.read(memory(target, length), Number(offset));
          else memory(target, length).fill(0);
          return Number(offset) + length > (file?.size ?? 0) ? capi.SQLITE_IOERR_SHORT_READ : ok();
        },
        xWrite(handle, source, length, offset) {
          disk.edit(pathOf(handle)).write(memory(source, length), Number(offset));
          return ok();
        },
        xTruncate(handle, size) {
          disk.edit(pathOf(handle)).truncate(Number(size));
          return ok();
        },
        xFileSize(handle, result) {
          wasm.poke64(result, BigInt(disk.find(pathOf(handle))?.size ?? 0));
          return ok();
        },
        xSync: ok,
        xLock: ok,
        xUnlock: ok,
        xCheckReservedLock: (_handle, result) => answer(result, 0),
        xFileControl: () => capi.SQLITE_NOTFOUND,
        xSectorSize: () => 4096,
        xDeviceCharacteristics: () => 0,
      },
    },
  });

  const struct = Object.assign(new capi.sqlite3_vfs(), { $iVersion: 1, $szOsFile: 8, $mxPathname: 1024 });
  const builtIn = new capi.sqlite3_vfs(capi.sqlite3_vfs_find('unix-none'));
  for (const member of ['$xRandomness', '$xSleep', '$xCurrentTime']) {
    Reflect.set(struct, member, Reflect.get(builtIn, member));
  }
  vfs.installVfs({
    vfs: {
      name,
      struct,
      methods: {
        xOpen(_vfs, pathPointer, handle, flags, resultFlags) {
          const path = wasm.cstrToJs(pathPointer) || `/scratch/${crypto.randomUUID()}`;
          const opens = Boolean(disk.find(path) ?? (flags & capi.SQLITE_OPEN_CREATE && disk.edit(path)));
          wasm.pokePtr(handle, opens ? io.pointer! : 0);
          if (!opens) return capi.SQLITE_CANTOPEN;
          handles.set(handle, { path, temporary: Boolean(flags & capi.SQLITE_OPEN_DELETEONCLOSE) });
          return answer(resultFlags, flags);
        },
        xDelete(_vfs, path) {
          disk.remove(wasm.cstrToJs(path)!);
          return ok();
        },
        xAccess: (_vfs, path, _flags, result) => answer(result, disk.find(wasm.cstrToJs(path)!) ? 1 : 0),
        xFullPathname: (_vfs, path, room, result) =>
          wasm.cstrncpy(result, path, room) < room ? ok() : capi.SQLITE_CANTOPEN,
        xGetLastError: ok,
      },
    },
  });
}
