import { bookPassage, chapterPassage, type VerseRange } from '../../domain/bible/passage';
import type { TranslationId } from '../../domain/bible/verse';
import { chapterEnd } from '../../domain/bible/verseKey';
import {
  linkedNotes,
  loadReading,
  type LinkedNote,
  type Reading,
} from '../../storage/queries/reading';
import { useQuery, useServices } from '../services';

export type { LinkedNote, Reading };

const LINKED = ['reflection', 'material', 'materialLink'] as const;

/** The translation asked for, or the KJV in a build that has no other. */
export function useAvailable(translation: TranslationId): TranslationId {
  return useServices().bible.translations.includes(translation) ? translation : 'kjv';
}

export function useLinkedNotes(book: number): readonly LinkedNote[] {
  const notes = useQuery(['linkedNotes', book], LINKED, ({ library }) =>
    linkedNotes(library, bookPassage(book)),
  );
  return notes.data ?? [];
}

/** A passage's words, as far as the end of its first chapter. */
export function useQuotation({ start, end }: VerseRange): string | undefined {
  const translation = useAvailable('krv');
  return useQuery(['quotation', start, end], [], async ({ bible }) => {
    const verses = await bible.verses(translation, {
      start,
      end: Math.min(end, chapterEnd(start)),
    });
    return verses.map(verse => verse.text).join(' ') + (end > chapterEnd(start) ? ' …' : '');
  }).data;
}

/** The whole chapters that hold a range. While they load, the last ones stay. */
export function useReading(asked: TranslationId, range: VerseRange | null): Reading | undefined {
  const translation = useAvailable(asked);
  const chapters = range && chapterPassage(range.start, range.end);
  const { data, error } = useQuery(
    chapters && ['reading', translation, chapters.start, chapters.end],
    ['outline', 'highlight', 'bookmark', 'phraseMemo', ...LINKED],
    async ({ bible, library }) =>
      chapters ? loadReading(bible, library, translation, chapters) : undefined,
  );
  if (error) throw error;
  return chapters ? data : undefined;
}
