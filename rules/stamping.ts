// What a write on this phone does to a row's `edits`.
import type { Shape, StoredRow } from '@/schema/recordTable';

import {
  groupsOf,
  isBlank,
  isErased,
  phoneOf,
  readEdits,
  rivalsIn,
  sameValues,
  seenByEither,
  valuesIn,
  writeEdits,
  type Edit,
  type EditKind,
  type Edits,
} from './edits';

/** What a write means, beyond its values. */
export interface Intent {
  kind?: EditKind;
  /** A new record takes the id of a deleted one. */
  anew?: boolean;
  /** It ends the row's conflicts. Any other write leaves them open, unless it comes to say the same. */
  settles?: boolean;
  /** Values to set aside as a conflict, each for one whole group. */
  rivals?: Pick<Edit, 'at' | 'values'>[];
  /** A version that this one replaces too, although the book no longer holds it. */
  overrules?: StoredRow;
}

const lastNumber = (seen: Edits['seen']) => Math.max(0, ...Object.values(seen));

/** The `edits` of `row`, which `by` writes over `old`. */
export function editsAfter(shape: Shape, old: StoredRow, row: StoredRow, by: string, at: number, intent: Intent) {
  const before = readEdits(shape, old);
  const seen = intent.overrules ? seenByEither(before.seen, readEdits(shape, intent.overrules).seen) : before.seen;
  const own = lastNumber(seen) + 1;
  let number = own;
  const kind = isErased(row) && before.groups[0]!.every((edit) => edit.kind === 'undo') ? 'undo' : intent.kind;
  const takenBack = kind === 'undo' && !!row.deletedAt;
  // An edit also says that the record should be there, which makes a conflict of a delete that never saw it.
  const wanted = !kind && !row.deletedAt;

  const groups = groupsOf(shape).map((names, index) => {
    const [held, values] = [before.groups[index]!, valuesIn(row, names)];
    const rivals = rivalsIn(held);
    const settles = intent.settles || isErased(row);
    const written =
      !sameValues(values, held[0]!.values) ||
      isErased(row) ||
      takenBack ||
      (index === 0 ? wanted : isErased(old)) ||
      (settles && rivals.length > 0);
    // An undo that puts an earlier value back must stand up for it.
    const yields = kind === 'import' || takenBack || (index > 0 && isBlank(values));
    const first: Edit = written ? { by, number: own, at, values, kind: yields ? kind : undefined } : held[0]!;
    const behind = (edit: Edit) => ({ ...edit, at: Math.max(0, Math.min(edit.at, first.at - 1)) });
    const left = settles ? [] : rivals.filter((edit) => !sameValues(edit.values, values));
    const edits = written ? [first, ...left.map(behind)] : [...held];
    for (const rival of intent.rivals ?? [])
      if (names[0]! in rival.values && !edits.some((edit) => sameValues(edit.values, rival.values)))
        edits.push(behind({ by, number: ++number, at: rival.at, values: rival.values }));
    return edits;
  });
  const makers = intent.anew ? [phoneOf(by)] : before.makers;
  return writeEdits(shape, { makers, seen: { ...seen, [by]: number }, groups });
}

/** The row with every time passed through `correct`, as a version that replaces it, or `null` if none changes. */
export function withTimesCorrected(shape: Shape, row: StoredRow, by: string, correct: (time: number) => number) {
  const { makers, seen, groups } = readEdits(shape, row);
  const times = [Date.parse(row.createdAt), Date.parse(row.updatedAt), ...groups.flat().map(({ at }) => at)];
  if (times.every((time) => correct(time) === time)) return null;
  const corrected = (stamp: string) => new Date(correct(Date.parse(stamp))).toISOString();
  const edits = writeEdits(shape, {
    makers,
    seen: { ...seen, [by]: lastNumber(seen) + 1 },
    groups: groups.map((group) => group.map((edit) => ({ ...edit, at: correct(edit.at) }))),
  });
  const stamps = { createdAt: corrected(row.createdAt), updatedAt: corrected(row.updatedAt) };
  return { ...row, ...stamps, deletedAt: row.deletedAt && corrected(row.deletedAt), edits };
}
