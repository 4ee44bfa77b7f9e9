import type { Language } from '../language';
import table from './books.json';

export interface Book {
  /** 1–66, in canonical order. */
  number: number;
  /** The USFM code, such as `JHN`. */
  code: string;
  name: Record<Language, string>;
  koShort: string;
  testament: 'old' | 'new';
  /** The last verse number of each chapter, in the KRV's numbering. */
  verseCounts: readonly number[];
}

const OLD_TESTAMENT_BOOKS = 39;
export const PSALMS = 19;

export const BOOKS: readonly Book[] = table.map((row, index) => ({
  number: index + 1,
  code: row.code,
  name: { ko: row.ko, en: row.en },
  koShort: row.koShort,
  testament: index < OLD_TESTAMENT_BOOKS ? 'old' : 'new',
  verseCounts: row.verseCounts.split(' ').map(Number),
}));

const booksByCode = new Map(BOOKS.map(book => [book.code, book]));

export function bookByCode(code: string): Book | undefined {
  return booksByCode.get(code);
}

export function bookByNumber(number: number): Book {
  const book = BOOKS[number - 1];
  if (!book) throw new RangeError(`There is no book number ${number}`);
  return book;
}

export function chapterCount(book: number): number {
  return bookByNumber(book).verseCounts.length;
}

/** Zero for a chapter that the book lacks. */
export function verseCount(book: number, chapter: number): number {
  return BOOKS[book - 1]?.verseCounts[chapter - 1] ?? 0;
}
