import { BOOKS, bookByCode, bookByNumber, chapterCount, verseCount } from './books';

/** A verse as one sortable number: John 3:16 is 43_003_016. */
export type VerseKey = number;
/** A verse as records and links spell it: `JHN.3.16`. */
export type VerseId = string;

export const verseKey = (book: number, chapter: number, verse: number): VerseKey =>
  book * 1_000_000 + chapter * 1000 + verse;
export const bookOf = (key: VerseKey): number => Math.floor(key / 1_000_000);
export const chapterOf = (key: VerseKey): number => Math.floor(key / 1000) % 1000;
export const verseOf = (key: VerseKey): number => key % 1000;

/** Verses that the 1961 text prints as one row: book, chapter, first and last number. */
const COMBINED_VERSES: readonly (readonly [string, number, number, number])[] = [
  ['DEU', 6, 18, 19],
  ['DEU', 15, 4, 5],
  ['DEU', 30, 9, 10],
  ['JOS', 2, 12, 13],
  ['1SA', 30, 30, 31],
  ['1CH', 16, 12, 13],
  ['JOB', 31, 33, 34],
  ['JOB', 35, 10, 11],
  ['PSA', 92, 1, 3],
  ['PSA', 105, 5, 6],
  ['ISA', 7, 8, 9],
  ['ISA', 30, 1, 2],
  ['ISA', 48, 1, 2],
  ['JER', 21, 1, 2],
  ['JER', 32, 3, 5],
  ['JER', 33, 10, 11],
  ['EZK', 24, 4, 5],
  ['EZK', 25, 2, 3],
  ['ACT', 15, 25, 26],
  ['ROM', 9, 1, 2],
];

const combinedRows = new Map<VerseKey, { first: VerseKey; last: VerseKey }>();
for (const [code, chapter, first, last] of COMBINED_VERSES) {
  const base = verseKey(bookByCode(code)?.number ?? 0, chapter, 0);
  const row = { first: base + first, last: base + last };
  for (let key = row.first; key <= row.last; key++) combinedRows.set(key, row);
}

/** The key that names the row holding this verse: Romans 9:2 gives Romans 9:1. */
export const rowKey = (key: VerseKey): VerseKey => combinedRows.get(key)?.first ?? key;
/** The last verse number that this verse's row covers: Romans 9:1 gives Romans 9:2. */
export const rowLastKey = (key: VerseKey): VerseKey => combinedRows.get(key)?.last ?? key;

function verseExists(book: number, chapter: number, verse: number): boolean {
  return Number.isInteger(verse) && verse >= 1 && verse <= verseCount(book, chapter);
}

export function isVerseKey(key: unknown): key is VerseKey {
  return typeof key === 'number' && verseExists(bookOf(key), chapterOf(key), verseOf(key));
}

export function toVerseId(key: VerseKey): VerseId {
  return `${bookByNumber(bookOf(key)).code}.${chapterOf(key)}.${verseOf(key)}`;
}

/** The row that an id names, or nothing for an id that is malformed or outside the Bible. */
export function parseVerseId(id: string): VerseKey | undefined {
  const [, code = '', chapter, verse] = /^(\w{3})\.(\d{1,3})\.(\d{1,3})$/.exec(id) ?? [];
  const book = bookByCode(code)?.number;
  if (!book || !verseExists(book, Number(chapter), Number(verse))) return undefined;
  return rowKey(verseKey(book, Number(chapter), Number(verse)));
}

/** For ids that were validated when they were stored. */
export function fromVerseId(id: VerseId): VerseKey {
  const key = parseVerseId(id);
  if (key === undefined) throw new RangeError(`"${id}" is not a verse`);
  return key;
}

export const chapterStart = (key: VerseKey): VerseKey => key - verseOf(key) + 1;
export const chapterEnd = (key: VerseKey): VerseKey =>
  rowKey(key - verseOf(key) + verseCount(bookOf(key), chapterOf(key)));
export const sameChapter = (a: VerseKey, b: VerseKey): boolean =>
  chapterStart(a) === chapterStart(b);

/** The first verse of the next or previous chapter, across books; nothing past either end. */
export function adjacentChapter(key: VerseKey, step: 1 | -1): VerseKey | undefined {
  const chapter = chapterOf(key) + step;
  if (verseCount(bookOf(key), chapter) > 0) return verseKey(bookOf(key), chapter, 1);
  const book = bookOf(key) + step;
  if (book < 1 || book > BOOKS.length) return undefined;
  return verseKey(book, step === 1 ? 1 : chapterCount(book), 1);
}

/** The next or previous row, across chapters and books; nothing past either end. */
export function adjacentVerse(key: VerseKey, step: 1 | -1): VerseKey | undefined {
  const neighbour = step === 1 ? rowLastKey(key) + 1 : rowKey(key) - 1;
  if (isVerseKey(neighbour)) return rowKey(neighbour);
  const chapter = adjacentChapter(key, step);
  return chapter === undefined || step === 1 ? chapter : chapterEnd(chapter);
}
