import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { test } from 'node:test';

import { PRIVACY_POLICY } from '@/locales/privacy';

test("the stores' privacy page has every word of the app's, and none that reads as markup", () => {
  const page = execFileSync(process.execPath, ['--import', 'tsx', 'scripts/phones/privacyPage.ts']).toString();
  for (const words of PRIVACY_POLICY.flatMap(({ title, text }) => [title.ta, title.en, text.ta, text.en])) {
    assert.ok(page.includes(`>${words}<`), words);
    assert.doesNotMatch(words, /[<&]/);
  }
});
