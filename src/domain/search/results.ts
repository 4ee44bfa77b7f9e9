import type { VerseKey } from '../bible/verseKey';
import type { TextSpan } from '../text';
import type { MarkedText } from './snippet';

/** The groups of results, in the order shown. Phrase memos appear with reflections. */
export const SEARCH_KINDS = ['verse', 'reflection', 'summary', 'material', 'outline'] as const;
export type SearchKind = (typeof SEARCH_KINDS)[number];

export const PAGE_SIZE = 50;

export type Hit = { id: string; snippet: MarkedText } & (
  | { kind: 'verse'; verse: VerseKey }
  | { kind: 'reflection'; title: MarkedText }
  | { kind: 'phraseMemo'; verse: VerseKey }
  | { kind: 'summary'; book: number; chapter: number }
  /** `match` is within the material's whole text, and absent when only the title matched. */
  | { kind: 'material'; title: MarkedText; match?: TextSpan }
  /** `start` and `end` are those of the section whose heading matched. */
  | { kind: 'outline'; book: number; chapter: number | null; start: VerseKey; end: VerseKey }
);

export interface ResultGroup {
  kind: SearchKind;
  /** How many there are in all; `hits` are the first of them. */
  count: number;
  hits: Hit[];
}

export interface SearchRequest {
  query: string;
  meaning: boolean;
  /** How many hits to give of each kind. A kind that is left out is only counted. */
  limits: Partial<Record<SearchKind, number>>;
}

export const FIRST_PAGES = Object.fromEntries(SEARCH_KINDS.map(kind => [kind, PAGE_SIZE]));
