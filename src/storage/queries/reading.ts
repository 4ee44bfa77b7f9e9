import type { VerseRange } from '../../domain/bible/passage';
import type { TranslationId, Verse } from '../../domain/bible/verse';
import { bookOf, chapterOf, fromVerseId, type VerseKey } from '../../domain/bible/verseKey';
import type { HighlightColor, Outline, PhraseMemo } from '../../domain/records';
import type { Bible } from '../bible/bible';
import type { Library } from '../library';
import { touching, touchingMaterials } from './touching';

/** A run of verses that a reflection is about, or that a material mentions. */
export interface LinkedNote extends VerseRange {
  kind: 'reflection' | 'material';
  /** Of the mention in the material's text. */
  offset: number | null;
  id: string;
  title: string;
}

export interface Reading {
  translation: TranslationId;
  range: VerseRange;
  verses: Verse[];
  /** The outlines of the range's chapters, and of their books. */
  outlines: Outline[];
  highlights: Map<VerseKey, HighlightColor>;
  bookmarked: Set<VerseKey>;
  memos: PhraseMemo[];
  links: LinkedNote[];
}

const ON_VERSES =
  'WHERE id IN (SELECT recordId FROM verse_link WHERE kind = ? AND startKey BETWEEN ? AND ?)';

export const linkedNotes = (library: Library, range: VerseRange): Promise<LinkedNote[]> =>
  library.database.all(
    `SELECT 'reflection' AS kind, id, title, startKey AS start, endKey AS end, NULL AS offset
     FROM ${touching('reflection', range)} CROSS JOIN reflection ON id = recordId
     UNION ALL
     SELECT 'material', material.id, title, startKey, endKey, iif(source = 'auto', offset, NULL)
     FROM ${touchingMaterials(range)} ORDER BY start`,
  );

/** All that a pane shows, in one read, so that nothing arrives after the first paint. */
export async function loadReading(
  bible: Bible,
  library: Library,
  translation: TranslationId,
  range: VerseRange,
): Promise<Reading> {
  const { start, end } = range;
  const [verses, outlines, highlights, bookmarks, memos, links] = await Promise.all([
    bible.verses(translation, range),
    library.select(
      'outline',
      `WHERE book BETWEEN ? AND ?
       AND (chapter IS NULL OR (book, chapter) BETWEEN (?, ?) AND (?, ?))`,
      [bookOf(start), bookOf(end), bookOf(start), chapterOf(start), bookOf(end), chapterOf(end)],
    ),
    library.select('highlight', ON_VERSES, ['highlight', start, end]),
    library.select('bookmark', ON_VERSES, ['bookmark', start, end]),
    library.select('phraseMemo', ON_VERSES, ['phraseMemo', start, end]),
    linkedNotes(library, range),
  ]);
  return {
    translation,
    range,
    verses,
    outlines,
    memos,
    links,
    highlights: new Map(highlights.map(mark => [fromVerseId(mark.verseId), mark.color])),
    bookmarked: new Set(bookmarks.filter(b => !b.wholeChapter).map(b => fromVerseId(b.verseId))),
  };
}
