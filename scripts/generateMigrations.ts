// Writes the SQL that takes the last released format to the current tables. Released migrations are never touched.
import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync, rmSync, writeFileSync } from 'node:fs';

import { readMigrationFiles } from 'drizzle-orm/migrator';

import { virtualTables } from '@/schema';

/** Raise this with each release that adds a migration. */
const RELEASED_FORMAT = 1;

const folder = 'schema/migrations';
const journalPath = `${folder}/meta/_journal.json`;

if (existsSync(journalPath)) {
  const journal: { entries: { tag: string }[] } = JSON.parse(readFileSync(journalPath, 'utf8'));
  for (const { tag } of journal.entries.splice(RELEASED_FORMAT)) {
    rmSync(`${folder}/${tag}.sql`);
    rmSync(`${folder}/meta/${tag.slice(0, 4)}_snapshot.json`);
  }
  writeFileSync(journalPath, JSON.stringify(journal, null, 2));
}

const name = `format${RELEASED_FORMAT + 1}`;
const options = ['--dialect', 'sqlite', '--schema', 'schema/tables/index.ts', '--out', folder];
execFileSync(process.execPath, ['node_modules/drizzle-kit/bin.cjs', 'generate', ...options, '--name', name], {
  stdio: 'inherit',
});

const written = `${folder}/${String(RELEASED_FORMAT).padStart(4, '0')}_${name}.sql`;
if (existsSync(written)) {
  const asVirtual = (statement: string, table: string) =>
    virtualTables.has(table) ? `CREATE VIRTUAL TABLE \`${table}\` USING ${virtualTables.get(table)};` : statement;
  writeFileSync(written, readFileSync(written, 'utf8').replace(/CREATE TABLE `(\w+)`[^;]*;/g, asVirtual));
}

const statements = readMigrationFiles({ migrationsFolder: folder }).map(({ sql }) => sql.map((text) => text.trim()));
if (statements.length === 0) throw new Error('drizzle-kit wrote no migration');
writeFileSync(`${folder}/statements.json`, `${JSON.stringify(statements, null, 1)}\n`);
