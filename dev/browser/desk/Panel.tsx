import { useSyncExternalStore } from 'react';
import type { Controls } from '../controls';
import { freePhone, urlOf } from '../phones';
import { Action } from './Action';
import { ClockControls } from './ClockControls';
import { Notifications } from './Notifications';
import './panel.css';
import { Switches } from './Switches';

export function Panel({ controls }: { controls: Controls }) {
  const state = useSyncExternalStore(controls.device.script.subscribe, controls.state);
  const handedOff = state.handedOff.at(-1);
  return (
    <aside className="panel" lang="en" aria-label="Stand-in phone">
      <header>
        <h1>Phone {controls.phone.toUpperCase()}</h1>
        <Action
          label="Open another phone"
          run={async () => window.open(urlOf(await freePhone()), '_blank', 'noopener')}
        />
      </header>
      <div className="actions">
        <Action label="Load sample household" run={controls.loadFullSample} main />
        <Action label="Reset phone" ask="Erase all?" run={controls.reset} />
        <Action label="Android back" run={controls.back} />
        <Action label="Relaunch" run={controls.relaunch} />
        <Action label="Lose the key" ask="Lose it for good?" run={controls.loseKey} />
        <Action label="Damage the file" ask="Flip a bit in it?" run={() => controls.damage('loans')} />
      </div>
      <h2>Clock</h2>
      <ClockControls controls={controls} />
      <h2>Stand-ins</h2>
      <Switches state={state} onChange={controls.set} />
      <h2>Notifications</h2>
      <Notifications state={state} onTap={controls.tapNotification} />
      {handedOff && (
        <>
          <h2>Last passed to another app</h2>
          <p>
            {handedOff.job} {handedOff.text}
          </p>
        </>
      )}
    </aside>
  );
}
