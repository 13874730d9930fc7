import { EPOCH, type StoredRow } from '@/schema/recordTable';

const STAMPS = ['createdAt', 'updatedAt', 'deletedAt'];

export const sameVersion = (a: StoredRow, b: StoredRow) => Object.keys(a).every((name) => a[name] === b[name]);

/** Whether two versions say the same, whenever each was written. */
export const sameContent = (a: StoredRow, b: StoredRow) =>
  !a.deletedAt === !b.deletedAt && Object.keys(a).every((name) => a[name] === b[name] || STAMPS.includes(name));

const spelledOut = (row: StoredRow) => JSON.stringify(row, Object.keys(row).sort());

/** The later stamp wins. Equal stamps are settled by content, the same way on every phone. */
export const beats = (a: StoredRow, b: StoredRow) =>
  a.updatedAt === b.updatedAt ? spelledOut(a) > spelledOut(b) : a.updatedAt > b.updatedAt;

export const isErased = (row: StoredRow) => row.deletedAt === EPOCH;

export const isBuiltIn = (row: StoredRow) => row.updatedAt === EPOCH;

/** A random (version 4) id is made once, so every other version of its row descends from the first. */
const isOriginal = (row: StoredRow) => isBuiltIn(row) || (row.createdAt === row.updatedAt && row.id[14] === '4');

/** Whether the loser could hold something that the winner's author never saw. */
export const mayBeLostEdit = (loser: StoredRow, winner: StoredRow) =>
  !isOriginal(loser) && !isErased(loser) && !sameContent(loser, winner);
