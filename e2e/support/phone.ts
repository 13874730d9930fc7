import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import type { Controls } from '../../dev/browser/controls';
import { START_KEY, type Start } from '../../dev/browser/start';
import { settled } from './activity';

export interface StartOptions extends Start {
  lang?: 'ta' | 'en';
  path?: string;
}

export type Phone = ReturnType<typeof phoneIn>;

type Control = Exclude<keyof Controls, 'phone' | 'device' | 'navigation'>;
type Remote<Name extends Control> = (
  ...args: Parameters<Controls[Name]>
) => Promise<Awaited<ReturnType<Controls[Name]>>>;
type Trigger = () => Promise<unknown>;

/** Drives the stand-in phone of this name in `page`. */
export function phoneIn(page: Page, name = 'a', defaults: Start = {}) {
  async function switchedOn() {
    const phone = page.locator('.phone:is([data-state=on], [data-state=failed])');
    if ((await phone.getAttribute('data-state', { timeout: 90_000 })) === 'failed')
      throw new Error(await phone.innerText());
    await settled(page);
  }

  const remote = <Name extends Control>(control: Name) =>
    (async (...args: unknown[]) => {
      await switchedOn();
      return page.evaluate(
        async (call) => {
          const answer = await Reflect.apply(window.suvadi[call.control], undefined, call.args);
          await window.settled?.();
          return answer;
        },
        { control, args },
      );
    }) as Remote<Name>;

  async function goto(path: string) {
    await settled(page);
    await page.goto(`${path}${path.includes('?') ? '&' : '?'}phone=${name}`);
    await switchedOn();
  }

  async function fresh({ path = '/', ...start }: Omit<StartOptions, 'lang'> = {}) {
    await page.addInitScript(
      ({ key, value, once }) => {
        if (location.protocol !== 'http:' || sessionStorage.getItem(once)) return;
        sessionStorage.setItem(once, 'done');
        sessionStorage.setItem(key, value);
      },
      {
        key: START_KEY,
        value: JSON.stringify({ ...defaults, ...start, script: { ...defaults.script, ...start.script } }),
        once: randomUUID(),
      },
    );
    await goto(path);
  }

  return {
    page,
    /** Wipes the phone and launches the app for the first time. */
    fresh,
    /** Wipes the phone and launches the app with first run already done. */
    start: ({ lang = 'ta', settings, ...rest }: StartOptions = {}) =>
      fresh({ ...rest, settings: { setUp: true, lang, ...settings } }),
    /** Launches the app again at this address, keeping its data. */
    goto,
    async reload() {
      await settled(page);
      await page.reload();
      await switchedOn();
    },
    /** Actions and assertions wait like this by themselves. A plain read, such as `textContent`, does not. */
    settled: () => settled(page),

    state: remote('state'),
    set: remote('set'),
    setClock: remote('setClock'),
    advance: remote('advance'),
    background: remote('background'),
    sendPhase: remote('sendPhase'),
    idle: remote('idle'),
    damage: remote('damage'),
    back: remote('back'),
    tapNotification: remote('tapNotification'),
    loadSample: remote('loadSample'),
    loadFullSample: remote('loadFullSample'),
    relaunch: remote('relaunch'),
    loseKey: remote('loseKey'),
    sql: remote('sql'),

    /** Answers the open date picker with `yyyy-mm-dd`, or the time picker with `HH:mm`. */
    async pickDate(value: string) {
      await page.locator('.date-picker input').fill(value);
      await page.locator('.date-picker [type=submit]').click();
    },
    /** Answers the file picker that `open` brings up. */
    async pickFile(open: Trigger, file: { name: string; buffer: Buffer }) {
      const [chooser] = await Promise.all([page.waitForEvent('filechooser'), open()]);
      await chooser.setFiles({ ...file, mimeType: 'application/octet-stream' });
    },
    /** The file that `send` shares or saves. */
    async sentFile(send: Trigger) {
      const [download] = await Promise.all([page.waitForEvent('download'), send()]);
      return { name: download.suggestedFilename(), buffer: await readFile(await download.path()) };
    },
    /** The page that `print` prints or shares as a PDF. */
    async printedPage(print: Trigger) {
      const [printed] = await Promise.all([page.waitForEvent('popup'), print()]);
      await printed.waitForLoadState();
      return printed;
    },
    /** Shows the open scanner a code with this text. A code on another phone's screen is seen without help. */
    async scan(text: string) {
      await page.getByLabel('Text of a code').fill(text);
      await page.locator('.scanner button').click();
    },
  };
}
