import { format } from 'date-fns/format';
import { useState, useSyncExternalStore } from 'react';
import type { Controls } from '../controls';
import { Action } from './Action';

const HOUR = 3_600_000;

export function ClockControls({ controls }: { controls: Controls }) {
  const { clock, script } = controls.device;
  const [minutes, setMinutes] = useState('5');
  const now = useSyncExternalStore(
    (changed) => {
      const timer = setInterval(changed, 1000);
      const unsubscribe = script.subscribe(changed);
      return () => {
        clearInterval(timer);
        unsubscribe();
      };
    },
    () => format(clock.now(), "yyyy-MM-dd'T'HH:mm"),
  );

  return (
    <>
      <div className="actions">
        <input
          type="datetime-local"
          aria-label="Phone's clock"
          max="9999-12-31T23:59"
          value={now}
          onChange={({ target }) => target.value && controls.setClock(target.value)}
        />
        <Action label="Real time" run={() => controls.setClock(Date.now())} />
      </div>
      <div className="actions">
        <Action label="+1 h" run={() => controls.advance(HOUR)} />
        <Action label="+1 day" run={() => controls.advance(24 * HOUR)} />
        <Action label="Background" run={() => controls.background(Math.max(0, Number(minutes)))} />
        <label>
          <input type="number" min={0} value={minutes} onChange={({ target }) => setMinutes(target.value)} /> min
        </label>
      </div>
    </>
  );
}
