import { chapterPassage, type VerseRange } from '../../domain/bible/passage';
import type { TranslationId } from '../../domain/bible/verse';
import { loadReading, type Reading } from '../../storage/queries/reading';
import { useQuery, useServices } from '../services';

export type { Reading };

/** The translation asked for, or the KJV in a build that has no other. */
export function useAvailable(translation: TranslationId): TranslationId {
  return useServices().bible.translations.includes(translation) ? translation : 'kjv';
}

/** The whole chapters that hold a range. While they load, the last ones stay. */
export function useReading(asked: TranslationId, range: VerseRange): Reading | undefined {
  const translation = useAvailable(asked);
  const chapters = chapterPassage(range.start, range.end);
  const { data, error } = useQuery(
    ['reading', translation, chapters.start, chapters.end],
    ['outline', 'highlight', 'bookmark'],
    ({ bible, library }) => loadReading(bible, library, translation, chapters),
  );
  if (error) throw error;
  return data;
}
