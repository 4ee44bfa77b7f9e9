import startCase from 'lodash/startCase';
import type { Language } from '../language';
import { bookByNumber, PSALMS } from './books';
import type { Passage } from './passage';
import { bookOf, chapterOf, rowLastKey, sameChapter, verseOf, type VerseKey } from './verseKey';

/** Korean counts Psalms in 편 and every other book in 장. */
export const chapterCounter = (book: number): string => (book === PSALMS ? '편' : '장');

export const bookName = (book: number, language: Language): string =>
  bookByNumber(book).name[language];

function shortBookName(book: number, language: Language): string {
  const { koShort, name, code } = bookByNumber(book);
  if (language === 'ko') return koShort;
  return name.en.length <= 'James'.length ? name.en : startCase(code.toLowerCase());
}

const span = (from: string | number, to: string | number): string =>
  from === to ? `${from}` : `${from}–${to}`;
const chapterAndVerse = (key: VerseKey): string => `${chapterOf(key)}:${verseOf(key)}`;

/** The numbers of a passage within one book: `8:28–30`, `52:13–53:12`, `6–8장`. */
export function formatNumbers(passage: Passage, language: Language): string {
  const { start } = passage;
  const end = rowLastKey(passage.end);
  if (passage.wholeChapters) {
    const counter = language === 'ko' ? chapterCounter(bookOf(start)) : '';
    return span(chapterOf(start), chapterOf(end)) + counter;
  }
  return sameChapter(start, end)
    ? `${chapterOf(start)}:${span(verseOf(start), verseOf(end))}`
    : span(chapterAndVerse(start), chapterAndVerse(end));
}

/** `로마서 8:28–30`, `시편 23편`, `Matthew 5–7`. */
export function formatPassage(passage: Passage, language: Language, nameOf = bookName): string {
  const cite = (part: Passage): string =>
    `${nameOf(bookOf(part.start), language)} ${formatNumbers(part, language)}`;
  if (bookOf(passage.start) === bookOf(passage.end)) return cite(passage);
  return span(cite({ ...passage, end: passage.start }), cite({ ...passage, start: passage.end }));
}

/** `롬 8:28–30`. */
export const formatShort = (passage: Passage, language: Language): string =>
  formatPassage(passage, language, shortBookName);

const NARROW_TITLE_LENGTH = { ko: 11, en: 12 };

/** For a phone's header, where cutting a long citation would lose its numbers. */
export function formatNarrow(passage: Passage, language: Language): string {
  const full = formatPassage(passage, language);
  const fits = full.length <= NARROW_TITLE_LENGTH[language];
  return fits ? full : formatShort(passage, language);
}
