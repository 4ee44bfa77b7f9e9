/** The numbers of a reference. Typed references, outline ranges and documents all use this. */
import { chapterCount, verseCount } from '../bible/books';
import { chapterPassage, versePassage, type Passage } from '../bible/passage';
import { chapterEnd, verseKey, type VerseKey } from '../bible/verseKey';

export type ReferenceProblem =
  | { code: 'unreadable' | 'reversed' }
  | { code: 'unknownBook'; name: string }
  | { code: 'ambiguousBook'; books: number[] }
  | { code: 'noChapter'; book: number }
  | { code: 'noVerse'; book: number; chapter: number }
  | { code: 'outside'; scope: Passage };

export type Parsed =
  { passage: Passage; problem?: never } | { passage?: never; problem: ReferenceProblem };

/** Full-width forms and every kind of dash become ASCII. The length stays, so offsets hold. */
export const plainSigns = (text: string): string =>
  text.replace(/[！-～‐-―−∼〜~\u3000\u00a0]/g, sign => {
    if (/[\u3000\u00a0]/.test(sign)) return ' ';
    const ascii = sign >= '！' ? String.fromCharCode(sign.charCodeAt(0) - 0xfee0) : '-';
    return ascii === '~' ? '-' : ascii;
  });

/** One end of a range. A bare number takes its meaning from what is around it. */
export interface Spot {
  unit: 'pair' | 'chapter' | 'verse' | 'bare';
  number: number;
  verse: number;
}

export interface Span {
  from: Spot;
  to?: Spot;
  /** Where the text goes on. */
  next: number;
}

const HALF = String.raw`(?:\s?[상하]반절|[상중하](?![가-힣])|[abc](?![a-z]))?`;
const ENDS_AS_VERSE = String.raw`(?=${HALF}\s*(?:절|[-,·]\s*\d|\)|$))`;
const SPOT = new RegExp(
  String.raw`\s*(?:제\s*|(vv?\.?|verses?)\s*)?(\d+)` +
    String.raw`(?:\s*([장편])(?:\s*(?:제\s*)?(\d+)${ENDS_AS_VERSE})?|(?:\s*:\s*|\.)(\d+))?` +
    String.raw`${HALF}(\s*절${HALF})?`,
  'y',
);
const THROUGH = /\s*(?:-|부터|에서)/y;
const CLOSING = /\s*까지/y;

export function after(pattern: RegExp, text: string, at: number): number | undefined {
  pattern.lastIndex = at;
  return pattern.test(text) ? pattern.lastIndex : undefined;
}

function readSpot(text: string, at: number): { spot: Spot; next: number } | undefined {
  SPOT.lastIndex = at;
  const [whole, versePrefix, number, counter, counted, colon, verseSuffix] = SPOT.exec(text) ?? [];
  if (!whole) return undefined;
  const verse = counted ?? colon;
  const single = counter ? 'chapter' : versePrefix || verseSuffix ? 'verse' : 'bare';
  const spot: Spot = {
    unit: verse ? 'pair' : single,
    number: Number(number),
    verse: Number(verse),
  };
  return { spot, next: SPOT.lastIndex };
}

export function readSpan(text: string, at: number): Span | undefined {
  const from = readSpot(text, at);
  if (!from) return undefined;
  const through = after(THROUGH, text, from.next);
  const to = through === undefined ? undefined : readSpot(text, through);
  // "31절에서 3가지를" is no range: after a word, the end must say what it counts.
  const unsaid = to?.spot.unit === 'bare' && !text.slice(from.next, through).includes('-');
  if (!to || unsaid) return { from: from.spot, next: from.next };
  return { from: from.spot, to: to.spot, next: after(CLOSING, text, to.next) ?? to.next };
}

interface Place {
  chapter: number;
  verse?: number;
}

function placeOf({ unit, number, verse }: Spot, chapter: number | undefined): Place {
  if (unit === 'pair') return { chapter: number, verse };
  if (unit === 'chapter' || chapter === undefined) return { chapter: number };
  return { chapter, verse: number };
}

function problemAt(book: number, { chapter, verse = 1 }: Place): ReferenceProblem | undefined {
  const verses = verseCount(book, chapter);
  if (verses === 0) return { code: 'noChapter', book };
  return verse < 1 || verse > verses ? { code: 'noVerse', book, chapter } : undefined;
}

/** `chapter` is the one that bare numbers are verses of; without it they are chapters. */
export function resolveSpan({ from, to }: Span, book: number, chapter?: number): Parsed {
  const implied = chapter ?? (chapterCount(book) === 1 ? 1 : undefined);
  const byChapter = from.unit === 'bare' && to?.unit === 'chapter';
  const start = placeOf(from, byChapter ? undefined : implied);
  if (start.verse === undefined && [from.unit, to?.unit].includes('verse')) {
    return { problem: { code: 'unreadable' } };
  }
  const end = to ? placeOf(to, start.verse === undefined ? undefined : start.chapter) : start;
  const problem = problemAt(book, start) ?? problemAt(book, end);
  if (problem) return { problem };
  const key = (place: Place): VerseKey => verseKey(book, place.chapter, place.verse ?? 1);
  const last = end.verse === undefined ? chapterEnd(key(end)) : key(end);
  if (last < key(start)) return { problem: { code: 'reversed' } };
  const whole = start.verse === undefined && end.verse === undefined;
  return { passage: (whole ? chapterPassage : versePassage)(key(start), last) };
}
