import type { TextSpan } from '../text';
import { foldCharacter, isSyllable, markOldEnding, OLD_ENDINGS, SPACE } from './letters';
import type { Term } from './query';

export interface SearchedText {
  /** In NFC. */
  text: string;
  /** A later piece of a document, which may begin inside a word. */
  continues?: boolean;
}

const characterAt = (text: string, index: number): string =>
  String.fromCodePoint(text.codePointAt(index) ?? 0);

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
  if (fit === 'start' && !startsWord) return undefined;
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

/** The first index, from `from` on, at which this folded letter may stand; -1 for none. */
function nextCandidate(text: string, letter: string, from: number): number {
  const written = OLD_ENDINGS.find(ending => ending.mark === letter)?.old ?? letter;
  // Syllables are written in one way only, so the engine's own scan can find them.
  if (isSyllable(written)) return text.indexOf(written, from);
  for (let index = from; index < text.length; index++) {
    if (!isSyllable(text.charAt(index)) && foldCharacter(characterAt(text, index)) === letter)
      return index;
  }
  return -1;
}

/** The term's matches that begin within a span, up to `most` for each spelling, in order. */
export function findMatches(
  source: SearchedText,
  term: Term,
  within: TextSpan,
  most = Infinity,
): TextSpan[] {
  const searched = source.text.slice(0, within.end);
  const matches = term.spellings.flatMap(spelling => {
    const first = characterAt(spelling, 0);
    const found: TextSpan[] = [];
    let start = nextCandidate(searched, first, within.start);
    while (start >= 0) {
      const end = matchAt(source, start, spelling, term.fit);
      if (end !== undefined && found.push({ start, end }) >= most) break;
      start = nextCandidate(searched, first, start + 1);
    }
    return found;
  });
  return matches.sort((a, b) => a.start - b.start);
}
