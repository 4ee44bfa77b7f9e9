/** Edits of order and nesting. One that does not apply returns the points that it was given. */
import range from 'lodash/range';
import type { Points } from './points';
import { MAX_LEVEL } from './sections';
import {
  branchEnd,
  changed,
  parentOf,
  pointAt,
  previousSibling,
  ROOT,
  settle,
  spliced,
  verseBefore,
} from './tree';

function shiftBranch(points: Points, index: number, step: 1 | -1): Points {
  const end = branchEnd(points, index);
  const branch = points.slice(index, end).map(p => changed(p, { level: p.level + step }));
  return spliced(points, index, end, branch);
}

export function indentPoint(points: Points, index: number): Points {
  const branch = points.slice(index, branchEnd(points, index));
  const fits = branch.every(point => point.level < MAX_LEVEL);
  if (!fits || previousSibling(points, index) === undefined) return points;
  return settle(shiftBranch(points, index, 1));
}

/** The order of the list is kept, so later siblings pass to the point, with the parent's last verses. */
export function outdentPoint(points: Points, index: number): Points {
  const parentIndex = parentOf(points, index);
  if (parentIndex === ROOT) return points;
  const [parent, point] = [pointAt(points, parentIndex), pointAt(points, index)];
  const leaving = points.slice(index, branchEnd(points, parentIndex));
  const takesTail = point.start > parent.start && leaving.some(p => p.end === parent.end);
  const shortened = takesTail ? changed(parent, { end: verseBefore(point.start) }) : parent;
  return settle(spliced(shiftBranch(points, index, -1), parentIndex, parentIndex + 1, [shortened]));
}

/** The places (0 to the length) where a point can stand at its own level, its present one included. */
export function placesFor(points: Points, index: number): number[] {
  const { level } = pointAt(points, index);
  const end = branchEnd(points, index);
  return range(points.length + 1).filter(place => {
    if (place > index && place <= end) return false;
    return (points[place - 1]?.level ?? -1) >= level - 1 && (points[place]?.level ?? 0) <= level;
  });
}

/** Moves a point, with its sub-points and its verses, to one of `placesFor`. */
export function movePoint(points: Points, index: number, place: number): Points {
  if (place === index || !placesFor(points, index).includes(place)) return points;
  const end = branchEnd(points, index);
  const at = place < index ? place : place - (end - index);
  return settle(spliced(spliced(points, index, end, []), at, at, points.slice(index, end)));
}

export function movePointBy(points: Points, index: number, step: 1 | -1): Points {
  const places = placesFor(points, index);
  return movePoint(points, index, places[places.indexOf(index) + step] ?? index);
}
