import { fails, same, someBytes, type Checks } from './check';

export const fileChecks: Checks = {
  async 'a file of any name is written over, added to, read and removed'({ files }) {
    const path = files.pathOf('kept', 'மொய் s/o 50% #2?.csv');
    await files.write(path, someBytes(9));
    await files.write(path, someBytes(9).subarray(1, 3));
    await files.append(path, Uint8Array.of(7));
    same([await files.read(path), await files.size(path)], [[1, 2, 7], 3]);
    same(await files.list('kept'), ['மொய் s-o 50% #2?.csv']);
    await files.remove(path);
    await files.remove(path);
    same(await files.size(path), null);
    await fails(files.read(path));
  },

  async 'an empty file exists, and moves over another'({ files }) {
    const [from, to] = [files.pathOf('scratch', 'a'), files.pathOf('kept', 'b 1')];
    await files.write(from, new Uint8Array());
    await files.write(to, someBytes(3));
    await files.move(from, to);
    same([await files.size(from), await files.size(to), await files.list('kept')], [null, 0, ['b 1']]);
  },

  async 'emptying one folder leaves the other'({ files }) {
    for (const folder of ['scratch', 'kept'] as const) await files.write(files.pathOf(folder, 'a'), someBytes(3));
    await files.empty('scratch');
    same([await files.list('scratch'), await files.list('kept')], [[], ['a']]);
  },

  async 'free space is told in bytes'({ files }) {
    same((await files.freeBytes()) > 10_000_000, true);
  },

  async 'the Tamil fonts for printing are two TrueType files'({ printer }) {
    const fonts = [await printer.tamilFont('regular'), await printer.tamilFont('bold')];
    for (const font of fonts) same(atob(font).slice(0, 4), '\0\x01\0\0');
    same(new Set(fonts).size, 2);
  },
};
