// Prints what the app's own reader makes of a file: one JSON line for each record, and problems on standard error.
import { readFileSync, statSync } from 'node:fs';
import { parseArgs } from 'node:util';

import { wordsIn } from '@/locales/words';
import { dayOf } from '@/rules/dates';
import { IMPORT_TARGETS, labelOf } from '@/rules/importing/columns';
import { readSheet } from '@/rules/importing/readSheet';
import { sheetsOf } from '@/services/import/file';
import { refuseIfTooLarge } from '@/services/import/limits';
import { Refusal } from '@/utils/refusal';

import { printedRecord } from './node/printedRecord';

const USAGE = `Usage: npm run -s import:preview -- ${IMPORT_TARGETS.join('|')} FILE [--month-first] [--sheet NAME]`;
const { t, say } = wordsIn.en;

// The household is in India, unless the caller names another zone.
process.env.TZ ??= 'Asia/Kolkata';

async function preview() {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { 'month-first': { type: 'boolean' }, sheet: { type: 'string' } },
  });
  const [name, path] = positionals;
  const target = IMPORT_TARGETS.find((known) => known === name);
  if (!target || !path) throw new Error(USAGE);

  refuseIfTooLarge({ bytes: statSync(path).size });
  const sheets = await sheetsOf(readFileSync(path));
  const names = sheets.map((sheet) => sheet.name);
  if (values.sheet && !names.includes(values.sheet)) throw new Error(`The sheets are: ${names.join(', ')}`);
  const reading = readSheet(
    sheets,
    target,
    { today: dayOf(new Date()), currency: 'INR' },
    {
      dateOrder: values['month-first'] ? 'monthFirst' : undefined,
      sheet: values.sheet ? names.indexOf(values.sheet) : undefined,
    },
  );
  const { missing, problems, doubtfulDate, unmarked, cautions, leftOut, totalRows } = reading;

  process.stdout.write(reading.records.map((record) => `${printedRecord(record)}\n`).join(''));
  if (sheets.length > 1) console.error(`Read the sheet "${names[reading.sheet]}" of: ${names.join(', ')}`);
  if (doubtfulDate) console.error(t(`importing.read_${reading.dateOrder}`, { cell: doubtfulDate }));
  if (unmarked) console.error(t(`importing.unmarked_${unmarked}`));
  for (const caution of cautions) console.error(say(caution));
  for (const row of totalRows) console.error(t('importing.summedRow', row));
  if (leftOut.length > 0) console.error(t('importing.leftOut', { columns: leftOut }));
  for (const field of missing) console.error(t('importing.missing', { column: labelOf(field) }));
  for (const { line, fault } of problems) console.error(`${t('importing.line', { line })}: ${say(fault)}`);
  if (missing.length + problems.length > 0) process.exitCode = 1;
}

preview().catch((error: Error) => {
  console.error(error instanceof Refusal ? say(error.fault) : error.message);
  process.exitCode = 2;
});
