import { chapterPassage, rangesOverlap, versePassage, type Passage } from './bible/passage';
import type { TranslationId } from './bible/verse';
import { adjacentChapter, sameChapter, type VerseKey } from './bible/verseKey';

export type Side = 'a' | 'b';
export const otherSide = (side: Side): Side => (side === 'a' ? 'b' : 'a');

export interface Place {
  passage: Passage;
  translation: TranslationId;
  /** The verse at the top of the pane. */
  top: VerseKey;
}

export interface Pane extends Place {
  back: Place[];
  forward: Place[];
  /** Counts the times that the pane was sent somewhere, as against scrolled. */
  jumps: number;
  /** The verses that the other pane was opened for. They are compared in place of `passage`. */
  source?: Passage;
}

const HISTORY_LENGTH = 50;

export const newPane = (passage: Passage, translation: TranslationId): Pane => ({
  passage,
  translation,
  top: passage.start,
  back: [],
  forward: [],
  jumps: 0,
});

const placeOf = ({ passage, translation, top }: Place): Place => ({ passage, translation, top });

export function visit(pane: Pane, passage: Passage, translation = pane.translation): Pane {
  const back = [...pane.back, placeOf(pane)].slice(-HISTORY_LENGTH);
  return { ...newPane(passage, translation), back, jumps: pane.jumps + 1 };
}

export function travel(pane: Pane, way: 'back' | 'forward'): Pane {
  const place = pane[way][pane[way].length - 1];
  if (!place) return pane;
  const opposite = way === 'back' ? 'forward' : 'back';
  return {
    ...pane,
    ...place,
    [way]: pane[way].slice(0, -1),
    [opposite]: [...pane[opposite], placeOf(pane)],
    jumps: pane.jumps + 1,
  };
}

/** As much of a passage as a pane shows, if that is one chapter. */
export function partShown(pane: Pane, passage: Passage): Passage | undefined {
  const { start, end } = pane.passage;
  const chapter = chapterPassage(start);
  if (!sameChapter(start, end) || !rangesOverlap(chapter, passage)) return undefined;
  return versePassage(Math.max(chapter.start, passage.start), Math.min(chapter.end, passage.end));
}

/** The chapter after or before a passage; nothing at either end of the Bible. */
export function chapterBeside(passage: Passage, step: 1 | -1): Passage | undefined {
  const key = adjacentChapter(step === 1 ? passage.end : passage.start, step);
  return key === undefined ? undefined : chapterPassage(key);
}

/** Keeps the divider where both panes stay usable. */
export const clampSplit = (share: number): number => Math.min(0.75, Math.max(0.25, share));
