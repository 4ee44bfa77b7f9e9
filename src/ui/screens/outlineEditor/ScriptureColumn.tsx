import groupBy from 'lodash/groupBy';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { formatNumbers } from '../../../domain/bible/citation';
import { chapterPassage, chaptersOf } from '../../../domain/bible/passage';
import { coversVerse, type Verse } from '../../../domain/bible/verse';
import {
  chapterOf,
  chapterStart,
  sameChapter,
  type VerseKey,
} from '../../../domain/bible/verseKey';
import type { NumberedPoint } from '../../../domain/outline/points';
import { scopePassage, type OutlineScope } from '../../../domain/outline/scope';
import { AnchoredList } from '../../blocks/AnchoredList';
import { ChapterGrid } from '../../blocks/ChapterGrid';
import { Band } from '../../blocks/lists';
import { InTextHeadings } from '../../blocks/outline/InTextHeadings';
import { scaledSize, useTextScale } from '../../blocks/outline/ScaledLabel';
import { ToggleChip } from '../../blocks/ToggleChip';
import { VerseRow } from '../../blocks/VerseRow';
import { useLanguage } from '../../messages/i18n';
import { color, layout, space } from '../../theme/tokens';

interface ScriptureColumnProps {
  scope: OutlineScope;
  verses: readonly Verse[];
  points: readonly NumberedPoint[];
  selected: NumberedPoint | undefined;
  /** Shown in place of the selected point's first verse. */
  readingAt: VerseKey | undefined;
  /** There is little height, so the instruction scrolls away with the text. */
  short: boolean;
  beside: boolean;
  onVerse: (verse: Verse) => void;
  onChapter: (chapter: VerseKey) => void;
}

/** The text being outlined. A book shows as a grid of chapters, or as its whole text. */
export function ScriptureColumn(props: ScriptureColumnProps): ReactElement {
  const { scope, points, selected, short } = props;
  const { t } = useTranslation();
  const language = useLanguage();
  const isBook = scope.chapter === null;
  const [byVerse, setByVerse] = useState(!isBook);
  const size = scaledSize('body', useTextScale());
  const start = props.readingAt ?? selected?.start ?? scopePassage(scope).start;
  const headings = useMemo(() => groupBy(points, 'start'), [points]);
  const opening = points.filter(point => point.start === chapterStart(point.start));
  const at = props.verses.findIndex(verse => coversVerse(verse, start));
  // A few lines under the rows: they go to Scripture, not to what the rows say already.
  const cramped = short && !props.beside;
  const instruction = !cramped && (
    <Band>{t(byVerse ? 'outlines.tapVerse' : 'outlines.tapChapter')}</Band>
  );
  const toggle = (
    <View style={[layout.wrap, { paddingHorizontal: space.l }]}>
      <ToggleChip label={t('outlines.byVerse')} on={byVerse} onPress={() => setByVerse(!byVerse)} />
    </View>
  );
  return (
    <View style={[layout.fill, props.beside ? styles.beside : styles.below]}>
      {!short && instruction}
      {isBook && (byVerse || !short) && toggle}
      {byVerse ? (
        <AnchoredList
          rows={props.verses}
          visit={`${selected?.id} ${props.verses.length}`}
          destination={() => ({ index: Math.max(0, at), fraction: 0 })}
          onMove={() => undefined}
          renderItem={({ item: verse, index }) => (
            <View>
              {short && index === 0 && instruction}
              {isBook && !sameChapter(verse.key, props.verses[index - 1]?.key ?? 0) && (
                <Band>{formatNumbers(chapterPassage(verse.key), language)}</Band>
              )}
              {verse.key in headings && !(cramped && index === at) && (
                <InTextHeadings headings={headings[verse.key] ?? []} />
              )}
              <VerseRow
                verse={verse}
                size={size}
                actionIcon="content-cut"
                onPress={props.onVerse}
              />
            </View>
          )}
        />
      ) : (
        <ScrollView keyboardShouldPersistTaps="handled">
          {short && instruction}
          {short && toggle}
          <ChapterGrid
            chapters={chaptersOf(scopePassage(scope))}
            outlined={new Set(opening.map(point => chapterOf(point.start)))}
            filledLabel={t('outlines.startsSection')}
            current={chapterStart(start)}
            onPress={props.onChapter}
          />
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  beside: { borderLeftWidth: 1, borderColor: color.band },
  below: { borderTopWidth: 1, borderColor: color.rule },
});
