import { isDeepStrictEqual } from 'node:util';

import { LIGHT } from '../constants/theme';
import { urlOf, visitsIn } from '../dev/sample/visits';
import { expect, test } from './support';
import { createProbe } from './support/probe';
import { fingerOn } from './support/taps';

const GAPS_MS = [80, 400, 160, 320, 240];
/** What is typed into a figure's box, try by try. */
const FIGURES = ['2', '20', '5000'];
const DEEPEST_SHEET = 2;
const PARTS = 2;

/** Each action is tapped, the book and the screen are noted, and a second tap on that spot must leave both as they are. */
async function sweeper({ page, phone }, gaps = GAPS_MS) {
  await phone.start({ lang: 'en', sample: true, now: '2027-01-20T09:41+05:30', script: { clockTicks: false } });
  // A form is swept as a new one, which has the most to save.
  const visits = (await visitsIn(phone.sql)).filter(
    ({ screen }, index, all) => !screen.endsWith('Form') || screen !== all[index - 1].screen,
  );
  page.on('popup', (printed) => printed.close());
  page.on('filechooser', () => {});
  const fills = { main: [LIGHT.action, LIGHT.danger], beside: [LIGHT.tint, LIGHT.card] };
  const probe = await page.evaluateHandle(createProbe, fills);
  const ask = (name, ...args) => probe.evaluate((all, call) => all[call.name](...call.args), { name, args });
  const tap = await fingerOn(page);

  const found = { faults: [], missed: [], tapped: [], wrote: [] };
  const seen = new Set();
  let clock = Date.now();

  async function doubleTap(name, where) {
    const spot = await ask('spotOf', name);
    if (!spot) return void found.missed.push(where);
    const gap = gaps[found.tapped.push(where) % gaps.length];
    const before = await ask('readBook');
    await tap(spot, (clock += 2000));
    const once = await ask('state');
    await ask('pass', gap);
    await tap({ x: spot.x + 3, y: spot.y - 3 }, clock + gap);
    const twice = await ask('state');
    if (!isDeepStrictEqual(once, twice)) found.faults.push({ where, gap, once, twice });
    if (once.book !== before) found.wrote.push(where);
    return once;
  }

  /** Begins on the screen, or on the sheet that `presses` lead to. What a sheet of the same title had is not tried again. */
  async function explore(link, presses, sheet?) {
    let moved = false;
    for (const name of await ask('actions')) {
      const key = `${sheet ?? (name === 'Quick add' ? '' : urlOf(link))} ${name}`;
      if (seen.has(key)) continue;
      seen.add(key);
      if (moved) await ask('reach', link, presses);
      moved = true;

      const where = [urlOf(link), ...presses, name].join(' > ');
      if (name === 'More' && found.tapped.some((earlier) => earlier.endsWith('> More'))) {
        await ask('press', name);
        await explore(link, [name], name);
        continue;
      }
      const saves = /^Save(?! to)/.test(name);
      if (saves) await ask('edit', FIGURES[0]);
      let after = await doubleTap(name, where);
      for (const figure of FIGURES) {
        if (!after?.errors.length || after.sheets.at(-1) !== sheet) break;
        await ask('correct', figure);
        after = await doubleTap(name, where);
      }
      const opened = after?.sheets.at(-1);
      if (opened && opened !== sheet) {
        if (presses.length < DEEPEST_SHEET) await explore(link, [...presses, name], opened);
      } else if (saves && !found.wrote.includes(where)) found.missed.push(`${where}: ${after?.errors}`);
    }
  }

  async function sweep(link) {
    await ask('reach', link, []);
    await explore(link, []);
  }
  return { visits, sweep, found };
}

for (let part = 0; part < PARTS; part++) {
  test(
    `a double tap is one action on every screen and sheet: part ${part + 1}`,
    { tag: '@sweep' },
    async ({ page, phone }) => {
      test.slow();
      const { visits, sweep, found } = await sweeper({ page, phone });
      const size = Math.ceil(visits.length / PARTS);
      for (const link of visits.slice(part * size, (part + 1) * size)) await sweep(link);
      test.info().annotations.push({
        type: 'double taps',
        description: `${found.tapped.length}, of which ${found.wrote.length} wrote`,
      });
      expect.soft(found.faults).toEqual([]);
      expect(found.missed, 'actions out of reach, and forms that could not be filled').toEqual([]);
      expect(found.wrote.length).toBeGreaterThan(size / 4);
    },
  );
}

test('the sweep sees a second tap that lands, as one a second later does', async ({ page, phone }) => {
  const { visits, sweep, found } = await sweeper({ page, phone }, [1000]);
  await sweep(visits.find((link) => urlOf(link) === '/planner?section=tasks'));
  expect(found.faults.some(({ once, twice }) => once.book !== twice.book)).toBe(true);
});
