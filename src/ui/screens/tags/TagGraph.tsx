import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { Label as TagLabel } from '../../../domain/labels';
import { useTagCounts } from '../../../state/notes';
import { Action } from '../../blocks/Action';
import { Label } from '../../blocks/Label';
import { EmptyState } from '../../blocks/lists';
import { Tap } from '../../blocks/Tap';
import { useRoutes } from '../../routes/params';
import { color, layout, space, TOUCH_TARGET } from '../../theme/tokens';

const AT_A_TIME = 30;
const ROW = TOUCH_TARGET;
/** The channel between the two columns of neighbours, where the edges run. */
const CHANNEL = 96;
const STROKE = { least: 1, most: 7 };

/** From the tag, down the channel and out to a neighbour. Heavier edges are higher, and outermost. */
function edge(index: number, count: number): string {
  const [side, row] = [index % 2 === 0 ? -1 : 1, Math.floor(index / 2)];
  const from = CHANNEL / 2 + side * 14 * (1 - row / Math.ceil(count / 2));
  const y = (row + 0.5) * ROW + space.l;
  return `M ${from} 0 V ${Math.max(0, y - ROW)} Q ${from} ${y} ${(CHANNEL / 2) * (1 + side)} ${y}`;
}

/** Two columns and not a ring, in which 30 names would not fit a phone. */
export function TagGraph({ tag }: { tag: TagLabel }): ReactElement | null {
  const { t } = useTranslation();
  const [routes, related] = [useRoutes(), useTagCounts(tag)];
  const [limit, setLimit] = useState(AT_A_TIME);
  if (!related) return null;
  const [heaviest] = related;
  if (!heaviest) return <EmptyState text={t('library.noRelatedTags')} />;
  const shown = related.slice(0, limit);
  return (
    <ScrollView contentContainerStyle={{ padding: space.m }}>
      <Label bold tone="page" numberOfLines={1} style={styles.hub}>
        {tag.name}
      </Label>
      <View testID="tag-graph" style={styles.neighbours}>
        <View aria-hidden style={styles.edges}>
          <Svg width={CHANNEL} height={Math.ceil(shown.length / 2) * ROW + space.l}>
            {shown.map(({ id, uses }, index) => (
              <Path
                key={id}
                d={edge(index, shown.length)}
                fill="none"
                stroke={color.accent}
                strokeWidth={Math.max(
                  STROKE.least,
                  (STROKE.most * uses) / Math.max(heaviest.uses, 3),
                )}
              />
            ))}
          </Svg>
        </View>
        {shown.map(({ id, name, uses }, index) => (
          <View key={id} style={[styles.cell, index % 2 === 0 ? styles.left : styles.right]}>
            <Tap
              aria-label={t('library.relatedTag', { name, uses })}
              style={{ maxWidth: '100%' }}
              onPress={() => routes.push('Tag', { id })}
            >
              <View style={[layout.row, styles.node]}>
                <Label size="small" numberOfLines={2} style={styles.name}>
                  {name}
                </Label>
                <Label size="small" tone="primary" bold>
                  {uses}
                </Label>
              </View>
            </Tap>
          </View>
        ))}
      </View>
      {related.length > limit && (
        <Action onPress={() => setLimit(limit + AT_A_TIME)}>{t('library.showMore')}</Action>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  hub: {
    alignSelf: 'center',
    textAlign: 'center',
    minWidth: CHANNEL,
    maxWidth: '100%',
    overflow: 'hidden',
    backgroundColor: color.primary,
    borderRadius: 20,
    paddingHorizontal: space.l,
    paddingVertical: space.s,
  },
  neighbours: { flexDirection: 'row', flexWrap: 'wrap', paddingTop: space.l },
  edges: { position: 'absolute', top: 0, left: '50%', marginLeft: -CHANNEL / 2 },
  cell: { width: '50%', height: ROW },
  left: { alignItems: 'flex-end', paddingRight: CHANNEL / 2 },
  right: { alignItems: 'flex-start', paddingLeft: CHANNEL / 2 },
  name: { flexShrink: 1, lineHeight: 17 },
  node: {
    minHeight: 32,
    gap: 6,
    paddingHorizontal: space.s,
    paddingVertical: 2,
    borderRadius: 16,
    borderWidth: 1,
    borderColor: color.accent,
    backgroundColor: color.tint,
  },
});
