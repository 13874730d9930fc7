import type { Clock } from '@/types/device/system';
import type { Script } from './script';

export type Instant = Date | string | number;

export interface ScriptedClock extends Clock {
  /** The user changes the wall clock. No time passes. */
  set(now: Instant): void;
  /** Time passes: both the wall clock and the elapsed time move. */
  advance(milliseconds: number): void;
}

export function createClock(script: Script): ScriptedClock {
  const startedAt = performance.now();
  let skipped = 0;
  const ticked = (realTime: number) => (script.get().clockTicks ? realTime : 0);
  return {
    now: () => new Date(ticked(Date.now()) + script.get().clockOffset),
    elapsed: () => ticked(performance.now() - startedAt) + skipped,
    timeZone: () => script.get().timeZone,
    set(now) {
      const time = new Date(now).getTime();
      if (Number.isNaN(time)) throw new Error(`Not a time: ${now}`);
      script.set({ clockOffset: time - ticked(Date.now()) });
    },
    advance(milliseconds) {
      skipped += milliseconds;
      script.set({ clockOffset: script.get().clockOffset + milliseconds });
    },
  };
}
