import type { ReactElement } from 'react';
import type { StyleProp, TextInput, TextInputProps, TextStyle } from 'react-native';

export interface WrappingLineProps {
  /** What the field shows: its text, or else its placeholder. */
  shown: string;
  style: StyleProp<TextStyle>;
  onEnter: () => void;
  children: (field: TextInputProps) => ReactElement;
}

/** Makes a field wrap and grow with its one line of text. Enter never breaks the line. */
export function WrappingLine({ style, onEnter, children }: WrappingLineProps): ReactElement {
  return children({
    multiline: true,
    scrollEnabled: false,
    submitBehavior: 'submit',
    onSubmitEditing: onEnter,
    style: [style, { flex: 1 }],
  });
}

export const focusAtEnd = (field: TextInput): void => field.focus();
