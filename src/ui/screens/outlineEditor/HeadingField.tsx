import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, type TextInput } from 'react-native';
import { focusAtEnd, WrappingLine } from '../../../platform/WrappingLine';
import { TextField } from '../../blocks/TextField';
import { FONT, space, TOUCH_TARGET } from '../../theme/tokens';

interface HeadingFieldProps {
  label: string;
  heading: string;
  hint: string;
  focused: boolean;
  onFocus: () => void;
  onChange: (text: string) => void;
  onEnter: () => void;
}

const LINE_HEIGHT = 22;

export function HeadingField(props: HeadingFieldProps): ReactElement {
  const { heading, hint, focused } = props;
  const input = useRef<TextInput>(null);
  // The field is remade only when its heading is not what was typed: after Undo, or a pasted line break.
  const field = useRef({ text: heading, key: 0, refocusings: 0 }).current;
  if (field.text !== heading) {
    Object.assign(field, { text: heading, key: field.key + 1 });
    if (input.current?.isFocused()) field.refocusings++;
  }
  useEffect(() => {
    if (focused && input.current) focusAtEnd(input.current);
  }, [focused, field.refocusings]);
  return (
    <WrappingLine shown={heading || hint} style={styles.text} onEnter={props.onEnter}>
      {wrapping => (
        <TextField
          key={field.key}
          {...wrapping}
          ref={input}
          label={props.label}
          placeholder={hint}
          defaultValue={heading}
          returnKeyType="next"
          onFocus={props.onFocus}
          onChangeText={text => {
            field.text = text;
            props.onChange(text);
          }}
        />
      )}
    </WrappingLine>
  );
}

const styles = StyleSheet.create({
  text: {
    fontFamily: FONT,
    fontSize: 16,
    lineHeight: LINE_HEIGHT,
    paddingHorizontal: space.xs,
    paddingVertical: (TOUCH_TARGET - LINE_HEIGHT) / 2,
  },
});
