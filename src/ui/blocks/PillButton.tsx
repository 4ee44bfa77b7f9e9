import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { color, space } from '../theme/tokens';
import { Label } from './Label';
import { Tap, type TapProps } from './Tap';

/** A small grey chip on a full-sized target. */
export function PillButton({ text, ...tap }: TapProps & { text: string }): ReactElement {
  return (
    <Tap {...tap}>
      <Label size="small" tone="primary" style={styles.pill}>
        {text}
      </Label>
    </Tap>
  );
}

const styles = StyleSheet.create({
  pill: {
    backgroundColor: color.band,
    borderRadius: 6,
    paddingHorizontal: space.s,
    paddingVertical: 3,
    textAlign: 'center',
  },
});
