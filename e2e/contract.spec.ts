import { readFile } from 'node:fs/promises';
import { buildSync } from 'esbuild';

import { TITLES } from '@/dev/contract';

import { expect, test } from './support';

/** A browser saves by downloading, with no dialog to close, and shares a PDF as a page with no file name. */
const SKIPPED = ['closing the folder picker is no error', 'the share sheet offers a PDF under its name'];

test("the browser's stand-ins keep the Device contract", async ({ page, phone }) => {
  // The app stops at "the keystore is busy", and leaves the device to the suite.
  await phone.fresh({ script: { keystoreBusy: true } });
  await expect(page.getByRole('button').first()).toBeVisible();
  await phone.set({ keystoreBusy: false });
  const suite = buildSync({ entryPoints: ['dev/contract/index.ts'], bundle: true, globalName: 'suite', write: false });
  await page.addScriptTag({ content: suite.outputFiles[0].text });

  let download, popup, toPick;
  page.on('download', (latest) => (download = latest));
  page.on('popup', (latest) => (popup = latest));
  page.on('filechooser', (chooser) => chooser.setFiles(toPick));

  const actions = {
    cancelFile: () => (toPick = []),
    async pickSaved() {
      await expect.poll(() => !!download).toBe(true);
      toPick = {
        name: download.suggestedFilename(),
        mimeType: 'text/plain',
        buffer: await readFile(await download.path()),
      };
    },
    async tapNotification() {
      await phone.advance(60_000);
      await phone.tapNotification((await phone.state()).delivered[0].id);
    },
    look: () => (download = popup = undefined),
  };
  const opened = async () =>
    JSON.stringify([download?.suggestedFilename(), await popup?.innerText('h1'), (await phone.state()).handedOff]);
  await page.exposeFunction('will', async (action) => void (await actions[action]?.()));
  await page.exposeFunction('saw', async (text) => {
    await expect.poll(opened).toContain(text);
    return true;
  });

  for (const title of TITLES.filter((title) => !SKIPPED.includes(title))) {
    await test.step(title, async () =>
      expect(await page.evaluate((title) => window.suite.runCheck(title, window.suvadi.device, window), title)).toBe(
        'passed',
      ),
    );
  }
});
