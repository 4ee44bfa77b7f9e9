import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { color, FONT } from '../theme/tokens';

interface LabelProps extends TextProps {
  size?: keyof typeof sizes;
  tone?: keyof typeof color;
  bold?: boolean;
}

/** All of the interface's text. */
export function Label({
  size = 'body',
  tone = 'text',
  bold,
  style,
  ...text
}: LabelProps): ReactElement {
  return (
    <Text
      lineBreakStrategyIOS="hangul-word"
      {...text}
      style={[sizes[size], { color: color[tone], fontWeight: bold ? '700' : '400' }, style]}
    />
  );
}

const type = (fontSize: number) => ({ fontFamily: FONT, fontSize, lineHeight: fontSize * 1.5 });
const sizes = StyleSheet.create({
  caption: type(12),
  small: type(14),
  body: type(16),
  title: type(18),
  heading: type(20),
});
