import { z } from 'zod';

import { FIRST_DAY, LAST_DAY, MAX_LINE_LENGTH, MAX_TEXT_LENGTH } from '@/constants/limits';
import type { TextKey } from '@/locales';
import type { Day } from '@/types/calendar';
import type { Decimal } from '@/types/money';
import type { Fault } from '@/utils/refusal';

import { parseNumber, parseSum } from './amount';
import { placesIn } from './decimal';
import { GOLD_PLACES, toGrams, type GoldUnit } from './gold';
import { placesOf } from './money';
import { tidyLine, tidyText } from './text';

/** Why a rule refuses: `.refine(test, because('loans.dueBeforeStart'))`. */
export const because = (key: TextKey, values?: Fault['values']) => ({ error: key, params: values });

function figure(parse: (text: string) => Decimal | null, unreadable: TextKey, zero = false) {
  return z
    .string()
    .refine((text) => tidyLine(text) !== '', because('errors.required'))
    .transform(parse)
    .pipe(z.string(because(unreadable)))
    .refine((value) => zero || value !== '0', because('errors.zero'));
}

const line = () =>
  z
    .string()
    .transform(tidyLine)
    .refine((text) => text.length <= MAX_LINE_LENGTH, because('errors.tooLong', { most: MAX_LINE_LENGTH }));

const number = ({ zero = false, places = 3 } = {}) =>
  figure((text) => parseNumber(text, places), 'errors.number', zero);

/** Rules that turn what is in a form's field, always a string, into the value to store. */
export const typed = {
  /** One line, which may be empty. */
  line,
  /** One line, which must be filled. */
  name: () => line().refine((text) => text !== '', because('errors.required')),
  text: () =>
    z
      .string()
      .transform(tidyText)
      .refine((text) => text.length <= MAX_TEXT_LENGTH, because('errors.tooLong', { most: MAX_TEXT_LENGTH })),
  amount: (currency: string, { zero = false } = {}) =>
    figure(parseSum, 'errors.amount', zero).refine(
      (value) => placesIn(value) <= placesOf(currency),
      because('errors.places', { places: placesOf(currency) }),
    ),
  number,
  /** A weight of gold, to grams. */
  gold: (unit: GoldUnit) => number({ places: GOLD_PLACES }).transform((weight) => toGrams(weight, unit)),
  goldUnit: () => z.string().transform((unit) => (unit === 'pavun' ? unit : null)),
  whole: (least: number, most: number) =>
    figure((text) => parseNumber(text, 0), 'errors.whole', true)
      .transform(Number)
      .refine((value) => value >= least && value <= most, because('errors.between', { least, most })),
  /** Given today's date, it refuses a later one. */
  day: (today: Day = LAST_DAY) =>
    z.iso
      .date(because('errors.chooseDate'))
      .refine((day) => day >= FIRST_DAY && day <= LAST_DAY, because('errors.dateRange'))
      .refine((day) => day <= today, because('errors.future')),
  /** Something picked from a list: an id or a code. */
  picked: () => z.string().min(1, because('errors.choose')),
  /** An empty field is `null`; anything else must pass the rule. */
  optional: <Value>(rule: z.ZodType<Value, string>) =>
    z
      .string()
      .transform((text) => (tidyLine(text) === '' ? null : text))
      .pipe(rule.nullable()),
};

/** The first fault of each field that a rule refused. */
export function faultsByField(error: z.ZodError): Record<string, Fault> {
  const faults: Record<string, Fault> = {};
  for (const issue of error.issues) {
    const key = /^\w+\.\w+$/.test(issue.message) ? (issue.message as TextKey) : 'errors.choose';
    faults[String(issue.path[0])] ??= { key, values: issue.code === 'custom' ? issue.params : undefined };
  }
  return faults;
}
