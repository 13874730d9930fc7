import { EPOCH, type StoredRow } from '@/schema/recordTable';

const sameFrom = (start: number, a: StoredRow, b: StoredRow) =>
  a.every((value, index) => index < start || value === b[index]);

export const sameVersion = (a: StoredRow, b: StoredRow) => sameFrom(0, a, b);

/** Whether two versions say the same, whenever each was written. */
export const sameContent = (a: StoredRow, b: StoredRow) => !a[3] === !b[3] && sameFrom(4, a, b);

/** The later stamp wins. Equal stamps are settled by content, the same way on every phone. */
export const beats = (a: StoredRow, b: StoredRow) =>
  a[2] === b[2] ? JSON.stringify(a) > JSON.stringify(b) : a[2] > b[2];

export const isErased = (row: StoredRow) => row[3] === EPOCH;

export const isBuiltIn = (row: StoredRow) => row[2] === EPOCH;

/** A random (version 4) id is made once, so every other version of its row descends from the first. */
const isOriginal = (row: StoredRow) => isBuiltIn(row) || (row[1] === row[2] && row[0][14] === '4');

/** Whether the loser could hold something that the winner's author never saw. */
export const mayBeLostEdit = (loser: StoredRow, winner: StoredRow) =>
  !isOriginal(loser) && !isErased(loser) && !sameContent(loser, winner);
