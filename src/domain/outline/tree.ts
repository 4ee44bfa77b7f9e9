import type { VerseRange } from '../bible/passage';
import { adjacentVerse, type VerseKey } from '../bible/verseKey';
import type { Point, Points } from './points';

export const verseAfter = (key: VerseKey): VerseKey => adjacentVerse(key, 1) ?? Infinity;
export const verseBefore = (key: VerseKey): VerseKey => adjacentVerse(key, -1) ?? -Infinity;

export function pointAt(points: Points, index: number): Point {
  const point = points[index];
  if (!point) throw new RangeError(`The outline has no point ${index}`);
  return point;
}

/** Stands for the whole outline where a parent's index is asked for. */
export const ROOT = -1;

/** The index just past a point's last descendant. */
export function branchEnd(points: Points, index: number): number {
  if (index === ROOT) return points.length;
  const { level } = pointAt(points, index);
  let end = index + 1;
  while ((points[end]?.level ?? -1) > level) end++;
  return end;
}

export const descendantsOf = (points: Points, index: number): Point[] =>
  points.slice(index + 1, branchEnd(points, index));

function lastAtOrAbove(points: Points, before: number, level: number): number {
  let index = before - 1;
  while (index >= 0 && pointAt(points, index).level > level) index--;
  return index;
}

export const parentOf = (points: Points, index: number): number =>
  lastAtOrAbove(points, index, pointAt(points, index).level - 1);

export function childrenOf(points: Points, parent: number): number[] {
  const children: number[] = [];
  const end = branchEnd(points, parent);
  for (let index = parent + 1; index < end; index = branchEnd(points, index)) children.push(index);
  return children;
}

export function previousSibling(points: Points, index: number): number | undefined {
  const { level } = pointAt(points, index);
  const previous = lastAtOrAbove(points, index, level);
  return points[previous]?.level === level ? previous : undefined;
}

export function nextSibling(points: Points, index: number): number | undefined {
  const next = branchEnd(points, index);
  return points[next]?.level === pointAt(points, index).level ? next : undefined;
}

/** The point with other values, or the same object when they change nothing. */
export function changed(point: Point, values: Partial<Omit<Point, 'id'>>): Point {
  const next = { ...point, ...values };
  const same =
    next.start === point.start &&
    next.end === point.end &&
    next.level === point.level &&
    next.heading === point.heading;
  return same ? point : next;
}

export function confined(point: Point, range: VerseRange): Point {
  const within = (key: VerseKey): VerseKey => Math.min(Math.max(key, range.start), range.end);
  return changed(point, { start: within(point.start), end: within(point.end) });
}

export const spliced = (points: Points, from: number, to: number, inserted: Points): Point[] => [
  ...points.slice(0, from),
  ...inserted,
  ...points.slice(to),
];

/** Restores the two rules of nesting: no level is skipped, and a parent covers its children. */
export function settle(points: Points): Point[] {
  const settled: Point[] = [];
  const ancestors: number[] = [];
  points.forEach((point, index) => {
    while ((points[ancestors[ancestors.length - 1] ?? ROOT]?.level ?? -1) >= point.level) {
      ancestors.pop();
    }
    for (const ancestor of ancestors) {
      const parent = pointAt(settled, ancestor);
      settled[ancestor] = changed(parent, {
        start: Math.min(parent.start, point.start),
        end: Math.max(parent.end, point.end),
      });
    }
    settled.push(changed(point, { level: ancestors.length }));
    ancestors.push(index);
  });
  return settled;
}

export const unusedId = (points: Points): number =>
  points.reduce((highest, point) => Math.max(highest, point.id), -1) + 1;

export const blankPoint = (points: Points, range: VerseRange, level: number): Point => ({
  id: unusedId(points),
  heading: '',
  start: range.start,
  end: range.end,
  level,
});
