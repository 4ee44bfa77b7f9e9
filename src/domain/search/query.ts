import uniq from 'lodash/uniq';
import { endsInRieul, foldText, LONGEST_WORD, OLD_ENDINGS, SPACE } from './letters';

/** The longest query, in letters. */
const LONGEST_QUERY = 300;
const MOST_SPELLINGS = 256;

/** Something to find. */
export interface Term {
  /** The ways in which the index may spell it, in folded letters. */
  spellings: string[];
  /**
   * `word` lies within one word, or crosses spaces from the start of one; `start` begins a word;
   * `inside` lies later within one; `phrase` disregards spaces.
   */
  fit: 'word' | 'start' | 'inside' | 'phrase';
}

export class QueryTooLongError extends Error {
  constructor() {
    super(`A query may have ${LONGEST_QUERY} letters, and ${LONGEST_WORD} without a space.`);
  }
}

/** Words whose spelling has changed since 1961, today's first. */
const OLD_WORDS: readonly (readonly [RegExp, string])[] = [
  [/셋째/g, '세째'],
  [/넷째/g, '네째'],
  [/(파|추)수꾼/g, '$1숫군'],
  [/물매꾼/g, '물맷군'],
  [/(.)꾼/g, '$1군'],
  [/숫(양|염소)/g, '수$1'],
  [/우레/g, '우뢰'],
  [/일찍이/g, '일찌기'],
  [/(가까|괴로|외로|새로|혜로|름다)워/g, '$1와'],
  [/쌍둥/g, '쌍동'],
  [/마치도록/g, '맟도록'],
];

function letterChoices(letters: readonly string[], index: number): string[] {
  const letter = letters[index] ?? '';
  const ending = OLD_ENDINGS.find(({ old, today }) => letter === old || letter === today);
  if (!ending) return [letter];
  if (endsInRieul(letters[index - 1] ?? '')) return uniq([letter, ending.mark, ending.today]);
  // The text may hold the ㄹ that the query begins after. A lone 새 or 지 is not an ending, though.
  const mayBeEnding = index === 0 && (letter === ending.old || letters.length > 1);
  return mayBeEnding ? [letter, ending.mark] : [letter];
}

function spell(word: string): string[] {
  const oldWord = OLD_WORDS.reduce((text, [today, old]) => text.replace(today, old), word);
  return uniq([word, oldWord]).flatMap(form => {
    const letters = [...form];
    return letters.reduce(
      (beginnings, _, index) => {
        const choices = letterChoices(letters, index);
        return beginnings
          .flatMap(beginning => choices.map(choice => beginning + choice))
          .slice(0, MOST_SPELLINGS);
      },
      [''],
    );
  });
}

/** @param letters Folded letters without spaces. */
export const termOf = (letters: string, fit: Term['fit']): Term => ({
  spellings: spell(letters),
  fit,
});

/** The folded words of a text. */
export function foldWords(text: string): string[] {
  return foldText(text).split(SPACE).filter(Boolean);
}

/** The folded words of what the user typed. */
export function queryWords(query: string): string[] {
  const words = foldWords(query);
  const tooLong =
    [...words.join('')].length > LONGEST_QUERY ||
    words.some(word => [...word].length > LONGEST_WORD || spell(word).length >= MOST_SPELLINGS);
  if (tooLong) throw new QueryTooLongError();
  return words;
}

/** The words in their order, which ranks first; nothing for a single word. */
export const phraseOf = (words: readonly string[]): Term | undefined =>
  words.length > 1 ? termOf(words.join(''), 'phrase') : undefined;
