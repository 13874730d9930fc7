// A row's `edits` stamp: which edit gave each group of fields its value, and which edits the row has seen. See docs/sync.md.
import { z } from 'zod';

import { EPOCH, type Content, type Shape, type StoredRow } from '@/schema/recordTable';
import { compareText } from '@/utils/collections';

import { isDerivedId } from './ids';

/** Edits that give way to others without a question: an undo to any, and an import to any but an undo. */
export const YIELDING = ['undo', 'import'] as const;
export type EditKind = (typeof YIELDING)[number];

/** One group of fields as one edit left it. */
export interface Edit {
  /** The writer and its number for this edit of the row, which together name the edit. */
  by: string;
  number: number;
  /** Milliseconds on the writer's clock, or 0 if that proved wrong. */
  at: number;
  kind?: EditKind;
  values: Content;
}

export interface Edits {
  /** The phones on which the row was entered, if that is known. */
  makers: string[];
  /** Each writer's highest number. An edit that is seen, but is not in its group, has been replaced. */
  seen: Record<string, number>;
  /** For each of `groupsOf`, the edits that nothing has replaced. The first is the one in the book. */
  groups: Edit[][];
}

/** A writer is a phone's id and then, once its book has been replaced, a suffix. */
export const PHONE_ID_LENGTH = 6;
export const phoneOf = (writer: string) => writer.slice(0, PHONE_ID_LENGTH);

/** The stamp of a row that nobody has edited. */
export const madeBy = (writer: string, kind?: EditKind) => (kind === 'import' ? `${writer}+` : writer);

/** Format 1 had no writers, so each of its versions is a writer of its own, named after its `updatedAt`. */
export const oldWriter = (updatedAt: string) => `@${Date.parse(updatedAt).toString(36)}.`;
export const isOld = ({ by }: Edit) => by.startsWith('@');

export const isErased = (row: Pick<StoredRow, 'deletedAt'>) => row.deletedAt === EPOCH;

export const isBuiltIn = (row: StoredRow) => row.updatedAt === EPOCH;

/** Whether the row is deleted is a group too, and comes first. */
export const groupsOf = (shape: Shape) => [['deletedAt'], ...shape.groups];

export const valuesIn = (row: Content, group: string[]): Content =>
  Object.fromEntries(group.map((name) => [name, row[name]!]));

/** Two deletes say the same, whenever each was made. */
export const sameValues = (a: Content, b: Content) =>
  Object.keys(a).every((name) => (name === 'deletedAt' ? !a[name] === !b[name] : a[name] === b[name]));

export const isBlank = (values: Content) => !Object.values(values).some(Boolean);

/** The edits of a group that say otherwise than the book: a conflict. */
export const rivalsIn = (group: Edit[]) => group.filter(({ values }) => !sameValues(values, group[0]!.values));

export const hasRivals = (row: Pick<StoredRow, 'edits'>) => !!row.edits?.includes('"rivals"');

export const isDeletion = ({ values }: Pick<Edit, 'values'>) => !!values.deletedAt;

const UNEDITED = /^[0-9a-z]{1,20}\+?$/;

function storedRule() {
  const writer = z.string().max(40);
  const number = z.int().min(1).max(1e12);
  const edit = z.tuple([writer, number, z.int().min(0).max(3e14), z.enum(YIELDING).optional()]);
  const values = z.record(z.string(), z.union([z.string(), z.number(), z.null()]));
  return z.object({
    makers: z.array(writer),
    seen: z.record(writer, number),
    /** The edits that are in the book, under a field of their group, or `*` for every other group. */
    from: z.record(z.string(), z.array(edit).min(1)).refine((from) => '*' in from),
    rivals: z.array(z.tuple([edit, values])).optional(),
  });
}
let rule: ReturnType<typeof storedRule> | undefined;

export type StoredEdits = z.infer<NonNullable<typeof rule>>;
export type StoredEdit = StoredEdits['from'][string][number];

export const millisecondsOf = (stamp: string) => Math.max(0, Date.parse(stamp));

/** In format 1, only an import gave a derived id to a kind of record that is typed freely. */
const wasImported = (shape: Shape, row: StoredRow) =>
  shape.alike && row.createdAt === row.updatedAt && isDerivedId(row.id);

function storedEdits(shape: Shape, row: StoredRow): StoredEdits {
  if (row.edits?.startsWith('{')) return JSON.parse(row.edits);
  const by = row.edits?.replace('+', '') ?? oldWriter(row.updatedAt);
  const yields = row.edits ? row.edits.endsWith('+') : isBuiltIn(row) || wasImported(shape, row);
  return {
    makers: row.edits ? [phoneOf(by)] : [],
    seen: row.edits ? { [by]: 1 } : { [oldWriter(row.createdAt)]: 1, [by]: 1 },
    from: { '*': [[by, 1, millisecondsOf(row.updatedAt), yields ? 'import' : undefined]] },
  };
}

export const makersOf = (shape: Shape, row: StoredRow) => storedEdits(shape, row).makers;

export function readEdits(shape: Shape, row: StoredRow): Edits {
  const { makers, seen, from, rivals = [] } = storedEdits(shape, row);
  const groups = groupsOf(shape).map((group) => {
    const edit = ([by, number, at, kind]: StoredEdit, values: Content) => ({ by, number, at, kind, values });
    // An upgrade lists, field by field, the versions that had today's value. The shortest list holds for the group.
    const [standing] = group.flatMap((name) => (from[name] ? [from[name]] : [])).sort((a, b) => a.length - b.length);
    const values = valuesIn(row, group);
    return [
      ...(standing ?? from['*']!).map((stored) => edit(stored, values)),
      ...rivals
        .filter(([, theirs]) => group.some((name) => name in theirs))
        .map(([stored, theirs]) => edit(stored, valuesIn({ ...values, ...theirs }, group))),
    ];
  });
  return { makers, seen, groups };
}

const inOrder = <Item>(items: Item[]) => items.sort((a, b) => compareText(JSON.stringify(a), JSON.stringify(b)));

/** The same edits always give the same text, so that two phones end a merge with equal rows. */
export function writeEdits(shape: Shape, { makers, seen, groups }: Edits) {
  const stored = ({ by, number, at, kind }: Edit): StoredEdit => (kind ? [by, number, at, kind] : [by, number, at]);
  const rivals = groups.flatMap(rivalsIn);
  const standing = groups.map((group) => inOrder(group.filter((edit) => !rivals.includes(edit)).map(stored)));
  const oldest = standing.reduceRight((best, edits) => (edits[0]![1] < best[0]![1] ? edits : best));
  const from: StoredEdits['from'] = { '*': oldest };
  groupsOf(shape).forEach(([name], index) => {
    if (String(standing[index]) !== String(oldest)) from[name!] = standing[index]!;
  });
  return JSON.stringify({
    makers: [...makers].sort(),
    seen: Object.fromEntries(inOrder(Object.entries(seen))),
    from,
    rivals: rivals.length > 0 ? inOrder(rivals.map((edit) => [stored(edit), edit.values])) : undefined,
  });
}

/** For a row from outside: whether its stamp can be read, and the values that it sets aside could be stored. */
export function hasSoundEdits(shape: Shape, row: StoredRow) {
  if (row.edits === null || UNEDITED.test(row.edits)) return true;
  try {
    const { rivals = [] } = (rule ??= storedRule()).parse(JSON.parse(row.edits));
    return (
      row.edits.startsWith('{') && rivals.every(([, values]) => shape.rule.safeParse({ ...row, ...values }).success)
    );
  } catch {
    return false;
  }
}

export function seenByEither(a: Edits['seen'], b: Edits['seen']) {
  const seen = new Map(Object.entries(a));
  for (const [writer, number] of Object.entries(b)) seen.set(writer, Math.max(number, seen.get(writer) ?? 0));
  return Object.fromEntries(seen);
}

/** An upgrade adds a digest to an old writer's name where it can. One without a digest stands for any of that moment. */
export const sameOldWriter = (a: string, b: string) => a.startsWith(b) || b.startsWith(a);

export const hasSeen = ({ seen }: Edits, edit: Edit) =>
  isOld(edit)
    ? Object.keys(seen).some((writer) => sameOldWriter(writer, edit.by))
    : (seen[edit.by] ?? 0) >= edit.number;
