/** Holds one secret outside the database. */
export interface Keystore {
  /** `null` when there is none, or the phone can no longer decrypt it. Throws when it is worth trying again. */
  read(): Promise<string | null>;
  save(secret: string): Promise<void>;
  forget(): Promise<void>;
}

export interface Crypto {
  randomBytes(count: number): Uint8Array;
  uuid(): string;
  /** AES-256-GCM under a 12-byte nonce: the ciphertext, then the 16-byte tag. */
  seal(key: Uint8Array, nonce: Uint8Array, plain: Uint8Array): Promise<Uint8Array>;
  /** Throws unless `sealed` came from `seal` with this key and nonce. */
  unseal(key: Uint8Array, nonce: Uint8Array, sealed: Uint8Array): Promise<Uint8Array>;
}

export type BiometricResult = 'ok' | 'failed' | 'unavailable';

export interface Biometric {
  available(): Promise<boolean>;
  authenticate(words: { prompt: string; cancel: string }): Promise<BiometricResult>;
}

export interface Privacy {
  /** Keeps the app's picture out of the app switcher. */
  hideInSwitcher(hidden: boolean): Promise<void>;
}
