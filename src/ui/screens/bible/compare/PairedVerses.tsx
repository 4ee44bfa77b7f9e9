import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatPassage } from '../../../../domain/bible/citation';
import { versePassage } from '../../../../domain/bible/passage';
import { coversVerse } from '../../../../domain/bible/verse';
import { sameChapter } from '../../../../domain/bible/verseKey';
import type { Comparison } from '../../../../domain/compare/comparison';
import type { PairedRow } from '../../../../domain/compare/rows';
import { otherSide, type Side } from '../../../../domain/panes';
import { reader } from '../../../../state/reader/readerSlice';
import { useAppSelector, useAppStore } from '../../../../state/store';
import { AnchoredList, type Anchor } from '../../../blocks/AnchoredList';
import { Label } from '../../../blocks/Label';
import { useLanguage } from '../../../messages/i18n';
import { color, space } from '../../../theme/tokens';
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

  function destination(): Anchor {
    const { top } = store.getState().reader.a;
    const index = rows.findIndex(row => row.a.some(verse => coversVerse(verse, top)));
    return { index: Math.max(0, index), fraction: 0 };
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
          <Fragment key={index}>{renderVerse(verse)}</Fragment>
        ))}
      </View>
    );
  }
  return (
    <AnchoredList
      rows={rows}
      visit={visit}
      destination={destination}
      onMove={remember}
      renderItem={({ item }) => (
        <View testID="paired-row" style={[styles.row, !stacked && { flexDirection: 'row' }]}>
          {SIDES.map(side => cell(item, side))}
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  row: { borderBottomWidth: 1, borderBottomColor: color.rule },
  second: { backgroundColor: color.secondColumn },
  caption: { paddingHorizontal: space.s, paddingVertical: space.xs },
});
