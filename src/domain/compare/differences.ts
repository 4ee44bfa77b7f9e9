import type { Verse } from '../bible/verse';
import type { VerseKey } from '../bible/verseKey';
import type { TextSpan } from '../text';
import { differInEnding, stemOf, wordsOf, type Word } from './words';

export interface Difference extends TextSpan {
  /** Found on this side only, or there too with another ending or particle. */
  kind: 'only' | 'ending';
}

const MOST_JOINED = 3;

/** Each run of up to three words, written without spaces. */
function joinedRuns(words: readonly Word[]): { text: string; from: number; to: number }[] {
  return words.flatMap((_, from) => {
    let text = '';
    return words
      .slice(from, from + MOST_JOINED)
      .map((word, more) => ({ text: (text += word.text), from, to: from + more }));
  });
}

/** Each word joined to the next one's stem: 사십 일을 gives 사십일. */
const compounds = (words: readonly Word[]): string[] =>
  words.slice(1).map((next, index) => words[index]?.text + stemOf(next.text));

/** What each verse of one side of a row has that the other side lacks. Spacing never counts. */
export function differencesFrom(
  own: readonly Verse[],
  others: readonly Verse[],
): [VerseKey, Difference[]][] {
  const otherWords = others.flatMap(({ title = '', text }) => wordsOf(`${title} ${text}`));
  const otherRuns = new Set(joinedRuns(otherWords).map(run => run.text));
  const otherStems = new Set(otherWords.map(word => stemOf(word.text)));
  const otherCompounds = new Set(compounds(otherWords));
  return own.map(({ key, text }) => {
    const words = wordsOf(text);
    const same = new Set<number>();
    for (const { text: run, from, to } of joinedRuns(words)) {
      if (otherRuns.has(run)) for (let index = from; index <= to; index++) same.add(index);
    }
    const joinedThere = compounds(words).map(compound => otherStems.has(compound));
    const differences = words.flatMap(({ text: word, start, end }, index): Difference[] => {
      if (same.has(index) || joinedThere[index]) return [];
      const related =
        joinedThere[index - 1] ||
        otherCompounds.has(stemOf(word)) ||
        otherWords.some(other => differInEnding(word, other.text));
      return [{ start, end, kind: related ? 'ending' : 'only' }];
    });
    return [key, differences];
  });
}
