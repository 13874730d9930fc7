import type { SqlQuery } from '@/types/device/storage';

/** One SQL statement, or code. Code speaks only SQL: the tables and services of a later release would not fit its book. */
export type Step = string | ((query: SqlQuery) => Promise<void>);

export interface Migration {
  name: string;
  /** A digest of every shape rule once it has run, by which a looser rule is noticed although no SQL changes. */
  rules?: string;
  steps: Step[];
}
