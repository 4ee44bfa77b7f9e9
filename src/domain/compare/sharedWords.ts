import groupBy from 'lodash/groupBy';
import memoize from 'lodash/memoize';
import sortBy from 'lodash/sortBy';
import type { VerseKey } from '../bible/verseKey';
import type { Side } from '../panes';
import type { PairedRow } from './rows';
import { isParticle, ONE_SYLLABLE_NOUNS, stemOf, syllablePairs, wordsOf, type Word } from './words';

export interface SharedWord {
  word: string;
  uses: Record<Side, (Word & { verse: VerseKey })[]>;
}

const MOST_SHOWN = 12;
/** Pronouns, connectives and light verbs, by their beginning. */
const UNTELLING = new RegExp(
  '^(?:그[러런리]?(?!리?스)|이[러런와에것는를제같르]|저희|저[가는를의]|너희|우리|자기|당신|누구|누가|무엇|무슨|어[떠떤찌느디]|아무|모든|모두' +
    '|아니|않|없|있|못하|가라사|가로|말하|말미암|인하|위하|대하|의하|함께|또한|오직|만일|다만|다시|이미|능히|반드시|진실로|어떻|것|같|여기|행하|하[심듯시신여였는며고니라리노더면매지]|되[었어는지리니]|때|가운데|곧' +
    '|(?:the|that|thi|thy|thou|unto|shal|with|which|when|what|from|have|hath|hav|were|wer|will|upon|also|into|your|said|sai))',
);

/** The longest beginning of all the forms, without a particle that they happen to share. */
function dictionaryForm(stem: string, forms: string[]): string {
  if (stem < '가') return sortBy(forms, 'length')[0] ?? stem;
  if (/[롭럽]$/.test(stem)) return `${stem}다`;
  const next = forms[0]?.charAt(stem.length) ?? '';
  const belongs =
    /[함와도아리사라나로기지자]/.test(next) && forms.every(f => f[stem.length] === next);
  return belongs ? dictionaryForm(stem + next, forms) : stem;
}

/** The telling words that both sides use, the most telling first. */
export function sharedWords(verses: PairedRow, rarity: (pair: string) => number): SharedWord[] {
  const stem = memoize(stemOf);
  const usesOf = (side: Side) =>
    groupBy(
      verses[side].flatMap(({ key, text }) => wordsOf(text).map(word => ({ ...word, verse: key }))),
      word => stem(word.text),
    );
  const [ofA, ofB] = [usesOf('a'), new Map(Object.entries(usesOf('b')))];
  const scored = Object.entries(ofA).flatMap(([root, a]) => {
    const b = ofB.get(root);
    if (!b || UNTELLING.test(root)) return [];
    const forms = [...a, ...b].map(use => use.text);
    const word = dictionaryForm(root, forms);
    const isNoun = (form: string): boolean => {
      const rest = form.slice(word.length);
      return isParticle(rest) || /^[하한할함]/.test(rest);
    };
    const telling =
      root < '가'
        ? root.length > 3 || root === 'god'
        : root.length === 1
          ? ONE_SYLLABLE_NOUNS.includes(root)
          : word.endsWith('다') || forms.some(isNoun);
    if (!telling) return [];
    const weight = Math.max(3, ...syllablePairs(root).map(rarity));
    return [
      { word, uses: { a, b }, score: weight * Math.log(1 + a.length) * Math.log(1 + b.length) },
    ];
  });
  return sortBy(scored, shared => -shared.score).slice(0, MOST_SHOWN);
}
