import type { Written } from '@/services/db/types';

/** For a write to many rows alike, where the Undo strip would otherwise name the last of them. */
export const aboutNoRecord = <Value>({ value, undo }: Written<Value>): Written<Value> => ({
  value,
  undo: { ...undo, record: undefined },
});
