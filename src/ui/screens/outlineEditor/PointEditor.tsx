import { memo, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Problem } from '../../blocks/Action';
import { Icon, IconButton } from '../../blocks/Icon';
import { Label } from '../../blocks/Label';
import { PillButton } from '../../blocks/PillButton';
import { color, layout, space, TOUCH_TARGET } from '../../theme/tokens';
import { HeadingField } from './HeadingField';

export interface PointHandlers {
  select(id: number): void;
  type(id: number, heading: string): void;
  next(): void;
  open(sheet: 'range' | 'menu', id: number): void;
  /** `distance` is how far down the point was dragged. */
  drop(id: number, distance: number): void;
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
  focused: boolean;
  handlers: PointHandlers;
}

export const PointEditor = memo(function PointEditor(props: PointEditorProps): ReactElement {
  const { id, heading, label, selected, focused, handlers } = props;
  const { t } = useTranslation();
  const [dragged, setDragged] = useState(0);
  const drag = useMemo(() => {
    let from = 0;
    return Gesture.Pan()
      .runOnJS(true)
      .minDistance(2)
      .onBegin(event => void (from = event.absoluteY))
      .onUpdate(event => setDragged(event.absoluteY - from))
      .onEnd(event => handlers.drop(id, event.absoluteY - from))
      .onFinalize(() => setDragged(0));
  }, [handlers, id]);

  return (
    <View
      testID="outline-point"
      style={[
        layout.divided,
        { paddingLeft: props.level * space.m, transform: [{ translateY: dragged }] },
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
        <HeadingField
          label={t('outlines.heading', { label })}
          heading={heading}
          hint={props.hint}
          focused={focused}
          onFocus={() => handlers.select(id)}
          onChange={text => handlers.type(id, text)}
          onEnter={handlers.next}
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
