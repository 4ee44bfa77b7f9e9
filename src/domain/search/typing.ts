import uniq from 'lodash/uniq';
import { changeLastSyllable, splitLastSyllable } from './syllables';

const LOOSE_JAMO = /[ㄱ-ㆎᄀ-ᇿ]+$/;

/** `목ㅈ` without its loose consonant. */
export const withoutLooseJamo = (query: string): string =>
  query.normalize('NFC').trimEnd().replace(LOOSE_JAMO, '');

/**
 * What a query held before its last syllable was begun, nearest first. A Korean keyboard shows
 * 그릿 on the way to 그리스도 and 교호 on the way to 교회.
 */
export function earlierQueries(query: string): string[] {
  const typed = query.normalize('NFC');
  const last = splitLastSyllable(typed);
  if (!last) return [];
  const oneFinalLess = changeLastSyllable(typed, { final: last.final.slice(0, -1) });
  return uniq([oneFinalLess, last.head]).filter(earlier => earlier.trim() && earlier !== typed);
}
