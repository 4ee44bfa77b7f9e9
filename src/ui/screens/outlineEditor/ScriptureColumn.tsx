import groupBy from 'lodash/groupBy';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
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
import { ToggleChip } from '../../blocks/ToggleChip';
import { VerseRow } from '../../blocks/VerseRow';
import { useLanguage } from '../../messages/i18n';
import { layout, space } from '../../theme/tokens';

interface ScriptureColumnProps {
  scope: OutlineScope;
  verses: readonly Verse[];
  points: readonly NumberedPoint[];
  selected: NumberedPoint | undefined;
  onVerse: (verse: Verse) => void;
  onChapter: (chapter: VerseKey) => void;
}

/** The text being outlined. A book shows as a grid of chapters, or as its whole text. */
export function ScriptureColumn(props: ScriptureColumnProps): ReactElement {
  const { scope, points, selected } = props;
  const { t } = useTranslation();
  const language = useLanguage();
  const isBook = scope.chapter === null;
  const [byVerse, setByVerse] = useState(!isBook);
  const start = selected?.start ?? scopePassage(scope).start;
  const headings = useMemo(() => groupBy(points, 'start'), [points]);
  const opening = points.filter(point => point.start === chapterStart(point.start));
  const at = props.verses.findIndex(verse => coversVerse(verse, start));
  return (
    <View style={layout.fill}>
      <Band>{t(byVerse ? 'outlines.tapVerse' : 'outlines.tapChapter')}</Band>
      {isBook && (
        <View style={[layout.wrap, { paddingHorizontal: space.l }]}>
          <ToggleChip
            label={t('outlines.byVerse')}
            on={byVerse}
            onPress={() => setByVerse(!byVerse)}
          />
        </View>
      )}
      {byVerse ? (
        <AnchoredList
          rows={props.verses}
          visit={`${selected?.id} ${props.verses.length}`}
          destination={() => ({ index: Math.max(0, at), fraction: 0 })}
          onMove={() => undefined}
          renderItem={({ item: verse, index }) => (
            <View>
              {isBook && !sameChapter(verse.key, props.verses[index - 1]?.key ?? 0) && (
                <Band>{formatNumbers(chapterPassage(verse.key), language)}</Band>
              )}
              {verse.key in headings && <InTextHeadings headings={headings[verse.key] ?? []} />}
              <VerseRow verse={verse} size={16} actionIcon="content-cut" onPress={props.onVerse} />
            </View>
          )}
        />
      ) : (
        <ScrollView keyboardShouldPersistTaps="handled">
          <ChapterGrid
            chapters={chaptersOf(scopePassage(scope))}
            outlined={new Set(opening.map(point => chapterOf(point.start)))}
            current={chapterStart(start)}
            onPress={props.onChapter}
          />
        </ScrollView>
      )}
    </View>
  );
}
