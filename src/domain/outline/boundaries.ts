/** Edits of ranges. One that does not apply returns the points that it was given. */
import { containsVerse, rangesOverlap, type VerseRange } from '../bible/passage';
import { adjacentChapter, chapterEnd, chapterStart, type VerseKey } from '../bible/verseKey';
import type { Points } from './points';
import {
  branchEnd,
  changed,
  confined,
  descendantsOf,
  nextSibling,
  parentOf,
  pointAt,
  previousSibling,
  ROOT,
  settle,
  spliced,
  verseAfter,
  verseBefore,
} from './tree';

export type Edge = 'start' | 'end';

export interface EdgeStep {
  edge: Edge;
  step: 1 | -1;
  unit: 'verse' | 'chapter';
}

/** Gives a point a range. Its sub-points are kept inside it, and its parents grow to cover it. */
export function setRange(points: Points, index: number, { start, end }: VerseRange): Points {
  const point = changed(pointAt(points, index), { start, end });
  const descendants = descendantsOf(points, index).map(p => confined(p, point));
  return settle(spliced(points, index, branchEnd(points, index), [point, ...descendants]));
}

/** Whether a range would leave one of the point's sub-points with none of its verses. */
export const strandsSubPoint = (points: Points, index: number, range: VerseRange): boolean =>
  descendantsOf(points, index).some(point => !rangesOverlap(point, range));

/** Moves one edge of a point, and of the sub-points that share it. */
function withEdge(points: Points, index: number, edge: Edge, to: VerseKey): Points {
  const point = pointAt(points, index);
  const range = { ...point, [edge]: to };
  if (range.start > range.end) return points;
  const branch = [point, ...descendantsOf(points, index)].map(p =>
    confined(p[edge] === point[edge] ? changed(p, { [edge]: to }) : p, range),
  );
  return spliced(points, index, index + branch.length, branch);
}

/** A neighbour that touched the edge follows it, unless that would leave the neighbour no verse. */
function moveEdge(points: Points, index: number, edge: Edge, to: VerseKey): Points {
  const [beyond, sibling, facing] =
    edge === 'end'
      ? ([verseAfter, nextSibling, 'start'] as const)
      : ([verseBefore, previousSibling, 'end'] as const);
  const neighbour = sibling(points, index);
  let moved = withEdge(points, index, edge, to);
  if (
    neighbour !== undefined &&
    pointAt(points, neighbour)[facing] === beyond(pointAt(points, index)[edge])
  ) {
    moved = withEdge(moved, neighbour, facing, beyond(to));
  }
  const parent = parentOf(points, index);
  const outgrown = parent !== ROOT && !containsVerse(pointAt(points, parent), to);
  return outgrown ? moveEdge(moved, parent, edge, to) : moved;
}

function steppedVerse(from: VerseKey, { edge, step, unit }: EdgeStep): VerseKey | undefined {
  if (unit === 'verse') return step === 1 ? verseAfter(from) : verseBefore(from);
  const chapterEdge = edge === 'start' ? chapterStart : chapterEnd;
  if ((chapterEdge(from) - from) * step > 0) return chapterEdge(from);
  const chapter = adjacentChapter(from, step);
  return chapter === undefined ? undefined : chapterEdge(chapter);
}

export function stepEdge(points: Points, index: number, whole: VerseRange, move: EdgeStep): Points {
  const point = pointAt(points, index);
  const to = steppedVerse(point[move.edge], move);
  const room =
    move.edge === 'start' ? { ...whole, end: point.end } : { ...whole, start: point.start };
  if (to === undefined || !containsVerse(room, to)) return points;
  return settle(moveEdge(points, index, move.edge, to));
}
