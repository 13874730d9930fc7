import type { Read } from './types';

/** A read that the queries of one screen make once between them. Callers must not change what it gives. */
export const shared =
  <Result>(read: Read<Result>): Read<Result> =>
  (reader) =>
    reader.share?.(read) ?? read(reader);
