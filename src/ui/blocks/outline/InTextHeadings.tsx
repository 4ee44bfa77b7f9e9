import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { NumberedPoint } from '../../../domain/outline/points';
import { color, layout, space } from '../../theme/tokens';
import { Label } from '../Label';

type Shown = NumberedPoint & { source?: 'book' | 'chapter'; continuing?: boolean };

/** The reader's own headings, set apart from Scripture by a rule, a colour and a smaller size. */
export function InTextHeadings({ headings }: { headings: readonly Shown[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <View testID="text-headings" style={[layout.column, styles.block]}>
      {headings.map(({ source, id, level, label, heading, continuing }) => (
        <Label
          key={`${source} ${id}`}
          role="heading"
          size={level === 0 && !continuing ? 'body' : 'small'}
          bold={level === 0}
          tone={source === 'book' ? 'quiet' : 'primary'}
          style={[styles.heading, { marginLeft: level * space.m }]}
        >
          {label} {heading}
          {continuing && ` ${t('outlines.continuing')}`}
        </Label>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { paddingTop: space.s, paddingHorizontal: space.s, gap: 2 },
  heading: { borderLeftWidth: 3, borderLeftColor: color.accent, paddingLeft: space.s },
});
