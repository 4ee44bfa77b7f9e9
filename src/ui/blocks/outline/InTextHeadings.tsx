import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { innermost } from '../../../domain/outline/headings';
import type { NumberedPoint } from '../../../domain/outline/points';
import { color, layout, space } from '../../theme/tokens';
import { ScaledLabel, useTextScale } from './ScaledLabel';

type Shown = NumberedPoint & { source?: 'book' | 'chapter'; continuing?: boolean };

/** The reader's own headings, set apart from Scripture by a rule, a colour and a smaller size. */
export function InTextHeadings({ headings }: { headings: readonly Shown[] }): ReactElement {
  const { t } = useTranslation();
  const scale = useTextScale();
  const quiet = { size: 'small', tone: 'quiet', scale } as const;
  // The card just above names every level, so one line is enough to say what goes on.
  const continued = innermost(headings.filter(heading => heading.continuing));
  const starting = headings.filter(heading => !heading.continuing);
  return (
    <View testID="text-headings" style={[layout.column, styles.block]}>
      {continued.map(({ id, label, heading }) => (
        <View key={id} accessible role="heading" style={[layout.row, styles.heading]}>
          <ScaledLabel {...quiet} numberOfLines={1} style={{ flexShrink: 1 }}>
            {label} {heading}
          </ScaledLabel>
          <ScaledLabel
            {...quiet}
            style={{ flexShrink: 0 }}
          >{` ${t('outlines.continuing')}`}</ScaledLabel>
        </View>
      ))}
      {starting.map(({ source, id, level, label, heading }) => (
        <ScaledLabel
          key={`${source} ${id}`}
          role="heading"
          size={level === 0 ? 'body' : 'small'}
          scale={scale}
          bold={level === 0}
          tone={source === 'book' ? 'quiet' : 'primary'}
          style={[styles.heading, { marginLeft: level * space.m }]}
        >
          {label} {heading}
        </ScaledLabel>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { paddingTop: space.s, paddingHorizontal: space.s, gap: 2 },
  heading: { borderLeftWidth: 3, borderLeftColor: color.accent, paddingLeft: space.s },
});
