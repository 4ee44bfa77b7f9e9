import { useCallback, type ReactElement, type RefObject } from 'react';
import type { Passage } from '../../../../domain/bible/passage';
import type { Verse } from '../../../../domain/bible/verse';
import { chapterEnd, chapterStart } from '../../../../domain/bible/verseKey';
import type { Side } from '../../../../domain/panes';
import { comparedIn, paneOf } from '../../../../state/reader/readerSlice';
import { useAvailable, useReading, type Reading } from '../../../../state/reader/useReading';
import { useAppSelector } from '../../../../state/store';
import { useVerseRenderer, type MarksByVerse } from './useVerseRenderer';

export interface PaneContent {
  passage: Passage;
  reading: Reading | undefined;
  /** Whether `reading` is of the pane's passage, and not still of the one before. */
  current: boolean;
  renderVerse: (verse: Verse) => ReactElement;
  swiping: RefObject<boolean>;
}

export function usePaneContent(
  side: Side,
  marks: MarksByVerse | undefined,
  onVerse: (side: Side, verse: Verse) => void,
  swiping: RefObject<boolean>,
): PaneContent {
  const isOpen = useAppSelector(({ reader }) => reader[side] !== null);
  const passage = useAppSelector(({ reader }) => comparedIn(reader, side));
  const translation = useAvailable(
    useAppSelector(({ reader }) => paneOf(reader, side).translation),
  );
  const reading = useReading(translation, isOpen ? passage : null);
  const press = useCallback(
    (verse: Verse) => void (swiping.current || onVerse(side, verse)),
    [onVerse, side, swiping],
  );
  const current =
    reading?.translation === translation &&
    reading.range.start === chapterStart(passage.start) &&
    reading.range.end === chapterEnd(passage.end);
  const renderVerse = useVerseRenderer(reading, passage, current ? marks : undefined, press);
  return { passage, reading, current, renderVerse, swiping };
}
