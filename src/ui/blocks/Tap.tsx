import type { ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { TOUCH_TARGET } from '../theme/tokens';

export interface TapProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** A button of any look: large enough for a thumb, and dimmed while pressed. */
export function Tap({ style, ...pressable }: TapProps): ReactElement {
  return (
    <Pressable
      role="button"
      {...pressable}
      style={({ pressed }) => [styles.target, style, (pressed || pressable.disabled) && styles.dim]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, justifyContent: 'center' },
  dim: { opacity: 0.4 },
});
