/** Edits that add or remove points. One that does not apply returns the points that it was given. */
import { containsVerse, type VerseRange } from '../bible/passage';
import type { VerseKey } from '../bible/verseKey';
import { cleanText } from '../text';
import { gapsUnder } from './notices';
import type { Points } from './points';
import {
  blankPoint,
  branchEnd,
  changed,
  childrenOf,
  confined,
  descendantsOf,
  parentOf,
  pointAt,
  previousSibling,
  ROOT,
  settle,
  spliced,
  verseAfter,
  verseBefore,
} from './tree';

export const MAX_LEVEL = 5;

export const insertPoint = (points: Points, at: number, range: VerseRange, level: number): Points =>
  settle(spliced(points, at, at, [blankPoint(points, range, level)]));

/** Ends a point before `verse` and starts a blank one there, which takes the later sub-points. */
export function splitPoint(points: Points, index: number, verse: VerseKey): Points {
  const point = pointAt(points, index);
  if (verse <= point.start || verse > point.end) return points;
  const firstHalf = { start: point.start, end: verseBefore(verse) };
  const descendants = descendantsOf(points, index);
  return settle(
    spliced(points, index, branchEnd(points, index), [
      ...[point, ...descendants].filter(p => p.start < verse).map(p => confined(p, firstHalf)),
      blankPoint(points, { start: verse, end: point.end }, point.level),
      ...descendants.filter(p => p.start >= verse),
    ]),
  );
}

/** The deepest point, down to `level`, that holds the verse; of two, the one that starts later. */
export function pointHolding(points: Points, verse: VerseKey, level: number): number {
  let holder = ROOT;
  for (let depth = 0; depth <= level; depth++) {
    const holding = childrenOf(points, holder).filter(i =>
      containsVerse(pointAt(points, i), verse),
    );
    if (holding.length === 0) break;
    holder = holding.reduce((a, b) =>
      pointAt(points, b).start > pointAt(points, a).start ? b : a,
    );
  }
  return holder;
}

/** What a tap on a verse does, for a user who is working at `level`. */
export function startSectionAt(
  points: Points,
  whole: VerseRange,
  verse: VerseKey,
  level: number,
): Points {
  if (!containsVerse(whole, verse)) return points;
  const holder = pointHolding(points, verse, level);
  const gap = gapsUnder(points, holder, whole).find(({ range }) => containsVerse(range, verse));
  return gap && gap.level <= level
    ? insertPoint(points, gap.at, { start: verse, end: gap.range.end }, gap.level)
    : splitPoint(points, holder, verse);
}

/** A blank sibling after a point, on the free verses that follow it or else on its last verse. */
export function addPointAfter(points: Points, index: number, whole: VerseRange): Points {
  const { end, level } = pointAt(points, index);
  const free = gapsUnder(points, parentOf(points, index), whole).find(
    gap => gap.range.start === verseAfter(end),
  );
  return insertPoint(points, branchEnd(points, index), free?.range ?? { start: end, end }, level);
}

export function addSubPoint(points: Points, index: number): Points {
  const parent = pointAt(points, index);
  if (parent.level >= MAX_LEVEL) return points;
  const lastChild = childrenOf(points, index).pop();
  return lastChild === undefined
    ? insertPoint(points, index + 1, parent, parent.level + 1)
    : addPointAfter(points, lastChild, parent);
}

/** Joins a point to the sibling before it, keeping both headings and all sub-points. */
export function mergeWithPrevious(points: Points, index: number): Points {
  const previous = previousSibling(points, index);
  if (previous === undefined) return points;
  const [first, second] = [pointAt(points, previous), pointAt(points, index)];
  const headings = new Set([first.heading, second.heading].map(cleanText).filter(Boolean));
  const merged = changed(first, {
    heading: [...headings].join(' / '),
    start: Math.min(first.start, second.start),
    end: Math.max(first.end, second.end),
  });
  return spliced(points, previous, index + 1, [merged, ...descendantsOf(points, previous)]);
}

/** Sub-points stay, a level higher. A blank point hands its verses back to the one that it was cut from. */
export function removePoint(points: Points, index: number): Points {
  const point = pointAt(points, index);
  const previous = points[previousSibling(points, index) ?? ROOT];
  if (!cleanText(point.heading) && previous && verseAfter(previous.end) === point.start) {
    return mergeWithPrevious(points, index);
  }
  const promoted = descendantsOf(points, index).map(p => changed(p, { level: p.level - 1 }));
  return spliced(points, index, branchEnd(points, index), promoted);
}

export const setHeading = (points: Points, index: number, heading: string): Points =>
  spliced(points, index, index + 1, [changed(pointAt(points, index), { heading })]);
