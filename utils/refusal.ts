import type { TextKey } from '@/locales';
import type { PhraseValues } from '@/types/phrase';

/** What went wrong, in words for the user. With a `field`, a form shows it beside that field. */
export interface Fault {
  key: TextKey;
  values?: PhraseValues;
  field?: string;
}

/** Thrown by a service that declines a request. Inside a write, it rolls the whole write back. */
export class Refusal extends Error {
  readonly fault: Fault;

  constructor(key: TextKey, more?: Omit<Fault, 'key'>) {
    super(key);
    this.fault = { key, ...more };
  }
}

/** Never passes an error's own message on: Drizzle's holds every bound value, which is private. */
export function faultOf(error: unknown): Fault {
  if (error instanceof Refusal) return error.fault;
  const { key, cause, message } = Object(error) as Partial<Fault & Error>;
  if (key) return error as Fault;
  if (cause) return faultOf(cause);
  return {
    key: /disk is full|SQLITE_FULL|ENOSPC|no space left/i.test(message ?? '') ? 'errors.diskFull' : 'errors.unexpected',
  };
}
