/** Ways to begin an outline other than from nothing. */
import { rangesOverlap, type VerseRange } from '../bible/passage';
import type { OutlineItem } from '../records';
import { toPoints, type Point, type Points } from './points';
import { scopePassage, type OutlineScope } from './scope';
import { changed, pointAt, settle, unusedId, verseBefore } from './tree';

/**
 * Blank points on the bundled boundaries (level 1 a section, level 2 a part of one). A chapter that
 * is all one section is divided by that section's parts.
 */
export function suggestPoints(
  sections: readonly (VerseRange & { level: number })[],
  scope: OutlineScope,
): Point[] {
  const whole = scopePassage(scope);
  const inScope = sections.filter(section => rangesOverlap(section, whole));
  const main = inScope.filter(section => section.level === 1);
  const parts = inScope.filter(section => section.level > 1);
  const chosen = main.length <= 1 && parts.length > 0 ? parts : main;
  const later = chosen.map(({ start }) => start).filter(start => start > whole.start);
  const starts = [whole.start, ...new Set(later)];
  return starts.map((start, id) => {
    const next = starts[id + 1];
    return { id, heading: '', start, end: next ? verseBefore(next) : whole.end, level: 0 };
  });
}

/** The main points of a book's chapter outlines, given in the chapters' order. */
export const pointsFromChapters = (chapters: readonly (readonly OutlineItem[])[]): Point[] =>
  chapters
    .flatMap(toPoints)
    .filter(point => point.level === 0)
    .map((point, id) => ({ ...point, id }));

export const appendPoints = (points: readonly Point[], added: readonly Point[]): Point[] => {
  const firstId = unusedId(points);
  return settle([...points, ...added.map((point, index) => ({ ...point, id: firstId + index }))]);
};

/** Whether two outlines read the same, whatever their points' ids. */
export const sameOutline = (a: Points, b: Points): boolean =>
  a.length === b.length && a.every((point, index) => changed(point, pointAt(b, index)) === point);

/** Putting the same outline in its own place is no edit. */
export const replacePoints = (points: Points, fresh: Points): Points =>
  sameOutline(points, fresh) ? points : appendPoints(points, fresh).slice(points.length);

const HINT_LENGTH = 14;

/** The first few words of a verse. */
export function openingWords(text: string): string {
  const cut = text.indexOf(' ', HINT_LENGTH);
  return cut === -1 ? text : `${text.slice(0, cut)}…`;
}
