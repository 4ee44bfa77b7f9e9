import invert from 'lodash/invert';
import { changeLastSyllable, splitLastSyllable } from './syllables';

const oneOf = (list: string): string => `(?:${list.split(' ').join('|')})`;

/** What may follow a noun of one syllable, as the first syllable of a particle. */
export const PARTICLE_STARTS = [...'이가은는을를의에와과도로으만들'];

/** Likewise after a verb's stem of one syllable. */
export const ENDING_STARTS = [...'아어았었은을음으고지는기게'];

const PARTICLES = `들?${oneOf(
  '에게서 에게 에서 으로 한테 께서 부터 까지 처럼 보다 이란 이랑 이나 이 가 은 는 을 를 의 에 와 과 도 로 만 께 란',
)}?(?:는|도|의)?`;
const LIGHT_VERB = '[하한할함합해했되된될됨됩돼됐받당].*';
const NOUN_TAIL = new RegExp(
  `^(?:${PARTICLES}|[나난날납났내낸낼냈받].*|[이가은는도][안없많너나날났].+)$`,
);
const ANY_TAIL = new RegExp(`^(.{2,}?)(?:${LIGHT_VERB}|${PARTICLES})$`);
const VERB_TAIL =
  /^(?:$|[다고게기지는은을음으어아었았습니네요서도면며겠더던시신실세셔라려자죠나까데주줘여용욤])/;

/** Whether this can follow a noun. After one syllable only a particle can: 돈이, but not 돈독. */
export const followsNoun = (noun: string, tail: string): boolean =>
  noun.length > 1 || NOUN_TAIL.test(tail);

const NOUN_ENDING = new RegExp(`^(?:${LIGHT_VERB}|${PARTICLES})$`);

/** Whether this only inflects a noun, and makes no new word of it: 위로가, but not 위로자. */
export const inflectsNoun = (tail: string): boolean => NOUN_ENDING.test(tail);

export const followsVerb = (tail: string): boolean => VERB_TAIL.test(tail);

const JOINT = new RegExp(`^(?:${PARTICLES}|[하되]?고|[해돼아어]?서)$`);

/** Whether this can end one word of several that were typed without spaces: 사랑과용서. */
export const joinsWords = (letters: string): boolean => JOINT.test(letters);

/** A best guess at the noun in a word that the thesaurus lacks: 다윗의, 번역하는. */
export const guessStem = (word: string): string => ANY_TAIL.exec(word)?.[1] ?? word;

const LINKING_TAIL = /(?<=..)(?:[의을를이가]|으로)$|(?<=.적)인$/;

/** A word as it stands in a compound: 기도의 and 영적인 give 기도 and 영적. */
export const asInCompound = (word: string): string => word.replace(LINKING_TAIL, '');

/** The vowel that a stem's own merges into before -어. */
const MERGED_VOWELS: Record<string, string> = { ㅣ: 'ㅕ', ㅜ: 'ㅜㅓ', ㅗ: 'ㅗㅏ', ㅗㅣ: 'ㅗㅐ' };

/** The stem as it stands before a vowel, for the regular and the irregular conjugations. */
function openStems(stem: string): string[] {
  const last = splitLastSyllable(stem);
  if (!last) return [];
  const { head, vowel, final } = last;
  const open = changeLastSyllable(stem, { final: '' });
  if (final === 'ㅂ') return ['우', '워', '와'].map(syllable => open + syllable);
  if (final === 'ㅅ') return ['아', '어', '으'].map(syllable => open + syllable);
  if (final === 'ㄹ') return head ? [open] : [];
  if (final) return [];
  if (stem.endsWith('하')) return [stem, `${head}해`, `${head}하여`];
  if (stem.endsWith('르')) {
    const closed = changeLastSyllable(head, { final: 'ㄹ' });
    return [stem, `${closed}러`, `${closed}라`, `${head}러`, `${head}라`];
  }
  const merged = vowel === 'ㅡ' ? ['ㅏ', 'ㅓ'] : [MERGED_VOWELS[vowel] ?? vowel];
  return [stem, ...merged.map(next => changeLastSyllable(stem, { vowel: next }))];
}

/** The ways in which a verb can begin, from its stem: 외롭 gives 외로워, 외로운, 외로웠 … */
export function verbForms(stem: string): string[] {
  const closed = (open: string): string[] =>
    ['', 'ㄴ', 'ㄹ', 'ㅁ', 'ㅂ', 'ㅆ'].map(final => changeLastSyllable(open, { final }));
  return [...new Set([stem, ...openStems(stem).flatMap(closed)])];
}

const PLAIN_VOWELS = invert(MERGED_VOWELS);
const SENTENCE_ENDING = /^(.+?)(?:[았었]?(?:[어아]요|습니다|네요|는데)|[았었][어다을])$/;
const MERGED_ENDING = /^(.+?)(?:요|어|다|을)$/;

/**
 * A best guess at the stem of a verb that the thesaurus lacks: 싸웠어요 gives 싸우. Nothing for
 * a word that could as well be a noun.
 */
export function guessVerbStem(word: string, nextWord = ''): string | undefined {
  const beforeWhen = nextWord.startsWith('때');
  const clear = SENTENCE_ENDING.exec(word)?.[1];
  const stem = clear ?? MERGED_ENDING.exec(word)?.[1] ?? word;
  const last = splitLastSyllable(stem);
  if (!last) return undefined;
  const merged = word === `${stem}요` && !last.final && stem.length > 1;
  if (last.final === 'ㅆ' || merged) {
    const vowel = PLAIN_VOWELS[last.vowel] ?? last.vowel;
    return changeLastSyllable(stem, { vowel, final: '' }).replace(/(..)으?시$/, '$1');
  }
  if (clear || (beforeWhen && word.endsWith('을'))) return stem;
  return beforeWhen && last.final === 'ㄹ' ? changeLastSyllable(stem, { final: '' }) : undefined;
}

/** The noun that a verb makes: 싸우 gives 싸움, 맺 gives 맺음. */
export const nounOfVerb = (stem: string): string =>
  splitLastSyllable(stem)?.final ? `${stem}음` : changeLastSyllable(stem, { final: 'ㅁ' });
