// Cuts the two icon fonts down to the icons that constants/icons.ts lists.
import { readFileSync, writeFileSync } from 'node:fs';

import subsetFont from 'subset-font';

import { ICONS } from '@/constants/icons';

const SOURCE = 'node_modules/@expo/vector-icons/build/vendor/react-native-vector-icons';

async function subset(family: string, prefix: string) {
  const all: Record<string, number> = JSON.parse(readFileSync(`${SOURCE}/glyphmaps/${family}.json`, 'utf8'));
  const glyphs = Object.entries(all)
    .map(([name, code]) => [prefix + name, code] as const)
    .filter(([name]) => ICONS.some((icon) => icon === name));
  const text = String.fromCodePoint(...glyphs.map(([, code]) => code));
  writeFileSync(`assets/glyphs/${family}.ttf`, await subsetFont(readFileSync(`${SOURCE}/Fonts/${family}.ttf`), text));
  writeFileSync(`assets/glyphs/${family}.json`, `${JSON.stringify(Object.fromEntries(glyphs), null, 2)}\n`);
}

void subset('Ionicons', '');
void subset('MaterialCommunityIcons', 'mdi:');
