import { bookByNumber, chapterCount } from './books';
import {
  adjacentChapter,
  adjacentVerse,
  bookOf,
  chapterEnd,
  chapterOf,
  chapterStart,
  parseVerseId,
  rowKey,
  toVerseId,
  verseKey,
  type VerseKey,
} from './verseKey';

/** Both ends are included, and each names a row (see `rowKey`). */
export interface VerseRange {
  start: VerseKey;
  end: VerseKey;
}

export interface Passage extends VerseRange {
  /** Cited by chapter (`PSA.23`) and not by verse (`PSA.23.1-PSA.23.6`). */
  wholeChapters: boolean;
}

export function versePassage(start: VerseKey, end: VerseKey = start): Passage {
  return { start: rowKey(start), end: rowKey(end), wholeChapters: false };
}

/** The whole chapters that hold these verses. */
export function chapterPassage(start: VerseKey, end: VerseKey = start): Passage {
  return { start: chapterStart(start), end: chapterEnd(end), wholeChapters: true };
}

export function bookPassage(book: number): Passage {
  return chapterPassage(verseKey(book, 1, 1), verseKey(book, chapterCount(book), 1));
}

export const containsVerse = (range: VerseRange, key: VerseKey): boolean =>
  range.start <= key && key <= range.end;
export const rangesOverlap = (a: VerseRange, b: VerseRange): boolean =>
  a.start <= b.end && b.start <= a.end;

/** The first verse of each chapter that the range touches. */
export function chaptersOf(range: VerseRange): VerseKey[] {
  const chapters: VerseKey[] = [];
  let key: VerseKey | undefined = chapterStart(range.start);
  for (; key !== undefined && key <= range.end; key = adjacentChapter(key, 1)) chapters.push(key);
  return chapters;
}

/** Every row of the range, in order. */
export function versesOf(range: VerseRange): VerseKey[] {
  const verses: VerseKey[] = [];
  let key: VerseKey | undefined = range.start;
  for (; key !== undefined && key <= range.end; key = adjacentVerse(key, 1)) verses.push(key);
  return verses;
}

/** Joins neighbouring verses into ranges, in Bible order. */
export function verseRuns(keys: readonly VerseKey[]): Passage[] {
  const runs: Passage[] = [];
  for (const key of [...new Set(keys)].sort((a, b) => a - b)) {
    const run = runs[runs.length - 1];
    if (run && adjacentVerse(run.end, 1) === key) run.end = key;
    else runs.push(versePassage(key));
  }
  return runs;
}

const toChapterId = (key: VerseKey): string =>
  `${bookByNumber(bookOf(key)).code}.${chapterOf(key)}`;

/** `PSA.23`, `JHN.3.16`, `ROM.8.28-ROM.8.30` or `MAT.5-MAT.7`. */
export function toPassageId(passage: Passage): string {
  const spell = passage.wholeChapters ? toChapterId : toVerseId;
  const [start, end] = [spell(passage.start), spell(passage.end)];
  return start === end ? start : `${start}-${end}`;
}

export function parsePassageId(id: string): Passage | undefined {
  const ends = id.split('-');
  const wholeChapters = ends.every(end => end.split('.').length === 2);
  const keys = ends.map(end => parseVerseId(wholeChapters ? `${end}.1` : end));
  const [start, end] = [keys[0], keys[keys.length - 1]];
  if (ends.length > 2 || start === undefined || end === undefined || end < start) return undefined;
  return wholeChapters ? chapterPassage(start, end) : versePassage(start, end);
}
