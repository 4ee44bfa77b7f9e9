import type { Language } from '../language';
import { formatPassage } from './citation';
import { rangesOverlap, type Passage } from './passage';
import { rangeOf, type TranslationId, type Verse } from './verse';

export const translationName = (translation: TranslationId, language: Language): string =>
  translation === 'krv' && language === 'ko' ? '개역한글' : translation.toUpperCase();

/** A passage's text with its citation, for the clipboard. */
export function quotePassage(
  passage: Passage,
  { translation, verses }: { translation: TranslationId; verses: readonly Verse[] },
  language: Language,
): string {
  const quoted = verses.filter(verse => rangesOverlap(passage, rangeOf(verse)));
  const lines = quoted.map(({ label, text }) => (quoted.length > 1 ? `${label} ${text}` : text));
  const citation = `${formatPassage(passage, language)}, ${translationName(translation, language)}`;
  return `${lines.join('\n')}\n(${citation})`;
}
