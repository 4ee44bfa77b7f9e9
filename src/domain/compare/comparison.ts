import { rangesOverlap } from '../bible/passage';
import { rangeOf } from '../bible/verse';
import type { VerseKey } from '../bible/verseKey';
import { otherSide, type Side } from '../panes';
import type { Match } from './align';
import { differencesFrom, type Difference } from './differences';
import type { PairedRow } from './rows';
import type { SharedWord } from './sharedWords';

/** A side with more verses than this is not aligned. */
export const MAX_COMPARED_VERSES = 1200;

export interface Comparison {
  relation: 'parallel' | 'unrelated' | 'languagesDiffer' | 'tooLong';
  /** Pairs of partners, best first. */
  matches: Record<Side, VerseKey>[];
  rows: PairedRow[];
  sharedWords: SharedWord[];
}

/** A place in a pane: a verse, and how much of it has scrolled out of view. */
export interface ReadingPoint {
  verse: VerseKey;
  fraction: number;
}

/** The same verses on both sides, which may be numbered and joined differently. */
export function matchByKey({ a, b }: PairedRow): Match[] {
  const others = b.map(rangeOf);
  return a
    .map(rangeOf)
    .flatMap((own, i) =>
      others.flatMap((other, j) => (rangesOverlap(own, other) ? [{ a: i, b: j, score: 1 }] : [])),
    );
}

/** Verses without a partner get no marks: everything in them would differ. */
export function markDifferences(comparison: Comparison, side: Side): Map<VerseKey, Difference[]> {
  const paired = comparison.rows.filter(row => row.a.length > 0 && row.b.length > 0);
  if (comparison.relation !== 'parallel') return new Map();
  return new Map(paired.flatMap(row => differencesFrom(row[side], row[otherSide(side)])));
}

/** Where the other pane belongs when this one is at a point; nowhere for a partnerless verse. */
export function partnerPoint(
  rows: readonly PairedRow[],
  side: Side,
  { verse, fraction }: ReadingPoint,
): ReadingPoint | undefined {
  const row = rows.find(paired => paired[side].some(({ key }) => key === verse));
  if (!row) return undefined;
  const progress = (row[side].findIndex(({ key }) => key === verse) + fraction) / row[side].length;
  const position = progress * row[otherSide(side)].length;
  const partner = row[otherSide(side)][Math.floor(position)];
  return partner && { verse: partner.key, fraction: position % 1 };
}
