import { containsVerse, type VerseRange } from '../bible/passage';
import type { VerseKey } from '../bible/verseKey';

export interface Candidate {
  key: VerseKey;
  pairs: readonly string[];
}

export interface AlignmentHints {
  /** How rare a syllable pair is in the whole Bible. */
  rarity: (pair: string) => number;
  crossReferences: readonly { from: VerseKey; to: VerseRange }[];
  /** The marked ranges, when both panes hold one. */
  focus?: Record<'a' | 'b', VerseRange>;
}

/** Two verses that say the same, by their indexes. */
export interface Match {
  a: number;
  b: number;
  score: number;
}

const CROSS_REFERENCE_BONUS = 0.06;
const FOCUS_BONUS = 0.1;
const NEIGHBOUR_SHARE = 0.3;
const LEAST_LIKENESS = 0.015;
const LEAST_SCORE = 0.125;
/** A verse joins a partner that prefers another only with this share of the other's likeness. */
const LEAST_SHARE_OF_RIVAL = 0.2;
const LEAST_SECOND_LIKENESS = 0.05;

/** Shared rare syllable pairs, measured so that a verse can also match part of a longer one. */
function likeness(a: readonly Candidate[], b: readonly Candidate[], hints: AlignmentHints) {
  const mass = ({ pairs }: Candidate): number => pairs.reduce((sum, p) => sum + hints.rarity(p), 0);
  const holders = new Map<string, number[]>();
  for (const [j, { pairs }] of b.entries()) {
    for (const pair of pairs) if (!holders.get(pair)?.push(j)) holders.set(pair, [j]);
  }
  const massOfB = b.map(mass);
  return a.map(verse => {
    const shared = new Float32Array(b.length);
    for (const pair of verse.pairs) {
      for (const j of holders.get(pair) ?? []) shared[j] = (shared[j] ?? 0) + hints.rarity(pair);
    }
    const own = mass(verse);
    return shared.map((weight, j) => {
      const other = massOfB[j] ?? 0;
      return weight && weight / (Math.min(own, other) * 0.7 + Math.max(own, other) * 0.3);
    });
  });
}

/**
 * Each verse's best partner on the other side, best first. A pair gains from its neighbours'
 * likeness, but nothing holds the pairs to one order: Gospels rearrange their material.
 */
export function alignVerses(
  a: readonly Candidate[],
  b: readonly Candidate[],
  hints: AlignmentHints,
): Match[] {
  const alike = likeness(a, b, hints);
  const at = (i: number, j: number): number => alike[i]?.[j] ?? 0;
  const linked = new Set<string>();
  for (const { from, to } of hints.crossReferences) {
    for (let key = to.start; key <= Math.min(to.end, to.start + 3); key++) {
      linked.add(`${from} ${key}`).add(`${key} ${from}`);
    }
  }
  const { focus } = hints;
  const support = (i: number, j: number, step: number): number =>
    Math.max(at(i + step, j + step), 0.7 * at(i + step, j), 0.7 * at(i, j + step)) +
    0.5 * at(i + 2 * step, j + 2 * step);

  const bestOfA = new Map<number, Match>();
  const bestOfB = new Map<number, Match>();
  for (const [i, { key }] of a.entries()) {
    for (let j = 0; j < b.length; j++) {
      if (at(i, j) < LEAST_LIKENESS) continue;
      const other = b[j]?.key ?? 0;
      const focused = focus && containsVerse(focus.a, key) && containsVerse(focus.b, other);
      const score =
        at(i, j) +
        NEIGHBOUR_SHARE * (support(i, j, -1) + support(i, j, 1)) +
        (linked.has(`${key} ${other}`) ? CROSS_REFERENCE_BONUS : -CROSS_REFERENCE_BONUS) +
        (focused ? FOCUS_BONUS : 0);
      if (score < LEAST_SCORE) continue;
      const match = { a: i, b: j, score };
      if (score > (bestOfA.get(i)?.score ?? 0)) bestOfA.set(i, match);
      if (score > (bestOfB.get(j)?.score ?? 0)) bestOfB.set(j, match);
    }
  }
  const holds = (match: Match): boolean =>
    [bestOfA.get(match.a), bestOfB.get(match.b)].every(
      (rival = match) =>
        rival === match ||
        at(match.a, match.b) >=
          Math.max(LEAST_SECOND_LIKENESS, LEAST_SHARE_OF_RIVAL * at(rival.a, rival.b)),
    );
  return [...new Set([...bestOfA.values(), ...bestOfB.values()])]
    .filter(holds)
    .sort((x, y) => y.score - x.score);
}
