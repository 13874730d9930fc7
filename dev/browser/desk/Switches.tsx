import type { PhoneState } from '../../standIns/script';

type Change = Partial<PhoneState>;

const SWITCHES: Record<string, Record<string, Change>> = {
  Location: { Chennai: { location: 'chennai' }, Denied: { location: 'denied' }, 'Times out': { location: 'timedOut' } },
  Notifications: {
    'Will allow': { notifications: 'undetermined', notificationAnswer: 'granted' },
    'Will deny': { notifications: 'undetermined', notificationAnswer: 'denied' },
    Allowed: { notifications: 'granted' },
    Denied: { notifications: 'denied' },
  },
  Camera: { Allowed: { camera: 'granted' }, Denied: { camera: 'denied' } },
  Fingerprint: {
    Matches: { fingerprint: 'ok' },
    Fails: { fingerprint: 'failed' },
    'No sensor': { fingerprint: 'unavailable' },
  },
  'Wi-Fi': {
    Shared: { wifi: 'home', hotspot: false },
    'Is the hotspot': { wifi: 'home', hotspot: true },
    'Another network': { wifi: 'neighbour', hotspot: false },
    Off: { wifi: null, hotspot: false },
  },
  Update: { None: { update: 'none' }, Ready: { update: 'ready' }, 'Download fails': { update: 'failing' } },
  Disk: {
    'Has room': { diskFull: false, freeBytes: 2 ** 33 },
    'Nearly full': { diskFull: false, freeBytes: 2 ** 24 },
    Full: { diskFull: true },
  },
  'Memory card': { In: { cardIn: true }, Out: { cardIn: false } },
  Keystore: { Answers: { keystoreBusy: false }, Busy: { keystoreBusy: true } },
  'Text size': {
    '100%': { fontScale: 1 },
    '130%': { fontScale: 1.3 },
    '160%': { fontScale: 1.6 },
    '200%': { fontScale: 2 },
  },
};

export function Switches({ state, onChange }: { state: PhoneState; onChange(change: Change): void }) {
  const holds = (change: Change) =>
    Object.entries(change).every(([key, value]) => state[key as keyof Change] === value);
  return (
    <div className="switches">
      {Object.entries(SWITCHES).map(([name, choices]) => (
        <label key={name}>
          {name}
          <select
            value={Object.entries(choices).find(([, change]) => holds(change))?.[0] ?? ''}
            onChange={({ target }) => onChange(choices[target.value] ?? {})}
          >
            {Object.keys(choices).map((choice) => (
              <option key={choice}>{choice}</option>
            ))}
          </select>
        </label>
      ))}
    </div>
  );
}
