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

const LOOK_ALIKES = /[！-～‐-―−∼〜~˜⁓ㅡ─━∶ː\u3000\u00a0\u2000-\u200b\u202f]/g;

function plainSign(sign: string): string {
  if (/[\s\u200b]/.test(sign)) return ' ';
  if ('∶ː'.includes(sign)) return ':';
  return sign >= '！' && sign !== '～' ? String.fromCharCode(sign.charCodeAt(0) - 0xfee0) : '-';
}

/** Full-width forms and every dash, colon and space become ASCII. Offsets hold. */
export const plainSigns = (text: string): string => text.replace(LOOK_ALIKES, plainSign);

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
const ENDS_AS_VERSE = String.raw`(?=\d+${HALF}\s*(?:[-,·]\s*\d|\)|$))`;
const CALLED_VERSE = String.raw`(?=\d+${HALF}(?:\s*(?:[-,·과와]|에서|부터|내지)\s*\d+${HALF}){0,8}\s*[절節])`;
/** On a new line, only 절 tells a chapter's verse from the number of a heading. */
const TO_VERSE = String.raw`(?:(?:[의,]| ?:)?\s*(?:제\s*)?${CALLED_VERSE}|:?[ \t]*(?:제\s*)?${ENDS_AS_VERSE})`;
/** 요 3;16 is a colon typed without Shift. */
const COLON = String.raw`(?:\s*:\s*|\.|;(?<=[가-힣] ?\d{1,3};))`;
const SPOT = new RegExp(
  String.raw`\s*(?:제\s*|(vv?\.?|verses?)\s*)?(\d+)` +
    String.raw`(?:\s*([장편章篇])(?:${TO_VERSE}(\d+))?|${COLON}(\d+))?` +
    String.raw`${HALF}(\s*[절節]${HALF})?`,
  'y',
);
const THROUGH = /\s*(?:--?|부터|에서(?:부터)?|내지)|(?:로|\s*이하)(?=\s*\d+\s*절)/y;
/** A bullet on the next line, or a dash before an aside such as a year. */
const OTHER_DASH = /[ \t\r]*\n\s*- | +- *\d+[년월일명개번]/y;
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
  const isOtherDash = after(OTHER_DASH, text, from.next) !== undefined;
  const through = isOtherDash ? undefined : after(THROUGH, text, from.next);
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
