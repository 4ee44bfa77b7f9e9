import { countGraphemes } from 'unicode-segmenter/grapheme';

/** Limits on what the user types, in characters as a person sees them. */
export const LENGTH_LIMITS = {
  phraseMemo: 500,
  title: 120,
  folderName: 60,
  bookmarkLabel: 60,
  tagName: 40,
  outlineHeading: 200,
} as const;

export const countCharacters = (text: string): number => countGraphemes(text);

/** Typed text as it is stored. */
export const cleanText = (text: string): string => text.normalize('NFC').trim();

/** A stretch of a string, in UTF-16 units, without its end. */
export interface TextSpan {
  start: number;
  end: number;
}
