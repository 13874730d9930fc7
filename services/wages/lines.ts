import { signOf } from '@/rules/decimal';
import { payFor, unitsPhrase } from '@/rules/wages';
import { crops, type advances, type Row, type settlements, type workDays } from '@/schema';
import { dateCursor } from '@/services/db/paging';
import { recordsById } from '@/services/db/sql';
import type { Reader } from '@/services/db/types';
import type { Dealing } from '@/types/feeds';
import type { Phrase } from '@/types/phrase';

export async function withCropNames<Day extends { cropId: string | null }>(reader: Reader, days: readonly Day[]) {
  const cropOf = await recordsById(
    reader,
    crops,
    days.map((day) => day.cropId),
  );
  return days.map((day) => ({ ...day, crop: cropOf.get(day.cropId ?? '')?.crop }));
}

// Each line takes the worker's name, except on that person's own page.

export const workDayLine = (day: Row<typeof workDays>, name?: Phrase): Dealing => ({
  ...dateCursor(day),
  icon: 'mdi:shovel',
  tone: 'plain',
  title: { key: 'wages.workDay' },
  detail: [name, unitsPhrase(day.units)],
  money: payFor(day),
  link: { screen: 'WageSheet', params: { date: day.date } },
});

export const advanceLine = (advance: Row<typeof advances>, name?: Phrase): Dealing => ({
  ...dateCursor(advance),
  icon: 'mdi:hand-coin',
  tone: advance.returned ? 'good' : 'danger',
  title: { key: advance.returned ? 'wages.of_advances_returned' : 'wages.advance' },
  detail: name,
  money: { amount: advance.amount, currency: advance.currency },
  sign: advance.returned ? '+' : '-',
  link: { screen: 'AdvanceForm', params: { id: advance.id, workerId: advance.workerId } },
});

export function settlementLine(settlement: Row<typeof settlements>, name?: Phrase): Dealing {
  const { id, cash, advanceRecovered, currency } = settlement;
  const advance = { amount: advanceRecovered, currency };
  return {
    ...dateCursor(settlement),
    icon: 'cash',
    tone: 'danger',
    title: { key: 'wages.payment' },
    detail: [name, signOf(advanceRecovered) > 0 ? { key: 'wages.lessAdvanceOf', values: { advance } } : null],
    money: { amount: cash, currency },
    sign: '-',
    link: { screen: 'Settlement', params: { id } },
  };
}
