import { useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { color, FONT, space, TOUCH_TARGET } from '../theme/tokens';

interface TextFieldProps extends Omit<TextInputProps, 'value' | 'maxLength'> {
  label: string;
  pill?: boolean;
  ref?: Ref<TextInput>;
}

/**
 * Uncontrolled, since writing a value back while a Korean keyboard composes splits the syllable.
 * To reset it, change its `key`.
 */
export function TextField({ label, pill, style, ...input }: TextFieldProps): ReactElement {
  const [firstValue] = useState(input.defaultValue);
  return (
    <TextInput
      aria-label={label}
      placeholderTextColor={color.quiet}
      autoCorrect={false}
      autoCapitalize="none"
      {...input}
      defaultValue={firstValue}
      style={[styles.field, pill && styles.pill, style]}
    />
  );
}

const styles = StyleSheet.create({
  field: {
    minHeight: TOUCH_TARGET,
    minWidth: 0,
    fontFamily: FONT,
    fontSize: 16,
    color: color.text,
  },
  pill: { borderWidth: 2, borderColor: color.accent, borderRadius: 22, paddingHorizontal: space.l },
});
