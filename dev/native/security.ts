import { createCipheriv, createDecipheriv, createHash, randomFillSync, randomUUID } from 'node:crypto';

import { onAndroid } from './platform';

export const keychain = new Map<string, { value: string; options: object }>();

export const ExpoSecureStore = {
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: onAndroid ? undefined : 6,
  getValueWithKeyAsync: async (key: string) => keychain.get(key)?.value ?? null,
  setValueWithKeyAsync: async (value: string, key: string, options: object) =>
    void keychain.set(key, { value, options }),
  deleteValueWithKeyAsync: async (key: string) => void keychain.delete(key),
};

export const ExpoCrypto = {
  getRandomValues: randomFillSync,
  randomUUID,
  digest: (algorithm: string, output: Uint8Array, data: Uint8Array) =>
    output.set(createHash(algorithm).update(data).digest()),
};

class EncryptionKey {
  static import = async (bytes: Uint8Array) => bytes;
}

class SealedData {
  static fromParts = (iv: Uint8Array, sealed: Uint8Array, tagLength: number) =>
    new SealedData(iv, sealed.subarray(0, -tagLength), sealed.subarray(-tagLength));

  constructor(
    readonly iv: Uint8Array,
    readonly text: Uint8Array,
    readonly tag: Uint8Array,
  ) {}

  async ciphertext({ includeTag = false } = {}) {
    return new Uint8Array(includeTag ? Buffer.concat([this.text, this.tag]) : this.text);
  }
}

export const ExpoCryptoAES = {
  EncryptionKey,
  SealedData,
  async encryptAsync(plain: Uint8Array, key: Uint8Array, { nonce }: { nonce: string }) {
    const iv = Buffer.from(nonce, 'base64');
    const cipher = createCipheriv('aes-256-gcm', key, iv);
    return new SealedData(iv, Buffer.concat([cipher.update(plain), cipher.final()]), cipher.getAuthTag());
  },
  async decryptAsync({ iv, text, tag }: SealedData, key: Uint8Array) {
    const cipher = createDecipheriv('aes-256-gcm', key, iv).setAuthTag(tag);
    const slack = new Uint8Array(onAndroid ? tag.length : 0);
    return new Uint8Array(Buffer.concat([cipher.update(text), cipher.final(), slack]));
  },
};

/** A phone with no fingerprint enrolled. */
export const ExpoLocalAuthentication = {
  getEnrolledLevelAsync: async () => 0,
  authenticateAsync: async () => ({ success: false, error: 'not_enrolled' }),
};

export const appSwitcher = { hidden: false };
const hide = (hidden: boolean) => async () => void (appSwitcher.hidden = hidden);

export const ExpoScreenCapture = onAndroid
  ? { preventScreenCapture: hide(true), allowScreenCapture: hide(false) }
  : { enableAppSwitcherProtection: hide(true), disableAppSwitcherProtection: hide(false) };
