import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { color, layout, space } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Label } from './Label';
import { Tap } from './Tap';

interface ToggleChipProps {
  label: string;
  on: boolean;
  icon?: IconName;
  count?: number;
  onPress: () => void;
}

export function ToggleChip({ label, on, icon, count, onPress }: ToggleChipProps): ReactElement {
  const tone = on ? 'page' : 'text';
  const shown = on ? 'check' : icon;
  return (
    <Tap role="switch" aria-checked={on} aria-label={label} onPress={onPress}>
      <View style={[layout.row, styles.chip, on && { backgroundColor: color.primary }]}>
        {shown && <Icon icon={shown} size={15} tone={tone} />}
        <Label size="small" tone={tone}>
          {label}
        </Label>
        {Boolean(count) && (
          <Label size="caption" bold tone={on ? 'page' : 'primary'}>
            {count}
          </Label>
        )}
      </View>
    </Tap>
  );
}

export const ChipRow = ({ children }: { children: ReactNode }): ReactElement => (
  <View>
    <ScrollView horizontal keyboardShouldPersistTaps="handled" contentContainerStyle={styles.row}>
      {children}
    </ScrollView>
  </View>
);

const styles = StyleSheet.create({
  row: { gap: space.xs, paddingHorizontal: space.m },
  chip: {
    gap: 2,
    paddingHorizontal: space.s,
    paddingVertical: space.xs,
    borderRadius: 16,
    borderWidth: 1,
    borderColor: color.band,
    backgroundColor: color.page,
  },
});
