import AxeBuilder from '@axe-core/playwright';

import { urlOf, visitsIn } from '../dev/sample/visits';
import { texts } from '../locales';
import { expect, test } from './support';
import { layoutFaults } from './support/layoutFaults';
import { button, shown } from './support/steps';

const PASSES = [
  { lang: 'ta', sample: true, appearance: 'light', width: 320, fontScale: 1 },
  { lang: 'ta', sample: true, appearance: 'light', width: 320, fontScale: 2 },
  { lang: 'ta', sample: false, appearance: 'dark', width: 360, fontScale: 2 },
  { lang: 'en', sample: true, appearance: 'dark', width: 412, fontScale: 1 },
  { lang: 'en', sample: false, appearance: 'light', width: 320, fontScale: 1 },
] as const;

/** Waits until nothing is loading, and the page has stayed the same for a few frames. */
const settled = (page) =>
  page.evaluate(async () => {
    for (let still = 0, last = ''; still < 4;) {
      await new Promise(requestAnimationFrame);
      await window.settled();
      const now = document.body.innerHTML;
      const loading = [...document.querySelectorAll('[data-testid=loading]')].some((rows) => rows.checkVisibility());
      still = now === last && !loading ? still + 1 : 0;
      last = now;
    }
  });

for (const { lang, sample, appearance, width, fontScale } of PASSES) {
  test(
    `every screen reads well: ${lang}, ${sample ? 'full' : 'empty'}, ${appearance}, ${width} px, text × ${fontScale}`,
    { tag: '@sweep' },
    async ({ page, phone }) => {
      test.slow();
      await page.setViewportSize({ width, height: 780 });
      const launch = { now: '2027-01-20T09:41+05:30', script: { fontScale } };
      const faults: string[] = [];

      async function inspect(name: string) {
        await settled(page);
        const found = await page.evaluate(layoutFaults, { tamil: lang === 'ta', sections: Object.keys(texts) });
        if (await shown(page, texts.errors.screenFailed[lang]).count()) found.push('the screen failed');
        // Roles, names and colours are the same at every text size.
        if (fontScale === 1) {
          const { violations } = await new AxeBuilder({ page })
            .setLegacyMode()
            .options({ resultTypes: ['violations'] })
            .analyze();
          const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
          found.push(...serious.map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 160)}`));
        }
        faults.push(...found.map((fault) => `${name}: ${fault}`));
        if (process.env.PICTURES)
          await page.screenshot({ path: test.info().outputPath(`${name.replace(/\W+/g, '_').slice(0, 32)}.png`) });
      }

      await phone.fresh({ ...launch, settings: { lang, appearance } });
      for (const [step, text] of [
        texts.common.next,
        texts.common.next,
        texts.settings.skip,
        texts.common.next,
        texts.settings.begin,
      ].entries()) {
        const onward = button(page, text[lang]);
        await onward.waitFor();
        await inspect(`first run ${step + 1}`);
        await onward.click();
      }
      await button(page, texts.home.quickAdd[lang]).click();
      await inspect('quick add');

      if (sample) await phone.loadFullSample();
      const visits = await visitsIn(phone.sql);
      await button(page, texts.home.quickAdd[lang]).waitFor();
      for (const url of visits.map(urlOf)) {
        await page.evaluate((address) => {
          history.pushState(null, '', address);
          dispatchEvent(new PopStateEvent('popstate'));
        }, url);
        await inspect(url);
        expect(await page.evaluate(() => location.pathname)).toBe(url.split('?')[0]);

        const sheetButton = button(
          page,
          new RegExp(`^${texts.common.more[lang]}$|\\?: ${texts.common.choose[lang]}$`),
        ).first();
        if (fontScale > 1 && sample && (await sheetButton.count())) {
          await sheetButton.click();
          await inspect(`sheet of ${url}`);
          await phone.back();
        }
      }
      expect(faults).toEqual([]);
    },
  );
}

test('the inspection sees each kind of fault', async ({ page }) => {
  await page.setContent(`<div class="phone">
    <div style="width: 20px; overflow: hidden">clipped</div>
    <div style="width: 20px; overflow-wrap: anywhere">broken</div>
    <div style="height: 0">one</div><div>another</div>
    <div style="overflow: auto"><div style="width: 900px">wide</div></div>
    <button style="width: 40px; height: 48px" aria-label="Close"></button>
    <div>common.save</div>
  </div>`);
  expect(await page.evaluate(layoutFaults, { tamil: true, sections: ['common'] })).toEqual([
    'clipped: clipped',
    'broken word: broken',
    'scrolls sideways: wide',
    'spoken name not translated: Close',
    'target 40×48: Close',
    'untranslated: common.save',
    'overlap: another / one',
  ]);
});
