import groupBy from 'lodash/groupBy';
import type { TextSpan } from '../text';
import {
  characterAt,
  foldCharacter,
  isSyllable,
  markOldEnding,
  OLD_ENDINGS,
  SPACE,
} from './letters';
import type { Term } from './query';

export interface SearchedText {
  /** In NFC. */
  text: string;
  /** A later piece of a document, which may begin inside a word. */
  continues?: boolean;
}

/** The folded letter before an index, or `SPACE` at the start of a word. */
function letterBefore({ text, continues }: SearchedText, index: number): string {
  for (let at = index - 1; at >= 0; at--) {
    const letter = foldCharacter(characterAt(text, at));
    if (letter) return letter;
  }
  return continues ? '' : SPACE;
}

/** Where a spelling that begins at `start` ends, if it is there. */
function matchAt(
  source: SearchedText,
  start: number,
  spelling: string,
  fit: Term['fit'],
): number | undefined {
  let previous = letterBefore(source, start);
  const startsWord = previous === SPACE;
  if (fit === (startsWord ? 'inside' : 'start')) return undefined;
  let matched = 0;
  for (let index = start; index < source.text.length;) {
    const character = characterAt(source.text, index);
    const folded = foldCharacter(character);
    index += character.length;
    if (folded === SPACE && !startsWord && fit !== 'phrase') return undefined;
    if (folded && folded !== SPACE) {
      const letter = markOldEnding(folded, previous);
      if (!spelling.startsWith(letter, matched)) return undefined;
      matched += letter.length;
      if (matched === spelling.length) return index;
    }
    previous = folded || previous;
  }
  return undefined;
}

/** The matches that begin within a span, in order, until there are `enough`. */
export type Finder = (source: SearchedText, within: TextSpan, enough?: number) => TextSpan[];

/** The folded letter at an index of a spelling, as a text has it. */
function writtenLetter(spelling: string, index: number): string {
  const letter = characterAt(spelling, index);
  return OLD_ENDINGS.find(ending => ending.mark === letter)?.old ?? letter;
}

/** Looks for all the terms in one pass over a text. */
export function createFinder(terms: readonly Term[]): Finder {
  const byFirstLetter = groupBy(
    terms.flatMap(({ spellings, fit }) =>
      spellings.map(spelling => ({
        spelling,
        fit,
        first: writtenLetter(spelling, 0),
        second: spelling.length > 1 ? writtenLetter(spelling, 1) : '',
      })),
    ),
    'first',
  );
  // A syllable is written in one way only, but other letters have cases and widths.
  const firsts = Object.keys(byFirstLetter);
  const others = firsts.every(isSyllable) ? '' : '|[^가-힣\\s]';
  const beginning = new RegExp(`[${firsts.filter(isSyllable).join('')}]${others}`, 'g');

  return (source, within, enough = Infinity) => {
    const { text } = source;
    const searched = text.slice(0, within.end);
    const matches: TextSpan[] = [];
    beginning.lastIndex = within.start;
    while (matches.length < enough && beginning.test(searched)) {
      const start = beginning.lastIndex - 1;
      const next = text.charAt(start + 1);
      const mustBeSecond = isSyllable(next);
      const candidates = byFirstLetter[foldCharacter(characterAt(text, start))] ?? [];
      for (const { spelling, fit, second } of candidates) {
        if (mustBeSecond && second && second !== next) continue;
        const end = matchAt(source, start, spelling, fit);
        if (end !== undefined) matches.push({ start, end });
      }
    }
    return matches;
  };
}
