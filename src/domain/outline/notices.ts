import sortBy from 'lodash/sortBy';
import type { VerseRange } from '../bible/passage';
import type { Points } from './points';
import { branchEnd, childrenOf, pointAt, ROOT, verseAfter, verseBefore } from './tree';

interface Remark {
  range: VerseRange;
  level: number;
  /** The place in the list that it belongs to: before the point of this index. */
  at: number;
}

/** Verses that no point of a level covers. */
export interface Gap extends Remark {
  kind: 'gap';
}

/** Verses that the point `at` shares with a sibling, which starts no later. */
export interface Overlap extends Remark {
  kind: 'overlap';
  sibling: number;
}

/** Worth pointing out, but never a fault: sermons skip verses and share them. */
export type Notice = Gap | Overlap;

function noticesUnder(points: Points, parent: number, whole: VerseRange): Notice[] {
  const children = sortBy(
    childrenOf(points, parent),
    index => pointAt(points, index).start,
    index => pointAt(points, index).end,
  );
  if (children.length === 0 && parent !== ROOT) return [];
  const { start, end } = points[parent] ?? whole;
  const level = (points[parent]?.level ?? -1) + 1;
  const notices: Notice[] = [];
  let free = start;
  let sibling = ROOT;
  for (const at of children) {
    const point = pointAt(points, at);
    const earlier = points[sibling];
    if (point.start > free) {
      notices.push({
        kind: 'gap',
        range: { start: free, end: verseBefore(point.start) },
        level,
        at,
      });
    } else if (earlier && point.start < free && earlier.start !== point.end) {
      // The last condition lets several points stand on one verse without remark.
      const range = { start: point.start, end: Math.min(point.end, earlier.end) };
      notices.push({ kind: 'overlap', range, level, at, sibling });
    }
    if (point.end >= free) [free, sibling] = [verseAfter(point.end), at];
  }
  if (free <= end) {
    notices.push({
      kind: 'gap',
      range: { start: free, end },
      level,
      at: branchEnd(points, parent),
    });
  }
  return notices;
}

export const gapsUnder = (points: Points, parent: number, whole: VerseRange): Gap[] =>
  noticesUnder(points, parent, whole).filter(notice => notice.kind === 'gap');

/** Every gap and overlap, in the order of the list. */
export function findNotices(points: Points, whole: VerseRange): Notice[] {
  const notices = [ROOT, ...points.keys()].flatMap(parent => noticesUnder(points, parent, whole));
  return sortBy(notices, 'at', notice => -notice.level);
}
