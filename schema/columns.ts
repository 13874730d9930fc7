import { sql } from 'drizzle-orm';
import { integer, text, type SQLiteTable } from 'drizzle-orm/sqlite-core';
import { z } from 'zod';

import { MAX_TEXT_LENGTH } from '@/constants/limits';

/** What a column holds, beyond its SQL type. */
export interface Trait {
  /** `text` is what a person typed. */
  kind:
    'text' | 'code' | 'choice' | 'flag' | 'money' | 'day' | 'month' | 'time' | 'monthDay' | 'ref' | 'bytes' | 'other';
  /** Shape only, so that an old row never blocks a restore or a sync. A function, so that a launch makes none. */
  rule(): z.ZodType;
  /** What "delete for ever" leaves in a required column. */
  blank: string | number;
  target?: SQLiteTable;
  /** The row is part of its target: it counts only while the target is live, and is erased with it. */
  owner?: boolean;
  /** Its target is its own table. */
  self?: boolean;
}

export const traits = new WeakMap<object, Trait>();

function described<Builder extends object>(
  builder: Builder,
  rule: Trait['rule'],
  blank: Trait['blank'],
  more?: Partial<Trait>,
) {
  traits.set(builder, { kind: 'other', rule, blank, ...more });
  return builder;
}

const matching = (pattern: RegExp) => () => z.string().regex(pattern);

export const idRule = matching(/^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/);
const NO_ID = '00000000-0000-0000-0000-000000000000';

/** The kinds of column. All but `text`, `flag` and `currency` are optional until `.notNull()`. */
export const col = {
  text: () => described(text().notNull().default(''), () => z.string().max(MAX_TEXT_LENGTH), '', { kind: 'text' }),
  /** A short value that the app chooses, such as an icon's name. */
  code: (longest = 64) => described(text(), () => z.string().max(longest), '', { kind: 'code' }),
  choice: <const Values extends readonly [string, ...string[]]>(values: Values) =>
    described(text().$type<Values[number]>(), () => z.enum(values), values[0], { kind: 'choice' }),
  flag: () =>
    described(integer({ mode: 'boolean' }).notNull().default(false), () => z.literal([0, 1]), 0, { kind: 'flag' }),
  count: () => described(integer(), () => z.int().min(0).max(1_000_000), 0),
  money: () => described(text(), matching(/^\d{1,12}(\.\d{1,3})?$/), '0', { kind: 'money' }),
  /** Litres, grams, acres. */
  quantity: () => described(text(), matching(/^\d{1,12}(\.\d{1,6})?$/), '0'),
  /** `pavun` where a weight of gold was typed in pavun. Only its form reads this: the weight is always in grams. */
  goldUnit: () => described(text(), () => z.string().max(64), '', { kind: 'code' }),
  rate: () => described(text(), matching(/^\d{1,12}(\.\d{1,8})?$/), '0'),
  currency: () => described(text().notNull(), matching(/^[A-Z]{3}$/), 'XXX'),
  day: () => described(text(), () => z.iso.date(), '1970-01-01', { kind: 'day' }),
  month: () => described(text(), matching(/^\d{4}-(0[1-9]|1[0-2])$/), '1970-01', { kind: 'month' }),
  /** `mm-dd`, for a date whose year may be unknown. */
  monthDay: () => described(text(), matching(/^(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/), '01-01', { kind: 'monthDay' }),
  /** `HH:mm` on the local clock. */
  time: () => described(text(), () => z.iso.time({ precision: -1 }), '00:00', { kind: 'time' }),
  /** A file's content in base64, never edited. Put these columns last: SQLite reads a row only as far as it must. */
  bytes: (most: number) =>
    described(
      text().notNull(),
      () =>
        z
          .string()
          .max(Math.ceil(most / 3) * 4)
          .refine((value) => !/[^A-Za-z0-9+/=]/.test(value)),
      '',
      { kind: 'bytes' },
    ),
  ref: (target?: SQLiteTable) => described(text(), idRule, NO_ID, { kind: 'ref', target }),
  owner: (target: SQLiteTable) => described(text(), idRule, NO_ID, { kind: 'ref', target, owner: true }),
  selfRef: () => described(text(), idRule, NO_ID, { kind: 'ref', self: true }),
  /** A decimal column in exact thousandths, worked out by SQLite without a float, for SQL to sum. */
  thousandths: (column: string) =>
    integer().generatedAlwaysAs(
      sql.raw(
        `cast("${column}" as integer) * 1000 + cast(substr(substr("${column}", instr("${column}" || '.', '.') + 1) || '000', 1, 3) as integer)`,
      ),
      { mode: 'stored' },
    ),
};
