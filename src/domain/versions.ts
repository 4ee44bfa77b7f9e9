import type { RecordStamp, Version, VersionVector } from './records';

const covers = (later: VersionVector, earlier: VersionVector): boolean =>
  Object.entries(earlier).every(([writer, edits]) => (later[writer] ?? 0) >= edits);

export const spellVector = (vector: VersionVector): string =>
  Object.entries(vector)
    .map(entry => entry.join(':'))
    .sort()
    .join();

/**
 * Whether `later` is `earlier`, or was written in knowledge of it. Time must agree with the vectors:
 * in a format-1 database that was copied, both copies counted under one name.
 */
export function includes(later: RecordStamp, earlier: RecordStamp): boolean {
  if (!covers(later.vector, earlier.vector)) return false;
  return covers(earlier.vector, later.vector)
    ? later.updatedAt === earlier.updatedAt
    : later.updatedAt > earlier.updatedAt;
}

/** The last `updatedAt` wins, and a tie goes the same way on every device. */
export const winsOver = (one: RecordStamp, other: RecordStamp): boolean =>
  one.updatedAt === other.updatedAt
    ? spellVector(one.vector) > spellVector(other.vector)
    : one.updatedAt > other.updatedAt;

/** The stamp of an edit that replaces all of `known`, whatever the clock says. */
export function stampAfter(
  known: readonly RecordStamp[],
  writer: string,
  now: number,
): Pick<RecordStamp, 'updatedAt' | 'vector'> {
  const vector: Record<string, number> = {};
  for (const [name, edits] of known.flatMap(version => Object.entries(version.vector))) {
    vector[name] = Math.max(vector[name] ?? 0, edits);
  }
  vector[writer] = (vector[writer] ?? 0) + 1;
  return { vector, updatedAt: Math.max(now, ...known.map(version => version.updatedAt + 1)) };
}

/** All that must be kept of a deleted record, so that a late copy of it cannot bring it back. */
export const toStub = ({ kind, id, updatedAt, vector }: Version): Version =>
  ({ kind, id, updatedAt, vector, deleted: true }) as Version;
