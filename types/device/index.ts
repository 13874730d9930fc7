import type { Display } from './display';
import type { Files, LastingFolders, Printer } from './files';
import type { Notifier } from './notifier';
import type { Network, PeerLink } from './peerLink';
import type { Pictures } from './pictures';
import type { Biometric, Crypto, Keystore, Privacy } from './security';
import type { Storage } from './storage';
import type { Clock, Handoff, Lifecycle, Locator } from './system';
import type { Updates } from './updates';

/** Everything the app asks of the phone. `index.ts` hands in the real one and `dev/` the stand-ins. */
export interface Device {
  storage: Storage;
  /** Holds the database key. */
  keystore: Keystore;
  /** Holds the passphrase of backups. */
  passphraseStore: Keystore;
  crypto: Crypto;
  biometric: Biometric;
  privacy: Privacy;
  clock: Clock;
  lifecycle: Lifecycle;
  locator: Locator;
  handoff: Handoff;
  notifier: Notifier;
  peerLink: PeerLink;
  network: Network;
  files: Files;
  /** Only Android has them: on iOS the grant ends when the app quits. */
  lastingFolders?: LastingFolders;
  pictures: Pictures;
  printer: Printer;
  updates: Updates;
  display: Display;
}

/** The part of the phone that services may use: all but its React components. */
export type HeadlessDevice = Omit<Device, 'display'>;
