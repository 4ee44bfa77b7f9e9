import { z } from 'zod';
import {
  chapterPassage,
  containsVerse,
  parsePassageId,
  toPassageId,
} from '../../domain/bible/passage';
import { TRANSLATIONS } from '../../domain/bible/verse';
import { parseVerseId, toVerseId } from '../../domain/bible/verseKey';
import { clampSplit, newPane, type Pane } from '../../domain/panes';
import { initialReader, type ReaderState } from './readerSlice';

const passage = z.string().transform((id, context) => {
  const parsed = parsePassageId(id);
  if (!parsed) context.addIssue('Not a passage');
  return parsed ?? z.NEVER;
});

const pane = z
  .object({ passage, translation: z.enum(TRANSLATIONS), top: z.string() })
  .transform((saved): Pane => {
    const top = parseVerseId(saved.top);
    const shown = chapterPassage(saved.passage.start, saved.passage.end);
    const start = newPane(saved.passage, saved.translation);
    return top !== undefined && containsVerse(shown, top) ? { ...start, top } : start;
  });

const savedReader = z.object({
  a: pane.catch(initialReader.a),
  b: pane.nullable().catch(null),
  split: z.number().transform(clampSplit).catch(initialReader.split),
  recentPairs: z.array(z.tuple([passage, passage])).catch([]),
});

const savePane = (shown: Pane | null): object | null =>
  shown && {
    passage: toPassageId(shown.passage),
    translation: shown.translation,
    top: toVerseId(shown.top),
  };

export const saveReader = ({ a, b, split, recentPairs }: ReaderState): object => ({
  a: savePane(a),
  b: savePane(b),
  split,
  recentPairs: recentPairs.map(pair => pair.map(toPassageId)),
});

/** Whatever part of the saved state is not valid starts afresh. */
export const restoreReader = (saved: unknown): ReaderState => ({
  ...initialReader,
  ...savedReader.safeParse(saved).data,
});

/** Whether a saved pane names a place that the Bible lacks. */
export function hasLostPlace(saved: unknown): boolean {
  const panes = z.object({ a: pane, b: pane.nullable() });
  return saved !== null && !panes.safeParse(saved).success;
}
