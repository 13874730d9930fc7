// The suite also runs in a browser and on Hermes, so it uses no test library and nothing of Node's.
import type { HeadlessDevice } from '@/types/device';

export const SAVED_NAME = 'suvadi-check.txt';

/** What a check can ask of whoever holds the phone. */
export const ACTIONS = {
  cancelFile: 'Close the file picker without choosing.',
  cancelFolder: 'Close the folder picker without choosing.',
  pickFolder: 'Choose a folder.',
  pickSaved: `Choose the newest ${SAVED_NAME} in that folder.`,
  allowNotifications: 'Allow notifications, if asked.',
  tapNotification: 'Wait for a notification, and tap it.',
  allowLocation: 'Stand outdoors, and allow location if asked.',
  giveFingerprint: 'Give your fingerprint or face.',
  look: 'Look at what opens, then close it.',
};

export interface User {
  /** Called before the dialog opens. */
  will(action: keyof typeof ACTIONS): Promise<void>;
  /** Whether what has just opened showed this text. */
  saw(text: string): Promise<boolean>;
}

/** Checks by their titles. Each starts with no database, secrets, files or notifications. */
export type Checks = Record<string, (device: HeadlessDevice, user: User) => Promise<void>>;

/** Thrown when a check does not apply to this phone. */
export class Skipped extends Error {}

const shown = (value: unknown) =>
  JSON.stringify(value, (_, part) =>
    part instanceof Uint8Array ? [...part] : part === undefined ? 'undefined' : part,
  );

export function same(actual: unknown, expected: unknown) {
  const [got, wanted] = [shown(actual), shown(expected)];
  if (got !== wanted) throw new Error(`Expected ${wanted.slice(0, 200)}, but got ${got.slice(0, 200)}`);
}

export function sameBytes(actual: ArrayLike<number>, expected: Uint8Array) {
  const firstWrong = expected.findIndex((byte, index) => byte !== actual[index]);
  same({ length: actual.length, firstWrong }, { length: expected.length, firstWrong: -1 });
}

export const fails = async (job: Promise<unknown>) => same((await Promise.allSettled([job]))[0].status, 'rejected');

/** The pattern's length is a prime, so a piece in the wrong place shows. */
export const someBytes = (length: number) => new Uint8Array(length).map((_, index) => index % 251);
