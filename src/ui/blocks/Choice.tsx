import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { color } from '../theme/tokens';
import { Label } from './Label';
import { markCurrent } from './markCurrent';
import { Tap, type TapProps } from './Tap';

interface ChoiceProps extends TapProps {
  text: string | number;
  filled?: boolean;
  current?: boolean;
}

/** One cell of a grid of chapter numbers or words. */
export function Choice({ text, filled, current, ...tap }: ChoiceProps): ReactElement {
  return (
    <Tap
      {...markCurrent(current)}
      {...tap}
      style={[styles.cell, current && styles.current, filled && styles.filled]}
    >
      <Label tone={filled ? 'page' : 'text'} bold={filled || current}>
        {text}
      </Label>
    </Tap>
  );
}

const styles = StyleSheet.create({
  cell: {
    alignItems: 'center',
    paddingHorizontal: 6,
    borderRadius: 6,
    borderWidth: 1,
    borderColor: color.rule,
  },
  current: { borderWidth: 3, borderColor: color.accent },
  filled: { backgroundColor: color.primary },
});
