import { chapterPassage, containsVerse, rangesOverlap } from '../bible/passage';
import type { VerseKey } from '../bible/verseKey';
import type { Language } from '../language';
import type { OutlineItem } from '../records';
import { numberPoints, toPoints, type NumberedPoint, type Point } from './points';

export interface Heading extends NumberedPoint {
  source: 'book' | 'chapter';
  /** The section began in an earlier chapter. */
  continuing: boolean;
}

export type HeadingsByVerse = ReadonlyMap<VerseKey, readonly Heading[]>;

/** The sections of one outline that touch a chapter, in the outline's order. */
export function sectionsInChapter(
  items: readonly OutlineItem[],
  source: Heading['source'],
  chapterKey: VerseKey,
  language: Language,
): Heading[] {
  const chapter = chapterPassage(chapterKey);
  return numberPoints(toPoints(items), language)
    .filter(point => rangesOverlap(point, chapter))
    .map(point => ({ ...point, source, continuing: point.start < chapter.start }));
}

/** Of some sections in their outline's order, those that have none of the others beneath them. */
export const innermost = <Section extends Point>(sections: readonly Section[]): Section[] =>
  sections.filter((section, index) => (sections[index + 1]?.level ?? 0) <= section.level);

/** The headings that stand before each verse of a chapter, the book's first. */
export function chapterHeadings(
  chapterItems: readonly OutlineItem[],
  bookItems: readonly OutlineItem[],
  chapterKey: VerseKey,
  language: Language,
): HeadingsByVerse {
  const own = sectionsInChapter(chapterItems, 'chapter', chapterKey, language);
  // A book outline that was started from the chapters' outlines repeats their headings.
  const repeats = (section: Heading): boolean =>
    own.some(point => point.start === section.start && point.heading === section.heading);
  const ofBook = sectionsInChapter(bookItems, 'book', chapterKey, language);
  const headings = new Map<VerseKey, Heading[]>();
  for (const heading of [...ofBook.filter(section => !repeats(section)), ...own]) {
    const verse = heading.continuing ? chapterPassage(chapterKey).start : heading.start;
    const before = headings.get(verse);
    if (before) before.push(heading);
    else headings.set(verse, [heading]);
  }
  return headings;
}

const isCloser = (a: Heading, b: Heading): boolean => {
  if (a.source !== b.source) return a.source === 'chapter';
  return a.start === b.start ? a.level > b.level : a.start > b.start;
};

/** The innermost section that holds a verse; the chapter's own outline comes before the book's. */
export function currentSection(headings: HeadingsByVerse, verse: VerseKey): Heading | undefined {
  let current: Heading | undefined;
  for (const heading of [...headings.values()].flat()) {
    if (containsVerse(heading, verse) && (!current || isCloser(heading, current)))
      current = heading;
  }
  return current;
}
