import { MINUTE, mod } from './days';
import { moon, sun } from './sky';

/** An angle that only grows, cut into equal parts. A part's serial counts on through the years; its number repeats. */
export interface Cycle {
  parts: number;
  serialAt(instant: number): number;
  /** From 1. */
  numberOf(serial: number): number;
  /** When a part ends. The search starts at `near`. */
  endOf(serial: number, near: number): number;
}

const CLOSE_ENOUGH_MS = 500;

function cycle(parts: number, angle: (instant: number) => number): Cycle {
  const width = 360 / parts;
  return {
    parts,
    serialAt: (instant) => Math.floor(angle(instant) / width),
    numberOf: (serial) => mod(serial, parts) + 1,
    endOf(serial, near) {
      // The secant method.
      const goal = (serial + 1) * width;
      let instant = near;
      let before = angle(instant);
      let step = MINUTE;
      while (Math.abs(step) > CLOSE_ENOUGH_MS) {
        instant += step;
        const now = angle(instant);
        step *= (goal - now) / (now - before);
        before = now;
      }
      return Math.round(instant + step);
    },
  };
}

/** How far the moon is ahead of the sun. */
export const elongation = (instant: number) => moon(instant) - sun(instant);

export const CYCLES = {
  tithi: cycle(30, elongation),
  nakshatra: cycle(27, moon),
  yogam: cycle(27, (instant) => moon(instant) + sun(instant)),
  karanam: cycle(60, elongation),
  moonRasi: cycle(12, moon),
};
export type ElementName = keyof typeof CYCLES;

export const SUN_RASI = cycle(12, sun);

export const numberAfter = (name: ElementName, number: number) => (number % CYCLES[name].parts) + 1;
