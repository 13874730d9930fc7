import { format } from 'date-fns/format';
import type { KeptNotification, PhoneState } from '../../standIns/script';

export function Notifications({ state, onTap }: { state: PhoneState; onTap(id: string): void }) {
  const row = ({ id, at, daily, title, body }: KeptNotification) => (
    <button key={id} type="button" className="notification" onClick={() => onTap(id)}>
      <time>{format(at, daily ? "'daily' HH:mm" : 'd MMM yyyy, HH:mm')}</time>
      <b>{title}</b>
      {body}
    </button>
  );
  return (
    <>
      {state.delivered.length > 0 ? state.delivered.map(row) : <p>None has arrived.</p>}
      <details>
        <summary>{state.scheduled.length} scheduled</summary>
        {state.scheduled.map(row)}
      </details>
    </>
  );
}
