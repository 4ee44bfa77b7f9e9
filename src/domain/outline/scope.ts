import { bookPassage, chapterPassage, type Passage } from '../bible/passage';
import { bookOf, chapterOf, verseKey, type VerseKey } from '../bible/verseKey';

/** What an outline is about. A null chapter means the whole book. */
export interface OutlineScope {
  book: number;
  chapter: number | null;
}

export const MAX_OUTLINE_ITEMS = 1000;

export const chapterScope = (key: VerseKey): OutlineScope => ({
  book: bookOf(key),
  chapter: chapterOf(key),
});

export const scopePassage = ({ book, chapter }: OutlineScope): Passage =>
  chapter === null ? bookPassage(book) : chapterPassage(verseKey(book, chapter, 1));
