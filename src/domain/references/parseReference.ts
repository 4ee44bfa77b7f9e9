import { chapterCount } from '../bible/books';
import { chapterPassage, type Passage } from '../bible/passage';
import { verseKey } from '../bible/verseKey';
import { scopePassage, type OutlineScope } from '../outline/scope';
import { booksMeant } from './bookNames';
import { plainSigns, readSpan, resolveSpan, type Parsed } from './grammar';

const UNREADABLE: Parsed = { problem: { code: 'unreadable' } };
const LONGEST_REFERENCE = 100;
const NAME =
  /^(?:[123]\s*(?=[a-z]{2}))?(?:[^\d\-:]|[123](?=\s*서))+?(?=\s*(?:제\s*)?\d(?!\s*서)|$)/i;
const ACROSS_BOOKS = /^(.+?)-\s*((?:[123]\s*(?=[a-z]{2})|(?!제\s*\d|v+\.?\s*\d))[a-zㄱ-힣].*)$/i;

const clean = (text: string): string => plainSigns(text.normalize('NFC')).trim();

/** The book's name at the start of a typed reference. */
export const typedBookName = (text: string): string => NAME.exec(clean(text))?.[0] ?? '';

/** "1, 2절" is the range 1-2. */
const joinNeighbours = (list: string, first: string, second: string): string =>
  Number(first) + 1 === Number(second) ? `${first}-${second}` : list;

function parseNumbers(text: string, book: number, chapter?: number): Parsed {
  // "롬 8 28" is how a colon is skipped on a phone's keyboard.
  const numbers = text
    .trim()
    .replace(/^(\d+) +(?=\d)/, '$1:')
    .replace(/(\d+)절?\s*[,·]\s*(\d+)(?=[절장]?$)/, joinNeighbours);
  const span = readSpan(numbers, 0);
  return span?.next === numbers.length ? resolveSpan(span, book, chapter) : UNREADABLE;
}

function parseInOneBook(text: string): Parsed {
  const name = typedBookName(text);
  if (!name) return UNREADABLE;
  const books = booksMeant(name).map(book => book.number);
  const [book] = books;
  if (!book) return { problem: { code: 'unknownBook', name } };
  if (books.length > 1) return { problem: { code: 'ambiguousBook', books } };
  const numbers = text.slice(name.length).trim();
  const opensBook = !numbers || (numbers === '1' && chapterCount(book) === 1);
  return opensBook
    ? { passage: chapterPassage(verseKey(book, 1, 1)) }
    : parseNumbers(numbers, book);
}

/** A reference as people type it: 롬 8:28-30, 롬8, 시 23편, 요한1서 4장, John 3:16, ㄹㅁㅅ. */
export function parseReference(typed: string): Parsed {
  if (typed.length > LONGEST_REFERENCE) return UNREADABLE;
  const text = clean(typed).replace(/^\((.*)\)$|[.,]$/, '$1');
  const [, first, second] = ACROSS_BOOKS.exec(text) ?? [];
  if (!first || !second) return parseInOneBook(text);
  const [from, to] = [parseInOneBook(first.trim()), parseInOneBook(second)];
  if (!from.passage || !to.passage) return from.problem ? from : to;
  if (to.passage.end < from.passage.start) return { problem: { code: 'reversed' } };
  const wholeChapters = from.passage.wholeChapters && to.passage.wholeChapters;
  return { passage: { start: from.passage.start, end: to.passage.end, wholeChapters } };
}

/** The passage that a query names with its numbers. A book's name alone is also just a word. */
export const passageTyped = (query: string): Passage | undefined =>
  /\d/.test(query) ? parseReference(query).passage : undefined;

/** A range within an outline's book or chapter: 1-4, 1~4절, 52:13–53:12, 6-8장, 마 5:1-12. */
export function parseRange(typed: string, scope: OutlineScope): Parsed {
  if (typed.length > LONGEST_REFERENCE) return UNREADABLE;
  const relative = parseNumbers(clean(typed), scope.book, scope.chapter ?? undefined);
  const mayNameBook = relative.problem?.code === 'unreadable' && /\d/.test(clean(typed));
  const parsed = mayNameBook ? parseReference(typed) : relative;
  if (!parsed.passage) return parsed;
  const whole = scopePassage(scope);
  const inside = parsed.passage.start >= whole.start && parsed.passage.end <= whole.end;
  return inside ? parsed : { problem: { code: 'outside', scope: whole } };
}
