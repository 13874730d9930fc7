// Compares the tables that the migrations make with those that `schema/tables` declares.
import { createHash } from 'node:crypto';

import Database from 'better-sqlite3-multiple-ciphers';
import { generateSQLiteDrizzleJson, generateSQLiteMigration } from 'drizzle-kit/api';
import { z } from 'zod';

import { driverOver } from '@/dev/node/storage';
import { isRecordTable, shapeOf, virtualTables } from '@/schema';
import { migrate } from '@/services/db/migrate';
import { quoted } from '@/services/db/rows';
import type { SqlQuery } from '@/types/device/storage';

type Tables = Record<string, unknown>;

const oneLine = (sql: string) =>
  sql
    .replaceAll('`', '"')
    .replace(/\s+/g, ' ')
    .replace('( ', '(')
    .replace(/ \);?$/, ')')
    .replace(/[;,]$/, '')
    .trim();

async function layoutOf(build: (query: SqlQuery) => Promise<unknown>) {
  const { query, close } = driverOver(new Database(':memory:'));
  await build(query);
  const objects = (await query(`select m.type, m.name, tbl_name, sql from sqlite_master m
    where sql is not null and m.name <> 'migrations' and m.name not in (select name from pragma_table_list where type = 'shadow')`)) as string[][];
  const tables = new Map<string, { sql: string; columns: Column[] }>();
  const indexes = new Map<string, { sql: string; table: string }>();
  for (const [type, name = '', table = '', sql = ''] of objects) {
    if (type === 'index') indexes.set(name, { table, sql: oneLine(sql) });
    else tables.set(name, { sql, columns: await columnsOf(query, name) });
  }
  await close();
  return { tables, indexes };
}

type Column = Awaited<ReturnType<typeof columnsOf>>[number];

const columnsOf = async (query: SqlQuery, table: string) =>
  (await query('select name, hidden, pk, "notnull", dflt_value, lower(type) from pragma_table_xinfo(?)', [table])).map(
    (facts) => {
      const [name, hidden, key, required, initial] = facts;
      return {
        name: String(name),
        facts: facts.join(),
        generated: hidden !== 0,
        appendable: !hidden && !key && (!required || initial !== null),
      };
    },
  );

async function createDeclared(query: SqlQuery, tables: Tables) {
  const [none, all] = [await generateSQLiteDrizzleJson({}), await generateSQLiteDrizzleJson(tables)];
  for (const sql of await generateSQLiteMigration(none, all)) {
    const name = /^CREATE TABLE `(\w+)`/.exec(sql)?.[1] ?? '';
    await query(virtualTables.has(name) ? `CREATE VIRTUAL TABLE "${name}" USING ${virtualTables.get(name)}` : sql);
  }
}

/** The SQL that the migrations lack. New tables come first, so that a step put after them can fill them from old columns. */
export async function missingStatements(declared: Tables) {
  const [have, want] = [await layoutOf(migrate), await layoutOf((query) => createDeclared(query, declared))];
  const [created, altered] = [[] as string[], [] as string[]];
  const remade = new Set([...have.tables.keys()].filter((name) => !want.tables.has(name)));
  const dropped = [...remade].map((name) => `DROP TABLE "${name}"`);

  for (const [name, { sql, columns }] of want.tables) {
    const old = have.tables.get(name);
    if (!old || virtualTables.has(name)) {
      if (old?.sql !== sql) created.push(...(old ? [`DROP TABLE "${name}"`] : []), oneLine(sql));
      continue;
    }
    const definition = (column: Column) =>
      oneLine(sql.split('\n').find((line) => line.startsWith(`\t\`${column.name}\``))!);
    const [kept, added] = [true, false].map((held) =>
      columns.filter((column) => old.columns.some((other) => other.name === column.name) === held),
    ) as [Column[], Column[]];
    const asBefore = (column: Column) =>
      old.columns.some(({ facts }) => facts === column.facts) && oneLine(old.sql).includes(definition(column));
    if (kept.length === old.columns.length && kept.every(asBefore) && added.every(({ appendable }) => appendable)) {
      altered.push(...added.map((column) => `ALTER TABLE "${name}" ADD ${definition(column)}`));
      continue;
    }
    const copied = quoted(kept.filter(({ generated }) => !generated).map((column) => column.name));
    remade.add(name);
    altered.push(
      oneLine(sql).replace(`"${name}"`, '"remade"'),
      `INSERT INTO "remade" (${copied}) SELECT ${copied} FROM "${name}"`,
      `DROP TABLE "${name}"`,
      `ALTER TABLE "remade" RENAME TO "${name}"`,
    );
  }

  const stays = (name: string, table: string) =>
    !remade.has(table) && have.indexes.get(name)?.sql === want.indexes.get(name)?.sql;
  return [
    ...created,
    ...[...have.indexes].flatMap(([name, { table }]) =>
      remade.has(table) || stays(name, table) ? [] : `DROP INDEX "${name}"`,
    ),
    ...altered,
    ...dropped,
    ...[...want.indexes].flatMap(([name, { table, sql }]) => (stays(name, table) ? [] : sql)),
  ];
}

/** Differs whenever a row of some table may hold what it could not before, or the other way round. */
export function rulesDigest(declared: Tables) {
  const shapes = Object.values(declared).filter(isRecordTable).map(shapeOf);
  const rules = shapes.map(({ name, rule }) => JSON.stringify([name, z.toJSONSchema(rule).properties]));
  return createHash('sha256').update(rules.sort().join()).digest('hex').slice(0, 12);
}
