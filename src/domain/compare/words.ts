import type { TextSpan } from '../text';

export interface Word extends TextSpan {
  text: string;
}

export function wordsOf(text: string): Word[] {
  return [...text.matchAll(/[가-힣A-Za-z]+/g)].map(match => ({
    text: match[0].toLowerCase(),
    start: match.index,
    end: match.index + match[0].length,
  }));
}

/** The distinct pairs of neighbouring syllables, whatever the spacing. */
export function syllablePairs(text: string): string[] {
  const syllables = text.replace(/[^가-힣]/g, '');
  const pairs = new Set<string>();
  for (let at = 1; at < syllables.length; at++) pairs.add(syllables.slice(at - 1, at + 1));
  return [...pairs];
}

const PARTICLES =
  '에게서|에게|에서|께서|으로|로서|로써|부터|까지|보다|처럼|마다|이여|들|께|을|를|은|는|이|가|의|에|와|과|도|만|로|여';
const VERB_ENDINGS =
  '하|한|할|함|히|케|되|된|될|됨|시|신|실|심|셨|사|였|었|았|겠|옵|오|으|니|라|며|고|나|요|다|리|매|면|서|소|게|지|기|어|아|느|냐|뇨|더|던|도록|거늘|거든|노|려|러|되|대|자|찌|쌔|즉|니와|므로';
const ONLY_PARTICLES = new RegExp(`^(?:${PARTICLES}){1,3}$`);
const ONLY_ENDINGS = new RegExp(`^(?:${PARTICLES}|${VERB_ENDINGS}){0,9}$`);
const ENGLISH_ENDING = /(?<=...)(?:eth|est|ing|ed|es|s|e)$/;

export const ONE_SYLLABLE_NOUNS = '죄피빛영법왕복길떡물불땅몸뜻힘양';
const ONE_SYLLABLE_WORD = new RegExp(
  `^(?:.(?:[을를은는의에]|에게|에서|으로|께서)|[${ONE_SYLLABLE_NOUNS}나내너네주](?:[이가와과도로께게]|이[라요니]))$`,
);

export const isParticle = (rest: string): boolean => ONLY_PARTICLES.test(rest);

/** What the forms of a word have in common: 믿음이 and 믿음으로 give 믿음. */
export function stemOf(word: string): string {
  if (word < '가') return word.replace(ENGLISH_ENDING, '');
  if (ONE_SYLLABLE_WORD.test(word)) return word.charAt(0);
  let length = 2;
  while (length < word.length && !ONLY_ENDINGS.test(word.slice(length))) length++;
  return word.slice(0, length);
}

/** Whether two words differ only in their ending or particle. */
export function differInEnding(a: string, b: string): boolean {
  if (a.charAt(0) !== b.charAt(0)) return false;
  if (stemOf(a) === stemOf(b)) return true;
  return a >= '가' && ONLY_ENDINGS.test(a.slice(1)) && ONLY_ENDINGS.test(b.slice(1));
}
