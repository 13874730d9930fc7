import type { saveSettings } from '@/services/settings';
import type { Instant } from '../standIns/clock';
import type { PhoneState } from '../standIns/script';

/** A phone's state before the app's first launch. With nothing given, it is new from the shop. */
export interface Start {
  now?: Instant;
  sample?: boolean;
  settings?: Parameters<typeof saveSettings>[1];
  script?: Partial<PhoneState>;
}

/** A test leaves a `Start` in sessionStorage under this key, and the next page load takes it. */
export const START_KEY = 'suvadi.start';
