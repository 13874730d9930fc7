// Appends the migration that takes the tables to what `schema/tables` declares. It never rewrites one.
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';

import { FORMATS } from '@/schema/migrations';
import * as tables from '@/schema/tables';

import { missingStatements, rulesDigest } from './difference';

const FOLDER = 'schema/migrations';

const edit = (path: string, change: (text: string) => string) =>
  writeFileSync(path, change(readFileSync(path, 'utf8')));

/** The file of the format after the last frozen one, which is begun if need be. */
function openFormatFile() {
  const name = `format${readdirSync('dev/formats').filter(Number).length + 1}`;
  const path = `${FOLDER}/${name}.ts`;
  if (existsSync(path)) return path;
  writeFileSync(path, `import type { Migration } from './types';\n\nexport const ${name}: Migration[] = [\n];\n`);
  edit(`${FOLDER}/index.ts`, (text) =>
    text.replace('\n\n', `\nimport { ${name} } from './${name}';\n\n`).replace(/,?\s*\];/, `, () => ${name}];`),
  );
  return path;
}

async function generate(name: string) {
  const [steps, rules] = [await missingStatements(tables), rulesDigest(tables)];
  if (steps.length === 0 && FORMATS.at(-1)!().at(-1)?.rules === rules) return console.log('Nothing has changed.');
  if (!/^[\w ,]+$/.test(name)) {
    console.error(`The tables or their rules have changed. Name the migration: npm run db:generate -- what it adds`);
    console.error(steps.join('\n'));
    process.exit(1);
  }
  const lines = steps.map((sql) => `      \`${sql}\`,\n`).join('');
  const migration = `  {\n    name: '${name}',\n    rules: '${rules}',\n    steps: [\n${lines}    ],\n  },\n`;
  const path = openFormatFile();
  edit(path, (text) => text.replace(/\];\n$/, () => `${migration}];\n`));
  console.log(`Appended ${steps.length} statements to ${path}.`);
}

void generate(process.argv.slice(2).join(' '));
