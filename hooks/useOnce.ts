import { useRef, useState } from 'react';

/** Wraps an action so that taps are ignored until its promise has settled: a double tap acts once. */
export function useOnce(action: () => unknown) {
  const running = useRef(false);
  const [busy, setBusy] = useState(false);

  async function run() {
    if (running.current) return;
    const result = action();
    if (!(result instanceof Promise)) return;
    running.current = true;
    setBusy(true);
    await result.finally(() => {
      running.current = false;
      setBusy(false);
    });
  }

  return [run, busy] as const;
}
