import { combineCharacter, disassembleCompleteCharacter } from 'es-hangul';
import { isSyllable } from './letters';

export interface Syllable {
  initial: string;
  vowel: string;
  final: string;
}

/** A word as what precedes its last syllable, and that syllable's parts. */
export function splitLastSyllable(word: string): (Syllable & { head: string }) | undefined {
  const last = word.slice(-1);
  const parts = isSyllable(last) ? disassembleCompleteCharacter(last) : undefined;
  if (!parts) return undefined;
  const { choseong: initial, jungseong: vowel, jongseong: final } = parts;
  return { head: word.slice(0, -1), initial, vowel, final };
}

/** The word with parts of its last syllable replaced: `힘들` with the final ㄴ is `힘든`. */
export function changeLastSyllable(word: string, change: Partial<Syllable>): string {
  const last = splitLastSyllable(word);
  if (!last) return word;
  const { head, initial, vowel, final } = { ...last, ...change };
  return head + combineCharacter(initial, vowel, final);
}
