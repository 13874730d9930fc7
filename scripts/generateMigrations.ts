// Writes the SQL that takes the last released format to the current tables. Released migrations are never touched.
import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync, rmSync, writeFileSync } from 'node:fs';

import { readMigrationFiles } from 'drizzle-orm/migrator';

/** Raise this with each release that adds a migration. */
const RELEASED_FORMAT = 0;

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

const options = ['--dialect', 'sqlite', '--schema', 'schema/tables/index.ts', '--out', folder];
execFileSync(
  process.execPath,
  ['node_modules/drizzle-kit/bin.cjs', 'generate', ...options, '--name', `format${RELEASED_FORMAT + 1}`],
  { stdio: 'inherit' },
);

const statements = readMigrationFiles({ migrationsFolder: folder }).map(({ sql }) => sql.map((text) => text.trim()));
if (statements.length === 0) throw new Error('drizzle-kit wrote no migration');
writeFileSync(`${folder}/statements.json`, `${JSON.stringify(statements, null, 1)}\n`);
