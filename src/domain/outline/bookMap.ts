import groupBy from 'lodash/groupBy';
import { bookPassage, chaptersOf, rangesOverlap, type VerseRange } from '../bible/passage';
import { chapterOf, type VerseKey } from '../bible/verseKey';
import type { Language } from '../language';
import type { OutlineItem } from '../records';
import { findNotices } from './notices';
import { numberPoints, toPoints, type NumberedPoint } from './points';

export type BookMapRow =
  | { kind: 'section'; point: NumberedPoint }
  /** Chapters that the book's outline leaves out. */
  | { kind: 'gap'; range: VerseRange; level: number }
  | { kind: 'chapters'; chapters: { key: VerseKey; outlined: boolean }[]; level: number }
  | { kind: 'chapterPoint'; point: NumberedPoint; level: number };

/** A book's sections, each followed by its chapters and by the main points of their own outlines. */
export function bookMap(
  book: number,
  bookItems: readonly OutlineItem[],
  chapterItems: ReadonlyMap<number, readonly OutlineItem[]>,
  language: Language,
): BookMapRow[] {
  const sections = numberPoints(toPoints(bookItems), language);
  const chapterPoints = new Map(
    [...chapterItems].map(([chapter, items]) => [chapter, numberPoints(toPoints(items), language)]),
  );
  const pointsOf = (key: VerseKey): NumberedPoint[] => chapterPoints.get(chapterOf(key)) ?? [];

  function contents(range: VerseRange, level: number): BookMapRow[] {
    const keys = chaptersOf(range);
    const chapters = keys.map(key => ({ key, outlined: pointsOf(key).length > 0 }));
    const points = keys
      .flatMap(pointsOf)
      .filter(point => point.level === 0 && rangesOverlap(point, range));
    return [
      { kind: 'chapters', chapters, level },
      ...points.map(point => ({ kind: 'chapterPoint' as const, point, level })),
    ];
  }

  if (sections.length === 0) return contents(bookPassage(book), 0);
  const notices = findNotices(sections, bookPassage(book));
  const gaps = groupBy(
    notices.filter(notice => notice.kind === 'gap'),
    'at',
  );
  const gapRows = (at: number): BookMapRow[] =>
    (gaps[at] ?? []).flatMap(({ range, level }) => [
      { kind: 'gap', range, level },
      ...contents(range, level),
    ]);
  const rows = sections.flatMap((point, index): BookMapRow[] => {
    const hasParts = (sections[index + 1]?.level ?? 0) > point.level;
    return [
      ...gapRows(index),
      { kind: 'section', point },
      ...(hasParts ? [] : contents(point, point.level)),
    ];
  });
  return [...rows, ...gapRows(sections.length)];
}
