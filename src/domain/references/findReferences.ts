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
const LETTER = /[가-힣a-z]/i;
/** Abbreviations that are also everyday words before a number: "about 5 sheets", "3 poems". */
const EVERYDAY = new Set(
  '약 단 전 시 말 수 사 유 나 호 미 신 행 계 합 아 애 에 막 대상 고전 요일'.split(' '),
);
const SMALL_COUNT = 10;
const RATIO_OR_TIME = /\s*(?:의?\s*비율|정도|가량|경쟁|승리?(?![가-힣])|분(?![가-힣]))/y;
const COUNTED_THING = /\s*(?:[년월일명개번권회시분원%]|페이지|쪽|\)\s*[가-힣]+\s*\d+:|\.\s*\d)/y;
const LIST_GOES_ON = /\s*(?:[,;·]|[과와]|및)/y;

interface Name {
  book: Book;
  folded: string;
  offset: number;
}

/** The longest book name that ends just before a number and begins a word. */
function nameBefore(text: string, number: number, floor: number): Name | undefined {
  let [folded, found]: [string, Name?] = [''];
  const reach = Math.max(floor, number - LONGEST_NAME);
  for (let offset = number - 1; offset >= reach; offset--) {
    const character = text.charAt(offset);
    if (character <= ' ' || (character === '.' && /[a-z]/.test(text.charAt(offset - 1)))) continue;
    if (character === '제' && !folded) continue;
    if (!LETTER.test(character) && !'123'.includes(character)) break;
    folded = character.toLowerCase() + folded;
    const book = bookNamed(folded);
    if (!book || /[a-z]/.test(character)) continue;
    const beginsWord = !LETTER.test(text.charAt(offset - 1)) || folded === book.name.ko;
    if (beginsWord) found = { book, folded, offset };
  }
  return found;
}

function isReference(text: string, { book, folded, offset }: Name, span: Span): boolean {
  const units = [span.from.unit, span.to?.unit];
  const bracketed = text[offset - 1] === '(' && text[span.next] === ')';
  if (span.from.unit === 'pair') {
    return !EVERYDAY.has(folded) || after(RATIO_OR_TIME, text, span.next) === undefined;
  }
  if (units.includes('chapter')) {
    return bracketed || !EVERYDAY.has(folded) || span.from.number > SMALL_COUNT;
  }
  return bracketed || (book.verseCounts.length === 1 && units.includes('verse'));
}

function continuesList(text: string, span: Span, previous: Passage): boolean {
  if (span.from.unit !== 'bare' || span.to)
    return !previous.wholeChapters || span.from.unit !== 'verse';
  const opensName = /^\s*[A-Z][a-z]+\.? \d/.test(text.slice(span.next, span.next + LONGEST_NAME));
  return (
    !previous.wholeChapters && !opensName && after(COUNTED_THING, text, span.next) === undefined
  );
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
      if (!passage) break;
      mentions.push({ passage, offset });
      chapter = passage.wholeChapters ? undefined : chapterOf(passage.end);
      const next: number | undefined = after(LIST_GOES_ON, text, span.next);
      span = next === undefined ? undefined : readSpan(text, next);
      if (span && !continuesList(text, span, passage)) break;
      // After a semicolon, a bare number is a chapter.
      if (next && text[next - 1] === ';' && span?.from.unit === 'bare' && !span.to)
        chapter = undefined;
      offset = next ?? offset;
    }
  }
  return mentions;
}
