import type { Passage, VerseRange } from '../../domain/bible/passage';
import type { TranslationId, Verse } from '../../domain/bible/verse';
import type { VerseKey } from '../../domain/bible/verseKey';
import type { Database } from '../database';

export interface CrossReference {
  from: VerseKey;
  to: Passage;
  votes: number;
}

export interface Parallel {
  /** The side that touches the range asked for. */
  here: Passage;
  there: Passage;
  /** The share of the shorter passage's wording found in the other; under 0.2 is only a theme. */
  overlap: number;
}

export interface Section extends VerseRange {
  /** 1 for a section, 2 for a part of one. */
  level: number;
}

export interface HanjaWord {
  /** Where the word begins in the KRV verse text. */
  start: number;
  word: string;
  hanja: string;
  gloss: string;
  /** The 훈음 of each character of `hanja`, in order. */
  readings: string[];
}

/** The bundled, read-only reference data. */
export interface Bible {
  database: Database;
  /** Only `kjv` when the database was built without its sources. */
  translations: readonly TranslationId[];
  /** The rows that cover any verse of the range, in the translation's own order. */
  verses(translation: TranslationId, range: VerseRange): Promise<Verse[]>;
  /** Links that leave the range, most votes first; with `into`, only those that begin there. */
  crossReferences(range: VerseRange, into?: VerseRange): Promise<CrossReference[]>;
  /** Parallels that touch the range, with printed links taken both ways. */
  parallels(range: VerseRange): Promise<Parallel[]>;
  /** Sections that touch the range, in reading order. */
  sections(range: VerseRange): Promise<Section[]>;
  hanja(verse: VerseKey): Promise<HanjaWord[]>;
}
