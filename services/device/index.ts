import type { Device } from '@/types/device';

import { biometric } from './biometric';
import { crypto } from './crypto';
import { display } from './display';
import { files } from './files';
import { lastingFolders } from './folders';
import { keystore, passphraseStore } from './keystore';
import { locator } from './locator';
import { network } from './network';
import { createNotifier } from './notifier';
import { peerLink } from './peerLink';
import { pictures } from './pictures';
import { printer } from './printer';
import { privacy } from './privacy';
import { storage } from './storage';
import { clock, handoff, lifecycle } from './system';
import { updates } from './updates';

export const createPhone = (): Device => ({
  storage,
  keystore,
  passphraseStore,
  crypto,
  biometric,
  privacy,
  clock,
  lifecycle,
  locator,
  handoff,
  notifier: createNotifier(),
  peerLink,
  network,
  files,
  lastingFolders,
  pictures,
  printer,
  updates,
  display,
});
