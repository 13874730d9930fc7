import { rasiName, starName, tamilMonthName } from '@/locales/almanacNames';
import { tithiWords } from '@/locales/almanacWords';

import { sameName } from '../names';

/** A person's details that are kept as numbers, and written in files by name. */
export const ALMANAC_FIELDS = {
  birthStar: { count: 27, nameOf: starName },
  birthRasi: { count: 12, nameOf: rasiName },
  birthTamilMonth: { count: 12, nameOf: tamilMonthName },
  remembranceTithi: { count: 30, nameOf: tithiWords },
  remembranceTamilMonth: { count: 12, nameOf: tamilMonthName },
};

export type AlmanacField = keyof typeof ALMANAC_FIELDS;

export const isAlmanacField = (name: string): name is AlmanacField => name in ALMANAC_FIELDS;

export function almanacNumber(field: AlmanacField, cell: string) {
  const { count, nameOf } = ALMANAC_FIELDS[field];
  const numbers = Array.from({ length: count }, (_, index) => index + 1);
  const named = (same: (name: string) => boolean) => numbers.find((number) => Object.values(nameOf(number)).some(same));
  return named((name) => name === cell) ?? named((name) => sameName(name, cell));
}
