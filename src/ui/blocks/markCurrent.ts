import type { AccessibilityProps } from 'react-native';

/** Tells a screen reader which of several is the present one. Phones have no `aria-current`. */
export const markCurrent = (
  current?: boolean,
): AccessibilityProps & { 'aria-current'?: boolean } => ({
  'aria-current': current,
  accessibilityState: { selected: current },
});
