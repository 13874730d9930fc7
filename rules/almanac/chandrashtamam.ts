import type { Span } from './almanacDay';
import { CYCLES } from './cycles';
import { DAY, mod, through } from './days';
import { MEAN_MOON } from './sky';

/** The birth rasi from which the moon's rasi is the eighth. */
export const rasiAffected = (moonRasi: number) => ((moonRasi + 4) % 12) + 1;

const TIME_IN_RASI = (30 / MEAN_MOON.pace) * DAY;

/** A birth rasi's next spells of chandrashtamam, the first of which may have begun. */
export function nextChandrashtamams(rasi: number, instant: number, count: number): Span[] {
  const { serialAt, numberOf, endOf } = CYCLES.moonRasi;
  const present = serialAt(instant);
  const wait = mod(rasi - rasiAffected(numberOf(present)), 12);
  return through(0, count - 1).map((round) => {
    const ahead = wait + round * 12;
    const near = instant + ahead * TIME_IN_RASI;
    return { start: new Date(endOf(present + ahead - 1, near)), end: new Date(endOf(present + ahead, near)) };
  });
}
