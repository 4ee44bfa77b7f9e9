import compact from 'lodash/compact';
import { rangesOverlap } from '../bible/passage';
import { rangeOf, type Verse } from '../bible/verse';
import { adjacentVerse, type VerseKey } from '../bible/verseKey';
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

/** Each paired verse of a side, cut down to the words that its own partners lack. */
function unmatchedWords(paired: readonly PairedRow[], side: Side): Map<VerseKey, Verse> {
  const verses = paired.flatMap(row => {
    const differences = new Map(differencesFrom(row[side], row[otherSide(side)]));
    return row[side].map(verse => {
      const words = differences.get(verse.key)?.map(word => verse.text.slice(word.start, word.end));
      return { ...verse, title: '', text: words?.join(' ') ?? '' };
    });
  });
  return new Map(verses.map(verse => [verse.key, verse]));
}

/**
 * Verses without a partner get no marks: everything in them would differ. Two passages break their
 * verses in different places, so words left over just before or after the partner count as there.
 */
export function markDifferences(comparison: Comparison, side: Side): Map<VerseKey, Difference[]> {
  if (comparison.relation !== 'parallel') return new Map();
  const paired = comparison.rows.filter(row => row.a.length > 0 && row.b.length > 0);
  const leftOver = unmatchedWords(paired, otherSide(side));
  const beside = (verse: Verse | undefined, step: 1 | -1): Verse | undefined =>
    verse && leftOver.get(adjacentVerse(verse.key, step) ?? 0);
  return new Map(
    paired.flatMap(row => {
      const partners = row[otherSide(side)];
      const near = [beside(partners[0], -1), ...partners, beside(partners[partners.length - 1], 1)];
      return differencesFrom(row[side], compact(near));
    }),
  );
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
