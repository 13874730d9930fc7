import type { Biometric, Crypto, Keystore } from '@/types/device/security';
import type { Script } from './script';

export function createKeystore(script: Script, entry: 'key' | 'passphrase'): Keystore {
  const reach = () => {
    if (script.get().keystoreBusy) throw new Error('The keystore is not ready');
    return script;
  };
  return {
    read: async () => reach().get()[entry],
    save: async (secret) => reach().set({ [entry]: secret }),
    forget: async () => reach().set({ [entry]: null }),
  };
}

export interface ScriptedBiometric extends Biometric {
  prompts: string[];
}

export function createBiometric(script: Script): ScriptedBiometric {
  const prompts: string[] = [];
  return {
    prompts,
    available: async () => script.get().fingerprint !== 'unavailable',
    async authenticate({ prompt }) {
      prompts.push(prompt);
      return script.get().fingerprint;
    },
  };
}

const aesGcm =
  (job: 'encrypt' | 'decrypt'): Crypto['seal'] =>
  async (key, nonce, bytes) => {
    const secret = await crypto.subtle.importKey('raw', new Uint8Array(key), 'AES-GCM', false, [job]);
    const algorithm = { name: 'AES-GCM', iv: new Uint8Array(nonce) };
    return new Uint8Array(await crypto.subtle[job](algorithm, secret, new Uint8Array(bytes)));
  };

export const webCrypto: Crypto = {
  randomBytes: (count) => crypto.getRandomValues(new Uint8Array(count)),
  uuid: () => crypto.randomUUID(),
  seal: aesGcm('encrypt'),
  unseal: aesGcm('decrypt'),
};
