import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, Text, type TextInput } from 'react-native';
import type { WrappingLineProps } from './viewProps';

const BOX = { position: 'relative', display: 'flex', flex: 1, minWidth: 0 } as const;

/** A textarea does not grow by itself, so it lies over an unseen copy of its text. */
export function WrappingLine({ shown, style, onEnter, children }: WrappingLineProps): ReactElement {
  const box = useRef<HTMLDivElement>(null);
  useEffect(() => {
    // Unlike a key press, this comes once, and only after a syllable in composition is complete.
    function takeEnter(event: InputEvent): void {
      if (!/^insert(LineBreak|Paragraph)$/.test(event.inputType)) return;
      event.preventDefault();
      onEnter();
    }
    const element = box.current;
    element?.addEventListener('beforeinput', takeEnter);
    return () => element?.removeEventListener('beforeinput', takeEnter);
  }, [onEnter]);
  return (
    <div ref={box} style={BOX}>
      <Text aria-hidden style={[style, styles.copy]}>
        {shown}
      </Text>
      {children({ multiline: true, style: [style, styles.field] })}
    </div>
  );
}

/** A textarea would take the caret at its start. One that was clicked keeps it where it is. */
export function focusAtEnd(field: TextInput): void {
  if (!(field instanceof HTMLTextAreaElement) || document.activeElement === field) return;
  field.setSelectionRange(field.value.length, field.value.length);
  field.focus();
}

const styles = StyleSheet.create({
  copy: { flex: 1, minWidth: 0, opacity: 0 },
  field: { position: 'absolute', width: '100%', height: '100%', overflow: 'hidden' },
});
