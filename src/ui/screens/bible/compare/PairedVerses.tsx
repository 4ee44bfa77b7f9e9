import { Fragment, useCallback, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatPassage } from '../../../../domain/bible/citation';
import { versePassage } from '../../../../domain/bible/passage';
import { coversVerse } from '../../../../domain/bible/verse';
import { chapterStart, sameChapter, type VerseKey } from '../../../../domain/bible/verseKey';
import type { Comparison } from '../../../../domain/compare/comparison';
import type { PairedRow } from '../../../../domain/compare/rows';
import { otherSide, type Side } from '../../../../domain/panes';
import { reader } from '../../../../state/reader/readerSlice';
import { useAppSelector, useAppStore } from '../../../../state/store';
import { AnchoredList, type Anchor, type AnchoredListHandle } from '../../../blocks/AnchoredList';
import { Label } from '../../../blocks/Label';
import { OutlineCard } from '../../../blocks/outline/OutlineCard';
import { useLanguage } from '../../../messages/i18n';
import { color, space } from '../../../theme/tokens';
import { paneChapters } from '../pane/paneRows';
import { Swipeable } from '../pane/Swipeable';
import { useActivating } from '../pane/useActivating';
import type { PaneContent } from '../pane/usePaneContent';

interface PairedVersesProps {
  comparison: Comparison;
  panes: Record<Side, PaneContent>;
  stacked: boolean;
}

const SIDES = ['a', 'b'] as const;

/** Verse by verse: matching verses share a row. */
export function PairedVerses({ comparison, panes, stacked }: PairedVersesProps): ReactElement {
  const { rows, matches } = comparison;
  const { t } = useTranslation();
  const [store, language] = [useAppStore(), useLanguage()];
  const visit = useAppSelector(({ reader: { a, b } }) => `${a.jumps} ${b?.jumps} ${rows.length}`);
  const list = useRef<AnchoredListHandle>(null);
  const activating = useActivating();
  const turn = useCallback(
    (step: 1 | -1) =>
      void store.dispatch(reader.turn({ side: store.getState().reader.active, step })),
    [store],
  );

  function anchorOf(side: Side, key: VerseKey): Anchor {
    const index = rows.findIndex(row => row[side].some(verse => coversVerse(verse, key)));
    return { index: Math.max(0, index), fraction: 0 };
  }
  function cardBefore(side: Side, key: VerseKey): ReactElement | undefined {
    const { reading } = panes[side];
    const chapter =
      reading && key === chapterStart(key) && paneChapters(reading, language).get(key);
    if (!reading || !chapter) return undefined;
    const goTo = (verse: VerseKey): void => list.current?.moveTo(anchorOf(side, verse));
    return <OutlineCard {...chapter} side={side} links={reading.links} onGoTo={goTo} />;
  }
  function remember({ index }: Anchor, distance?: number): void {
    for (const side of distance ? SIDES : []) {
      const top = rows[index]?.[side][0]?.key;
      if (top) store.dispatch(reader.scrolled({ side, top }));
    }
  }
  function absence(row: PairedRow, side: Side): string {
    const alone = row[otherSide(side)][0]?.key;
    const echo = matches.find(match => match[otherSide(side)] === alone)?.[side];
    if (!echo) return t('compare.noPartner');
    return t('compare.pairedElsewhere', { name: formatPassage(versePassage(echo), language) });
  }
  function cell(row: PairedRow, side: Side): ReactElement {
    const { passage, renderVerse } = panes[side];
    const [first] = row[side];
    const named = first && (stacked || !sameChapter(passage.start, passage.end));
    return (
      <View
        key={side}
        testID={`paired-${side}`}
        {...activating(side)}
        style={[!stacked && { flex: 1 }, side === 'b' && styles.second]}
      >
        {(named || !first) && (
          <Label size="caption" tone="quiet" style={styles.caption}>
            {first
              ? formatPassage(
                  versePassage(first.key, Math.max(...row[side].map(verse => verse.key))),
                  language,
                )
              : absence(row, side)}
          </Label>
        )}
        {row[side].map((verse, index) => (
          <Fragment key={index}>
            {cardBefore(side, verse.key)}
            {renderVerse(verse)}
          </Fragment>
        ))}
      </View>
    );
  }
  return (
    <Swipeable swiping={panes.a.swiping} onSwipe={turn}>
      <AnchoredList
        ref={list}
        rows={rows}
        visit={visit}
        destination={() => anchorOf('a', store.getState().reader.a.top)}
        onMove={remember}
        renderItem={({ item }) => (
          <View testID="paired-row" style={[styles.row, !stacked && { flexDirection: 'row' }]}>
            {SIDES.map(side => cell(item, side))}
          </View>
        )}
      />
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  row: { borderBottomWidth: 1, borderBottomColor: color.rule },
  second: { backgroundColor: color.secondColumn },
  caption: { paddingHorizontal: space.s, paddingVertical: space.xs },
});
