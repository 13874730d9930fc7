import { createClock } from './clock';
import { createLifecycle } from './lifecycle';
import { createNotifier } from './notifier';
import type { Script } from './script';
import { createBiometric, createKeystore, webCrypto } from './security';
import { createHandoff, createLocator, createNetwork, createUpdates } from './system';

/** The parts of a phone that are the same in a browser and in Node. All of them follow the one script. */
export function createStandIns(script: Script) {
  const clock = createClock(script);
  return {
    script,
    clock,
    keystore: createKeystore(script, 'key'),
    passphraseStore: createKeystore(script, 'passphrase'),
    crypto: { ...webCrypto },
    biometric: createBiometric(script),
    privacy: { hideInSwitcher: async (hidden: boolean) => script.set({ hiddenInSwitcher: hidden }) },
    lifecycle: createLifecycle(script),
    locator: createLocator(script),
    handoff: createHandoff(script),
    notifier: createNotifier(script, clock),
    network: createNetwork(script, '127.0.0.1'),
    updates: createUpdates(script),
  };
}
