import type { ReactElement, ReactNode } from 'react';
import { Platform, Text, TextInput, type StyleProp, type TextStyle } from 'react-native';

/** On iOS a selectable `Text` copies only as a whole, and on Android a read-only field is dead. */
export function SelectableText(props: {
  style: StyleProp<TextStyle>;
  children: ReactNode;
}): ReactElement {
  if (Platform.OS !== 'ios') return <Text selectable {...props} />;
  return (
    <TextInput multiline editable={false} scrollEnabled={false} style={props.style}>
      <Text>{props.children}</Text>
    </TextInput>
  );
}
