import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Label } from '../blocks/Label';
import { Tap } from '../blocks/Tap';
import { color, layout } from '../theme/tokens';

export interface Tool {
  label: string;
  onPress: () => void;
}

export function ToolStrip({ tools }: { tools: readonly Tool[] }): ReactElement {
  return (
    <View style={styles.strip}>
      <View style={[layout.row, layout.column]}>
        {tools.map(({ label, onPress }) => (
          <Tap key={label} onPress={onPress} style={styles.tool}>
            <Label size="small">{label}</Label>
          </Tap>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { borderTopWidth: 1, borderBottomWidth: 1, borderColor: color.accent },
  tool: { flex: 1, alignItems: 'center' },
});
