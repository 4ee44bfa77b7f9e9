import type { VerseRange } from './passage';
import type { VerseKey } from './verseKey';

export const TRANSLATIONS = ['krv', 'kjv'] as const;
export type TranslationId = (typeof TRANSLATIONS)[number];

/** One row of a translation. Keys follow the KRV's numbering in every translation. */
export interface Verse {
  key: VerseKey;
  /** The last KRV verse that the row covers; `key` itself for most rows. */
  lastKey: VerseKey;
  /** The number as the translation prints it: `16`, or `1-2`. */
  label: string;
  text: string;
  /** A Psalm's title, on its first row. */
  title?: string;
}

/** Thirteen rows of the 1961 text read only this. They are shown, but never searched or matched. */
export const OMITTED_VERSE_TEXT = '(없음)';

export const rangeOf = (verse: Verse): VerseRange => ({ start: verse.key, end: verse.lastKey });

export const coversVerse = (verse: Verse, key: VerseKey): boolean =>
  verse.key <= key && key <= verse.lastKey;
