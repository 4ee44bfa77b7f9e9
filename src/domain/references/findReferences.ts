import type { Book } from '../bible/books';
import type { Passage } from '../bible/passage';
import { chapterOf } from '../bible/verseKey';
import { bookNamed } from './bookNames';
import { after, plainSigns, readSpan, resolveSpan, type Span } from './grammar';

export interface Mention {
  passage: Passage;
  /** Where the reference begins in the text, as NFC. */
  offset: number;
}

const LONGEST_NAME = 18;
/** Columns and OCR leave wide gaps. Only a name too long to be chance is trusted across one. */
const WIDEST_GAP = 60;
const DISTINCT_NAME_LENGTH = 3;
/** What may come between such a name and its numbers: 「요한복음」 3장, 요한복음의 3장, 요한복음(3:16). */
const AFTER_DISTINCT_NAME = '」』》〉>”’의(';
const LONGEST_KOREAN_NAME = 8;
const LETTER = /[가-힣a-z]/i;
/** Abbreviations that are also everyday words before a number: "about 5 sheets", "3 poems". */
const EVERYDAY = new Set(
  '약 단 전 시 말 수 사 유 나 호 미 신 행 계 합 아 애 에 막 대상 고전 요일'.split(' '),
);
const SMALL_COUNT = 10;
const RATIO_OR_TIME = /\s*(?:(?:의\s*)?비율|정도|가량|경쟁|승리?(?![가-힣])|분(?![가-힣]))/y;
const COUNTER = '(?:[년월일명개번권회시분원%쪽]|페이지|가지)';
/** After a space, a counter's syllable may open another word (일하는) or a reference (시 24:1). */
const COUNTED_THING = new RegExp(
  String.raw`${COUNTER}|제자|\s+${COUNTER}[이은을의에]?(?![가-힣]|\s*\d+\s*[:편])|,\d{3}(?![\d:])` +
    String.raw`|\s*(?:\)\s*[가-힣]+\s*\d+:|\.\s*\d)`,
  'y',
);
const LIST_GOES_ON = /\s*(?:[,;·ㆍ・、]|[과와]|및)| (?=\d+절)/y;
const LIST_OF_CHAPTERS = /(?:\s*[,·ㆍ]\s*\d+){1,8}\s*[장편]/y;
const CITATION_ENDS = /[ \t]*(?:[);,\r\n]|$)/y;

interface Name {
  book: Book;
  folded: string;
  offset: number;
}

/** The longest book name that ends just before a number and begins a word. */
function nameBefore(text: string, number: number, floor: number): Name | undefined {
  let [folded, found]: [string, Name?] = [''];
  let needsDistinctName = false;
  const reach = Math.max(floor, number - WIDEST_GAP);
  for (let offset = number - 1; offset >= reach && folded.length < LONGEST_NAME; offset--) {
    const character = text.charAt(offset);
    if (character <= ' ' || (character === '.' && /[a-z]/.test(text.charAt(offset - 1)))) continue;
    if (character === '제' && !folded) continue;
    if (!folded && AFTER_DISTINCT_NAME.includes(character)) {
      needsDistinctName = true;
      continue;
    }
    if (!LETTER.test(character) && !'123'.includes(character)) break;
    folded = character.toLowerCase() + folded;
    if (folded.length > LONGEST_KOREAN_NAME && character >= '가') break;
    const book = bookNamed(folded);
    if (!book || /[a-z]/.test(character)) continue;
    const isApart = needsDistinctName || number - offset > LONGEST_NAME;
    if (isApart && folded.length < DISTINCT_NAME_LENGTH) continue;
    const before = text.charAt(offset - 1);
    // In 3시 and 1호 the syllable counts the number before it.
    const isCounter = EVERYDAY.has(folded) && offset > floor && /\d/.test(before);
    const beginsWord = (!LETTER.test(before) && !isCounter) || folded === book.name.ko;
    if (beginsWord) found = { book, folded, offset };
  }
  return found;
}

const follows = (pattern: RegExp, text: string, span: Span): boolean =>
  after(pattern, text, span.next) !== undefined;

function isReference(text: string, { book, folded, offset }: Name, span: Span): boolean {
  const units = [span.from.unit, span.to?.unit];
  const bracketed = text[offset - 1] === '(' && text[span.next] === ')';
  const written = text.slice(offset, span.next);
  if (span.from.unit === 'pair') {
    if (!EVERYDAY.has(folded)) return true;
    const mayBeDecimal = /\d\.\d+$/.test(written);
    return mayBeDecimal ? follows(CITATION_ENDS, text, span) : !follows(RATIO_OR_TIME, text, span);
  }
  // 창세기(50장) says how long the book is.
  if (written.includes('(')) return false;
  if (units.includes('chapter') || follows(LIST_OF_CHAPTERS, text, span)) {
    return bracketed || !EVERYDAY.has(folded) || span.from.number > SMALL_COUNT;
  }
  return bracketed || (book.verseCounts.length === 1 && units.includes('verse'));
}

function continuesList(text: string, span: Span, previous: Passage): boolean {
  if (span.from.unit !== 'bare' || span.to)
    return !previous.wholeChapters || span.from.unit !== 'verse';
  const opensName = /^\s*[A-Z][a-z]+\.? \d/.test(text.slice(span.next, span.next + LONGEST_NAME));
  if (previous.wholeChapters) return follows(LIST_OF_CHAPTERS, text, span);
  return !opensName && !follows(COUNTED_THING, text, span);
}

/** Every valid reference in a document, in order. */
export function findReferences(document: string): Mention[] {
  const text = plainSigns(document.normalize('NFC'));
  const mentions: Mention[] = [];
  const numbers = /\d+/g;
  let floor = 0;
  for (let match = numbers.exec(text); match; match = numbers.exec(text)) {
    const name = nameBefore(text, match.index, floor);
    let span = name && readSpan(text, match.index);
    if (!name || !span || !isReference(text, name, span)) continue;
    let offset = name.offset;
    let chapter: number | undefined;
    while (span) {
      const { passage } = resolveSpan(span, name.book.number, chapter);
      floor = numbers.lastIndex = span.next;
      if (passage) mentions.push({ passage, offset });
      chapter = passage && !passage.wholeChapters ? chapterOf(passage.end) : undefined;
      const next: number | undefined = after(LIST_GOES_ON, text, span.next);
      span = next === undefined ? undefined : readSpan(text, next);
      // After a mistyped item, only one that names its own chapter is sure.
      if (span && !(passage ? continuesList(text, span, passage) : span.from.unit === 'pair'))
        break;
      // After a semicolon, a bare number is a chapter.
      if (next && text[next - 1] === ';' && span?.from.unit === 'bare' && !span.to)
        chapter = undefined;
      offset = next ?? offset;
    }
  }
  return mentions;
}
