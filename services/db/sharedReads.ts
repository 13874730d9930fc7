import { remembered } from '@/utils/remembered';

import type { Reader } from './types';

type Read<Result> = (reader: Reader) => Promise<Result>;

const answersOf = new WeakMap<Reader, (read: Read<unknown>) => Promise<unknown>>();

/** A reader for one job, which makes each `shared` read once however often the job asks. */
export function sharingReads(reader: Reader): Reader {
  const sharing = { ...reader };
  answersOf.set(
    sharing,
    remembered((read) => read(sharing)),
  );
  return sharing;
}

/** Callers must not change what such a read gives. */
export const shared =
  <Result>(read: Read<Result>): Read<Result> =>
  (reader) =>
    (answersOf.get(reader)?.(read) as Promise<Result> | undefined) ?? read(reader);
