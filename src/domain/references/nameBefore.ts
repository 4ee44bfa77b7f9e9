import type { Book } from '../bible/books';
import { bookNamed } from './bookNames';
import { isEverydayWord } from './everydayWords';

export interface Name {
  book: Book;
  folded: string;
  offset: number;
}

export const LONGEST_NAME = 18;
const LONGEST_KOREAN_NAME = 8;
/** Columns and OCR leave wide gaps. Only a name too long to be chance is trusted across one. */
const WIDEST_GAP = 60;
const DISTINCT_NAME_LENGTH = 3;
/** What may come between a whole name and its numbers: 「욥기」 3장, 요한복음의 3장, 요한복음(3:16). */
const AFTER_WHOLE_NAME = '」』》〉】>]”’"\'*의(';
/** The name again, in English or Hanja: 창세기(創世記) 1장. */
const GLOSS = /\([a-z一-鿿 .]+\)$/i;
const LETTER = /[가-힣a-z]/i;
const BOOK_NUMERALS = '123ⅠⅡⅢ';
/** A full stop may close an abbreviation, but after 나, 마, 사 and 아 it numbers an item. */
const TAKES_FULL_STOP = /(?![나마사아])[a-z가-힣]/;
/** Whole names that also end other words and people's names: 의미가, 나아가, 박다니엘. */
const ENDS_OTHER_WORDS = new Set(['미가', '아가', '요나', '요엘', '다니엘']);

function standsAlone(text: string, { book, folded, offset }: Name, floor: number): boolean {
  if (folded.startsWith(book.name.ko) && !ENDS_OTHER_WORDS.has(folded)) return true;
  // 전제 and 출제 are words, not a name before 제3장.
  if (folded.length === 1 && text[offset + 1] === '제') return false;
  const before = text.charAt(offset - 1);
  // In 3시 and 1호 the syllable counts the number before it.
  const isCounter = isEverydayWord(folded) && offset > floor && /\d/.test(before);
  return !LETTER.test(before) && !isCounter;
}

/** The longest book name that ends just before a number, begins a word, and starts from `floor` on. */
export function nameBefore(text: string, number: number, floor: number): Name | undefined {
  let [folded, found]: [string, Name?] = [''];
  let needsWholeName = false;
  const reach = Math.max(floor, number - WIDEST_GAP);
  for (let offset = number - 1; offset >= reach && folded.length < LONGEST_NAME; offset--) {
    const character = text.charAt(offset);
    if (character <= ' ') continue;
    if (!folded) {
      if (character === '제') continue;
      if (character === '.' && TAKES_FULL_STOP.test(text.charAt(offset - 1))) continue;
      const gloss = character === ')' ? GLOSS.exec(text.slice(reach, offset + 1)) : null;
      if (gloss) offset = reach + gloss.index;
      if (gloss || AFTER_WHOLE_NAME.includes(character)) {
        needsWholeName = true;
        continue;
      }
    }
    if (!LETTER.test(character) && !BOOK_NUMERALS.includes(character)) break;
    folded = character.toLowerCase() + folded;
    if (folded.length > LONGEST_KOREAN_NAME && character >= '가') break;
    const book = bookNamed(folded);
    if (!book || /[a-z]/.test(character)) continue;
    const isApart = (needsWholeName && folded !== book.name.ko) || number - offset > LONGEST_NAME;
    if (isApart && folded.length < DISTINCT_NAME_LENGTH) continue;
    const name = { book, folded, offset };
    if (standsAlone(text, name, floor)) found = name;
  }
  return found;
}
