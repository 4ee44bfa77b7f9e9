import type { Passage } from '../bible/passage';
import { chapterOf } from '../bible/verseKey';
import { isEverydayUse, isEverydayWord, type Excerpt } from './everydayWords';
import { after, plainSigns, readSpan, resolveSpan, type Span } from './grammar';
import { LONGEST_NAME, nameBefore, type Name } from './nameBefore';

export interface Mention {
  passage: Passage;
  /** Where the reference begins in the text, as NFC. */
  offset: number;
}

const COUNTER = '(?:[년월일명개번권회시분원%쪽]|페이지|가지)';
/** After a space, a counter's syllable may open another word (일하는) or a reference (시 24:1). */
const COUNTED_THING = new RegExp(
  String.raw`${COUNTER}|제자|\s+${COUNTER}[이은을의에]?(?![가-힣]|\s*\d+\s*[:편])|,\d{3}(?![\d:])` +
    String.raw`|\s*(?:\)\s*[가-힣]+\s*\d+:|\.\s*\d)`,
  'y',
);
/** A verse's number takes only a particle or the like. Any other word is counted by it: 12사도. */
const COUNTED_WORD =
  /(?<=\s\d+)(?![은는이가을를의에와과도로으만라나입등참]|까지|부터|처럼|보다|말씀|[가-힣]+ ?\d+[:장편])[가-힣]/y;
const LIST_GOES_ON = new RegExp(
  [
    String.raw`,?\s*(?:그리고|또는|이나)(?=\s*\d+\s*[절장편:])`,
    String.raw`\s*(?:[,;·ㆍ・、]|[과와]|및)`,
    String.raw` (?=\d+절)`,
    // After only a space or a slash, 7:30 is more likely the hour.
    String.raw`(?: ?/ ?| )(?=\d+:(?!0|[1-5]0|[14]5)\d)`,
  ].join('|'),
  'y',
);
const LIST_OF_CHAPTERS = /(?:\s*[,·ㆍ]\s*\d+){1,8}\s*[장편]/y;
const LIST_OF_VERSES = /(?:\s*[-,·ㆍ]\s*\d+){1,8}\s*절/y;
const CITATION_OPENS = /\((?:(?:cf|참[조고])[\s.,:]*)?$/i;
const CITATION_CLOSES = /\s*(?:참[조고]\s*)?[);]/y;

const CONTEXT_LENGTH = 12;

const follows = (pattern: RegExp, text: string, span: Span): boolean =>
  after(pattern, text, span.next) !== undefined;

const excerptOf = (text: string, start: number, end: number, floor: number): Excerpt => ({
  before: text.slice(Math.max(0, start - CONTEXT_LENGTH), start).replace(/^[^]*[\r\n]/, ''),
  written: text.slice(start, end),
  after: text.slice(end, end + CONTEXT_LENGTH).replace(/[\r\n][^]*/, ''),
  joint: floor > 0 && start - floor < CONTEXT_LENGTH ? text.slice(floor, start).trim() : '',
});

/** `floor` is where the reference before this one ended, or 0. */
function isReference(text: string, name: Name, span: Span, floor: number): boolean {
  const { book, folded, offset } = name;
  const isEveryday = isEverydayWord(folded);
  if (span.from.unit === 'pair' && !isEveryday) return true;
  const excerpt = excerptOf(text, offset, span.next, floor);
  const meansBook = !isEveryday || !isEverydayUse(folded, span, excerpt);
  if (span.from.unit === 'pair') return meansBook;
  // 창세기(50장) says how long the book is, and a full stop may have ended a sentence.
  if (/\(\s*\d|[가-힣]\./.test(excerpt.written)) return false;
  const opensCitation = excerpt.joint === ';' || CITATION_OPENS.test(excerpt.before);
  if (opensCitation && follows(CITATION_CLOSES, text, span)) return true;
  const units = [span.from.unit, span.to?.unit];
  if (units.includes('chapter') || follows(LIST_OF_CHAPTERS, text, span)) return meansBook;
  if (book.verseCounts.length > 1) return false;
  if (units.includes('verse') || follows(LIST_OF_VERSES, text, span)) return true;
  // A bare 1 may be the book's only chapter.
  const isVerse = span.from.number > 1 || span.to !== undefined;
  return isVerse && !isEveryday && /^\s*(?:[,;)]|\.?$)/.test(excerpt.after);
}

function continuesList(text: string, span: Span, previous: Passage): boolean {
  if (span.from.unit !== 'bare' || span.to)
    return !previous.wholeChapters || span.from.unit !== 'verse';
  const opensName = /^\s*[A-Z][a-z]+\.? \d/.test(text.slice(span.next, span.next + LONGEST_NAME));
  if (previous.wholeChapters)
    return follows(LIST_OF_CHAPTERS, text, span) || follows(CITATION_CLOSES, text, span);
  return !opensName && !follows(COUNTED_THING, text, span) && !follows(COUNTED_WORD, text, span);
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
    if (!name || !span || !isReference(text, name, span, floor)) continue;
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
