import type { Verse } from '../bible/verse';
import type { VerseKey } from '../bible/verseKey';
import type { TextSpan } from '../text';
import { differInEnding, wordsOf, type Word } from './words';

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

/** What each verse of one side of a row has that the other side lacks. Spacing never counts. */
export function differencesFrom(
  own: readonly Verse[],
  others: readonly Verse[],
): [VerseKey, Difference[]][] {
  const otherWords = others.flatMap(({ title = '', text }) => wordsOf(`${title} ${text}`));
  const otherRuns = new Set(joinedRuns(otherWords).map(run => run.text));
  return own.map(({ key, text }) => {
    const words = wordsOf(text);
    const same = new Set<number>();
    for (const { text: run, from, to } of joinedRuns(words)) {
      if (otherRuns.has(run)) for (let index = from; index <= to; index++) same.add(index);
    }
    const differences = words
      .filter((_, index) => !same.has(index))
      .map(({ text: word, start, end }): Difference => {
        const related = otherWords.some(other => differInEnding(word, other.text));
        return { start, end, kind: related ? 'ending' : 'only' };
      });
    return [key, differences];
  });
}
