import { memo, useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Problem } from '../../blocks/Action';
import { Icon, IconButton } from '../../blocks/Icon';
import { Label } from '../../blocks/Label';
import { PillButton } from '../../blocks/PillButton';
import { TextField } from '../../blocks/TextField';
import { color, layout, space, TOUCH_TARGET } from '../../theme/tokens';

export interface PointHandlers {
  select(id: number): void;
  type(id: number, heading: string): void;
  next(): void;
  open(sheet: 'range' | 'menu', id: number): void;
  /** `rows` is how far the point was dragged. */
  drop(id: number, rows: number): void;
}

interface PointEditorProps {
  id: number;
  level: number;
  heading: string;
  label: string;
  range: string;
  hint: string;
  problem: string | undefined;
  selected: boolean;
  handlers: PointHandlers;
}

export const PointEditor = memo(function PointEditor(props: PointEditorProps): ReactElement {
  const { id, heading, label, selected, handlers } = props;
  const { t } = useTranslation();
  const input = useRef<TextInput>(null);
  // The field is remade only when its heading changes other than by typing, as by Undo.
  const field = useRef({ text: heading, key: 0 }).current;
  if (field.text !== heading) Object.assign(field, { text: heading, key: field.key + 1 });
  useEffect(() => {
    if (selected) input.current?.focus();
  }, [selected]);

  const [dragged, setDragged] = useState(0);
  const drag = useMemo(() => {
    let from = 0;
    return Gesture.Pan()
      .runOnJS(true)
      .minDistance(2)
      .onBegin(event => void (from = event.absoluteY))
      .onUpdate(event => setDragged(event.absoluteY - from))
      .onEnd(event => handlers.drop(id, Math.round((event.absoluteY - from) / TOUCH_TARGET)))
      .onFinalize(() => setDragged(0));
  }, [handlers, id]);

  return (
    <View
      testID="outline-point"
      style={[
        layout.divided,
        { paddingLeft: props.level * space.l, transform: [{ translateY: dragged }] },
        (selected || dragged !== 0) && { backgroundColor: color.tint },
      ]}
    >
      <View style={[layout.row, { gap: space.xs }]}>
        <GestureDetector gesture={drag}>
          <View testID="drag-point" style={styles.grip}>
            <Icon icon="drag-vertical" size={20} tone="quiet" />
          </View>
        </GestureDetector>
        <Label tone="primary" bold>
          {label}
        </Label>
        <TextField
          key={field.key}
          ref={input}
          label={t('outlines.heading', { label })}
          placeholder={props.hint}
          defaultValue={heading}
          returnKeyType="next"
          submitBehavior="submit"
          blurOnSubmit={false}
          style={{ flex: 1, paddingHorizontal: space.xs }}
          onFocus={() => handlers.select(id)}
          onSubmitEditing={handlers.next}
          onChangeText={text => {
            field.text = text;
            handlers.type(id, text);
          }}
        />
        <PillButton text={props.range} onPress={() => handlers.open('range', id)} />
        <IconButton
          icon="dots-vertical"
          label={t('outlines.pointMenu', { label })}
          onPress={() => handlers.open('menu', id)}
        />
      </View>
      {props.problem !== undefined && (
        <View style={{ paddingLeft: 36 }}>
          <Problem text={props.problem} />
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  grip: { width: 32, height: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
});
