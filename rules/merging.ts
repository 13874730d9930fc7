// Joins two versions of a row. Both phones work out the same result, whichever version each of them holds.
import type { Content, Field, Shape, StoredRow } from '@/schema/recordTable';
import { compareText, distinct } from '@/utils/collections';

import {
  groupsOf,
  hasRivals,
  hasSeen,
  isDeletion,
  isErased,
  isOld,
  readEdits,
  rivalsIn,
  sameOldWriter,
  sameValues,
  seenByEither,
  writeEdits,
  YIELDING,
  type Edit,
  type Edits,
} from './edits';

const STAMPS = ['id', 'createdAt', 'updatedAt', 'deletedAt', 'edits'];

export const sameVersion = (a: StoredRow, b: StoredRow) => Object.keys(a).every((name) => a[name] === b[name]);

/** Whether two rows say the same, whenever each was written. */
export const sameContent = (a: StoredRow, b: StoredRow) =>
  !a.deletedAt === !b.deletedAt && Object.keys(a).every((name) => a[name] === b[name] || STAMPS.includes(name));

/** Not what only the app can read: its codes, its ordering, and ids that may point at any table. */
export const isReadable = ({ name, kind, target }: Field) =>
  kind !== 'code' && kind !== 'bytes' && name !== 'serial' && (kind !== 'ref' || !!target);

/** Whether the user has something to choose. Nobody is asked about a record that all sides have deleted. */
export const isInConflict = (shape: Shape, row: StoredRow) =>
  hasRivals(row) && !readEdits(shape, row).groups[0]!.every(isDeletion);

const rankOf = ({ kind }: Edit) => (kind ? YIELDING.indexOf(kind) : YIELDING.length);

const spelledOut = (values: Content) => JSON.stringify(values, Object.keys(values).sort());

/** The later edit wins. Equal times are settled by content. */
const winnerFirst = (a: Edit, b: Edit) =>
  rankOf(b) - rankOf(a) ||
  b.at - a.at ||
  compareText(spelledOut(b.values), spelledOut(a.values)) ||
  compareText(a.by, b.by) ||
  a.number - b.number;

const sameEdit = (a: Edit, b: Edit) => a.by === b.by && a.number === b.number;

/** Format 1 does not tell which of the versions that held a value gave it, so they stand or fall together. */
const sameOldValue = (a: Edit, b: Edit) => isOld(a) && isOld(b) && sameValues(a.values, b.values);

interface Side extends Edits {
  row: StoredRow;
}

/** The edits of one side's group that the other side has not replaced. */
function unreplaced(side: Side, other: Side, index: number) {
  const matches = (a: Edit, b: Edit) =>
    sameEdit(a, b) || (sameOldValue(a, b) && (index > 0 || sameOldWriter(a.by, b.by)));
  const edits = side.groups[index]!;
  const replaced = edits.filter((edit) => hasSeen(other, edit) && !other.groups[index]!.some((b) => matches(edit, b)));
  return edits.filter((edit) => !replaced.some((b) => matches(edit, b)));
}

function joinGroup(a: Side, b: Side, index: number) {
  const edits = [...unreplaced(a, b, index), ...unreplaced(b, a, index)];
  if (edits.length > 0) return edits;
  // A record that came back from a backup, or from "delete for ever", has seen later edits than it holds.
  return [...a.groups[index]!, ...b.groups[index]!]
    .sort((x, y) => y.number - x.number || winnerFirst(x, y))
    .slice(0, 1);
}

/** Puts the winner first, and leaves out the losers that nobody need be asked about. */
function decided(edits: Edit[], now: number, readable: boolean) {
  const disputed = rivalsIn(edits).length > 0;
  const ranked = edits
    .map((edit) => (disputed && edit.at > now ? { ...edit, at: 0 } : edit))
    .sort(winnerFirst)
    .filter((a, index, all) => !all.slice(index + 1).some((b) => sameEdit(a, b) && sameValues(a.values, b.values)));
  return ranked.filter((edit) => sameValues(edit.values, ranked[0]!.values) || (readable && !edit.kind));
}

/** One side entered the row and deleted it again, and knew nothing of the other side's entry under the same id. */
const isWithdrawn = (side: Side, other: Side) =>
  !!side.row.deletedAt &&
  !other.row.deletedAt &&
  !hasRivals(side.row) &&
  [side, other].every(({ makers }) => makers.length > 0) &&
  Object.keys(side.seen).every((writer) => !(writer in other.seen));

/**
 * Gives `a` or `b` itself if it holds all that the other does. An edit stamped after `now` was made under a wrong clock,
 * and loses to any other.
 */
export function joinVersions(shape: Shape, a: StoredRow, b: StoredRow, now: number): StoredRow {
  const sides = [a, b]
    .sort((x, y) => compareText(spelledOut(y), spelledOut(x)))
    .map((row) => ({ row, ...readEdits(shape, row) })) as [Side, Side];
  const [first, second] = sides;
  const withdrawn = sides.find((side, index) => isWithdrawn(side, sides[1 - index]!));
  const lives = joinGroup(first, second, 0).map((edit) =>
    withdrawn?.groups[0]!.includes(edit) ? { ...edit, at: 0 } : edit,
  );
  const existence = decided(lives, now, true);

  const erased = sides.filter(({ row }) => isErased(row));
  const stands = ({ groups }: Side) => groups[0]!.some((x) => existence.some((y) => sameEdit(x, y)));
  const staysErased = erased.length === 2 || (existence.every(isDeletion) && erased.some(stands));
  const ignored = erased[0] ?? withdrawn;
  const whole = staysErased ? erased[0] : ignored && sides.find((side) => side !== ignored);
  const groups = groupsOf(shape).map((names, index) => {
    if (index === 0) return existence;
    const readable = shape.fields.some((field) => names.includes(field.name) && isReadable(field));
    return whole?.groups[index] ?? decided(joinGroup(first, second, index), now, readable);
  });

  const makers = distinct(sides.flatMap((side) => side.makers));
  const seen = seenByEither(first.seen, second.seen);
  const values: Content = Object.assign({}, ...groups.map(([winner]) => winner!.values));
  // A part that either side deleted for its own sake must not come back with its owner.
  for (const { name, owner, column, blank } of staysErased ? shape.fields : [])
    if (owner && sides.some((side) => stands(side) && !(isErased(side.row) && side.row[name] === values[name])))
      values[name] = column.notNull ? blank : null;
  const joined = writeEdits(shape, { makers: [], seen, groups });
  const ahead = sides.find(
    (side) =>
      isErased(side.row) === staysErased &&
      sameValues(values, side.row) &&
      writeEdits(shape, { ...side, makers: [] }) === joined,
  );
  if (ahead) return ahead.row;

  const [earlier, later] = [a.updatedAt, b.updatedAt].sort() as [string, string];
  const row = {
    ...first.row,
    ...values,
    createdAt: sides.flatMap((side) => (side === withdrawn ? [] : side.row.createdAt)).sort()[0]!,
    updatedAt: Date.parse(later) > now && earlier > a.createdAt && earlier > b.createdAt ? earlier : later,
    edits: writeEdits(shape, { makers, seen, groups }),
  };
  // Deleted for ever here and changed there, it waits in "Recently deleted" for an answer.
  return isErased(row) && !staysErased ? { ...row, deletedAt: later } : row;
}
