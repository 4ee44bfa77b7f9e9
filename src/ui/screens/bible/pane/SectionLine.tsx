import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';
import type { Heading } from '../../../../domain/outline/headings';
import { Label } from '../../../blocks/Label';
import { color, layout, space } from '../../../theme/tokens';

export const SECTION_LINE_HEIGHT = 28;

/** Names the section being read once the outline card is out of view. */
export function SectionLine(props: { section: Heading; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const { label, heading } = props.section;
  return (
    <Pressable
      role="button"
      testID="section-line"
      aria-label={t('outlines.currentSection', { heading })}
      hitSlop={{ bottom: 16 }}
      style={styles.line}
      onPress={props.onPress}
    >
      <Label size="small" tone="primary" numberOfLines={1} style={[layout.column, styles.text]}>
        {label} {heading}
      </Label>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  // Over the text, so that its coming and going moves nothing.
  line: {
    position: 'absolute',
    width: '100%',
    zIndex: 1,
    height: SECTION_LINE_HEIGHT,
    justifyContent: 'center',
    backgroundColor: color.tint,
  },
  text: { paddingHorizontal: space.m },
});
