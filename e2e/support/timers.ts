/**
 * Runs in the page, before the app. Long timers stand still, so no machine is slow enough to outlast the Undo strip or
 * a wait for the other phone.
 */
export function holdLongTimers() {
  const LONG_MS = 5000;
  const UNDER_SHIELD_MS = 400;
  const [start, stop] = [setTimeout, clearTimeout];
  const held = new Map<number, { ms: number; left: number; run(): void }>();
  let shortestHeld = LONG_MS;

  function fire(id: number) {
    const timer = held.get(id);
    held.delete(id);
    timer?.run();
  }

  Object.assign(window, {
    setTimeout(run, ms, ...args) {
      if (!(ms >= shortestHeld)) return start(run, ms, ...args);
      const id = Number(start(() => {}));
      stop(id);
      held.set(id, { ms, left: ms, run: () => run(...args) });
      return id;
    },
    clearTimeout: (id) => held.delete(id) || stop(id),
    timers: {
      /** From now on, timers as short as the second-tap shield's stand still too. */
      hold: () => void (shortestHeld = UNDER_SHIELD_MS),
      /** Lets so much time pass for those that stand still. */
      pass(ms: number) {
        for (const [id, timer] of [...held]) if ((timer.left -= ms) <= 0) fire(id);
      },
      /** Ends `hold`. */
      release() {
        shortestHeld = LONG_MS;
        for (const [id, { ms, left }] of held) if (ms < LONG_MS) start(fire, left, id);
      },
    },
  });
}
