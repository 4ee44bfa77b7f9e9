import { chaptersOf } from '../../../../domain/bible/passage';
import type { Verse } from '../../../../domain/bible/verse';
import { bookOf, chapterOf, chapterStart, type VerseKey } from '../../../../domain/bible/verseKey';
import type { Language } from '../../../../domain/language';
import { chapterHeadings, type HeadingsByVerse } from '../../../../domain/outline/headings';
import type { OutlineItem } from '../../../../domain/records';
import type { Reading } from '../../../../state/reader/useReading';

export interface PaneChapter {
  chapter: VerseKey;
  chapterItems: readonly OutlineItem[];
  bookItems: readonly OutlineItem[];
  headings: HeadingsByVerse;
}

/** A verse, or without one the outline card that opens its chapter. */
export interface PaneRow {
  of: PaneChapter;
  verse?: Verse;
}

export function paneChapters(
  { range, outlines }: Reading,
  language: Language,
): Map<VerseKey, PaneChapter> {
  const items = new Map(
    outlines.map(outline => [`${outline.book} ${outline.chapter}`, outline.items]),
  );
  return new Map(
    chaptersOf(range).map((chapter): [VerseKey, PaneChapter] => {
      const chapterItems = items.get(`${bookOf(chapter)} ${chapterOf(chapter)}`) ?? [];
      const bookItems = items.get(`${bookOf(chapter)} null`) ?? [];
      const headings = chapterHeadings(chapterItems, bookItems, chapter, language);
      return [chapter, { chapter, chapterItems, bookItems, headings }];
    }),
  );
}

export function paneRows(reading: Reading, language: Language): PaneRow[] {
  const chapters = paneChapters(reading, language);
  return reading.verses.flatMap(verse => {
    const of = chapters.get(chapterStart(verse.key));
    if (!of) return [];
    return verse.key === of.chapter ? [{ of }, { of, verse }] : [{ of, verse }];
  });
}
