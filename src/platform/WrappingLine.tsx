import type { ReactElement } from 'react';
import type { TextInput } from 'react-native';
import type { WrappingLineProps } from './viewProps';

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
