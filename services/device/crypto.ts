import {
  aesDecryptAsync,
  aesEncryptAsync,
  AESEncryptionKey,
  AESSealedData,
  getRandomValues,
  randomUUID,
} from 'expo-crypto';

import type { Crypto } from '@/types/device/security';

const TAG_BYTES = 16;

export const crypto: Crypto = {
  // Not `getRandomBytes`, which falls back to Math.random in a development build.
  randomBytes: (count) => getRandomValues(new Uint8Array(count)),

  uuid: randomUUID,

  async seal(key, nonce, plain) {
    const sealed = await aesEncryptAsync(plain, await AESEncryptionKey.import(key), { nonce: { bytes: nonce } });
    return sealed.ciphertext({ includeTag: true });
  },

  async unseal(key, nonce, sealed) {
    const parts = AESSealedData.fromParts(nonce, sealed, TAG_BYTES);
    const plain = await aesDecryptAsync(parts, await AESEncryptionKey.import(key));
    // Android returns its whole output buffer, which the cipher may size larger than the text.
    return plain.subarray(0, sealed.length - TAG_BYTES);
  },
};
