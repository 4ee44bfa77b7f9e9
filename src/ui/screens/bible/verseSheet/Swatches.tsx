import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { HIGHLIGHT_COLORS, type HighlightColor } from '../../../../domain/records';
import { Icon } from '../../../blocks/Icon';
import { markCurrent } from '../../../blocks/markCurrent';
import { Tap } from '../../../blocks/Tap';
import { color, highlightColor, layout, space } from '../../../theme/tokens';

interface SwatchesProps {
  chosen: HighlightColor | undefined;
  onChoose: (color: HighlightColor | null) => void;
}

export function Swatches({ chosen, onChoose }: SwatchesProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={[layout.wrap, { paddingHorizontal: space.l, paddingVertical: space.s }]}>
      {[...HIGHLIGHT_COLORS, null].map(name => (
        <Tap
          key={name}
          aria-label={t(`reader.${name ?? 'noHighlight'}`)}
          {...markCurrent(name === chosen)}
          style={[styles.swatch, name && { backgroundColor: highlightColor[name] }]}
          onPress={() => onChoose(name)}
        >
          {name === chosen && <Icon icon="check" />}
          {!name && <Icon icon="cancel" tone="quiet" />}
        </Tap>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  swatch: { borderRadius: 22, borderWidth: 1, borderColor: color.rule, alignItems: 'center' },
});
