import type { Files } from '@/types/device/files';

import { same, sameBytes, SAVED_NAME, Skipped, someBytes, type Checks } from './check';

const TEXT = 'text/plain';
/** A phone saves this in three pieces. */
const SIZE = 2.5 * 2 ** 20;
const PAGE = '<meta charset="utf-8"><h1>மொய் 1001</h1>';

async function fileToSend(files: Files) {
  const path = files.pathOf('scratch', SAVED_NAME);
  await files.write(path, someBytes(SIZE));
  return path;
}

async function checkPicked(files: Files) {
  const picked = await files.pick();
  same([picked?.name.endsWith('.txt'), picked?.size], [true, SIZE]);
  sameBytes(await files.read(picked!.path), someBytes(SIZE));
}

export const dialogChecks: Checks = {
  async 'closing the file picker is no error'({ files }, user) {
    await user.will('cancelFile');
    same(await files.pick(), null);
  },

  async 'closing the folder picker is no error'({ files }, user) {
    await user.will('cancelFolder');
    same(await files.saveToFolder(await fileToSend(files), TEXT), false);
  },

  async 'a file saved to a folder is picked again whole, unless it is too large'({ files }, user) {
    await user.will('pickFolder');
    same(await files.saveToFolder(await fileToSend(files), TEXT), true);
    await user.will('pickSaved');
    const refused = await files.pick(SIZE - 1);
    same([refused?.size, refused && (await files.size(refused.path))], [SIZE, null]);
    await user.will('pickSaved');
    await checkPicked(files);
  },

  async 'a lasting folder keeps two files of one name, and removes either'({ files, lastingFolders }, user) {
    if (!lastingFolders) throw new Skipped();
    await user.will('pickFolder');
    const folder = (await lastingFolders.pick())!;
    const create = () => lastingFolders.create(folder.address, 'suvadi-daily.txt', TEXT);
    const [first, second] = [await create(), await create()];
    same([folder.name.length > 0, first === second], [true, false]);
    await lastingFolders.fill(first, await fileToSend(files));
    for (const address of [first, second, second]) await lastingFolders.remove(address);
    const third = await create();
    await lastingFolders.remove(third);
    same(third, first);
  },

  async 'the share sheet offers a file under its name'({ files }, user) {
    await user.will('look');
    await files.share(await fileToSend(files), TEXT);
    same(await user.saw(SAVED_NAME), true);
  },

  async 'the share sheet offers a PDF under its name'({ printer }, user) {
    await user.will('look');
    await printer.sharePdf(PAGE, 'மொய்.pdf');
    same(await user.saw('மொய்.pdf'), true);
  },

  async 'the print dialog shows the page, and closing it is no error'({ printer }, user) {
    await user.will('look');
    await printer.print(PAGE);
    same(await user.saw('மொய் 1001'), true);
  },

  async 'the share sheet offers a message'({ handoff }, user) {
    await user.will('look');
    await handoff.shareText('வணக்கம் ₹250');
    same(await user.saw('வணக்கம் ₹250'), true);
  },

  async 'the dialler opens with the number'({ handoff }, user) {
    await user.will('look');
    await handoff.dial('5550100');
    same(await user.saw('5550100'), true);
  },
};
