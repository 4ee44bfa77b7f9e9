import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import type { Verse } from '../../../domain/bible/verse';
import type { VerseKey } from '../../../domain/bible/verseKey';
import { tapVerse } from '../../../domain/outline/session';
import { openingWords } from '../../../domain/outline/starters';
import { layout, WIDE } from '../../theme/tokens';
import { PointList, type PointListProps } from './PointList';
import { ScriptureColumn } from './ScriptureColumn';

/** The narrowest phone, on its side. */
const LANDSCAPE = 560;
/** Under this height, as with a keyboard open, a fixed band would crowd out the text. */
const SHORT = 360;

export function useSideBySide(): boolean {
  const { width, height } = useWindowDimensions();
  return width >= (width > height ? LANDSCAPE : WIDE);
}

type WorkspaceProps = Omit<PointListProps, 'hintFor'> & { verses: readonly Verse[] };

/** The points, with the text that they divide below or beside them. */
export function Workspace({ verses, ...list }: WorkspaceProps): ReactElement {
  const { points, session, update } = list;
  const { t } = useTranslation();
  const sideBySide = useSideBySide();
  const [short, setShort] = useState(false);
  const texts = useMemo(() => new Map(verses.map(({ key, text }) => [key, text])), [verses]);
  const startAt = useCallback((key: VerseKey) => update(now => tapVerse(now, key)), [update]);
  const startAtVerse = useCallback(({ key }: Verse) => startAt(key), [startAt]);
  return (
    <View
      style={[layout.fill, sideBySide && { flexDirection: 'row' }]}
      onLayout={({ nativeEvent }) => setShort(nativeEvent.layout.height < SHORT)}
    >
      <PointList
        {...list}
        hintFor={key => t('outlines.hint', { words: openingWords(texts.get(key) ?? '') })}
      />
      <ScriptureColumn
        scope={session.scope}
        verses={verses}
        points={points}
        selected={points.find(point => point.id === session.selected)}
        readingAt={session.readingAt}
        short={short}
        beside={sideBySide}
        onVerse={startAtVerse}
        onChapter={startAt}
      />
    </View>
  );
}
