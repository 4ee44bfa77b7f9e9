import groupBy from 'lodash/groupBy';
import { useCallback, useMemo, type ReactElement } from 'react';
import { containsVerse, type Passage } from '../../../../domain/bible/passage';
import { coversVerse, type Verse } from '../../../../domain/bible/verse';
import { fromVerseId, type VerseKey } from '../../../../domain/bible/verseKey';
import type { Reading } from '../../../../state/reader/useReading';
import { useSetting } from '../../../../state/store';
import { VerseRow, type TextMark } from '../../../blocks/VerseRow';

export type MarksByVerse = ReadonlyMap<VerseKey, readonly TextMark[]>;

/** Draws a pane's verses with all that belongs to them, wherever they are shown. */
export function useVerseRenderer(
  reading: Reading | undefined,
  passage: Passage,
  compared: MarksByVerse | undefined,
  onPress: (verse: Verse) => void,
): (verse: Verse) => ReactElement {
  const size = useSetting('textSize');
  // A memo's offsets are into the KRV's wording.
  const memos = useMemo(
    () => groupBy(reading?.translation === 'krv' ? reading.memos : [], m => fromVerseId(m.verseId)),
    [reading],
  );
  return useCallback(
    verse => {
      const phrases = (memos[verse.key] ?? []).map((memo): TextMark => ({
        start: memo.startChar,
        end: memo.endChar,
        kind: 'memo',
      }));
      const marks = compared?.get(verse.key);
      return (
        <VerseRow
          verse={verse}
          size={size}
          onPress={onPress}
          highlight={reading?.highlights.get(verse.key) ?? reading?.highlights.get(verse.lastKey)}
          marks={phrases.length > 0 ? [...phrases, ...(marks ?? [])] : marks}
          marked={
            !passage.wholeChapters &&
            (containsVerse(passage, verse.key) || coversVerse(verse, passage.start))
          }
          bookmarked={reading?.bookmarked.has(verse.key)}
          annotated={
            phrases.length > 0 ||
            reading?.links.some(
              link => link.kind === 'reflection' && coversVerse(verse, link.start),
            )
          }
        />
      );
    },
    [reading, passage, compared, onPress, size, memos],
  );
}
