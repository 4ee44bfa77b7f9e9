import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { reader } from '../../../../state/reader/readerSlice';
import { useAppSelector, useAppStore } from '../../../../state/store';
import { Icon } from '../../../blocks/Icon';
import { color, TOUCH_TARGET } from '../../../theme/tokens';

const STEP = 0.05;
const KEY_STEPS: Record<string, number> = {
  ArrowUp: -1,
  ArrowLeft: -1,
  ArrowDown: 1,
  ArrowRight: 1,
};

/** The grip between the panes. `extent` is the length that they share. */
export function Divider({ stacked, extent }: { stacked: boolean; extent: number }): ReactElement {
  const { t } = useTranslation();
  const store = useAppStore();
  const split = useAppSelector(state => state.reader.split);
  const nudge = (steps = 0): void => void store.dispatch(reader.resize(split + steps * STEP));
  const drag = useMemo(() => {
    let from = { split: 0, at: 0 };
    const along = (event: { absoluteX: number; absoluteY: number }): number =>
      stacked ? event.absoluteY : event.absoluteX;
    return Gesture.Pan()
      .runOnJS(true)
      .minDistance(1)
      .onBegin(event => void (from = { split: store.getState().reader.split, at: along(event) }))
      .onUpdate(event =>
        store.dispatch(reader.resize(from.split + (along(event) - from.at) / extent)),
      );
  }, [store, stacked, extent]);
  const keyboard = { onKeyDown: (event: { key: string }) => nudge(KEY_STEPS[event.key]) };
  return (
    <GestureDetector gesture={drag}>
      <View
        accessible
        // A slider on the web too; iOS ignores role="slider".
        accessibilityRole="adjustable"
        tabIndex={0}
        aria-label={t('compare.divider')}
        aria-valuemin={25}
        aria-valuemax={75}
        aria-valuenow={Math.round(split * 100)}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={event =>
          nudge(event.nativeEvent.actionName === 'increment' ? 1 : -1)
        }
        hitSlop={stacked ? undefined : { left: 14, right: 14 }}
        style={[styles.grip, stacked ? styles.inBar : styles.upright]}
        {...keyboard}
      >
        <Icon
          icon={stacked ? 'drag-horizontal' : 'drag-vertical'}
          size={stacked ? 24 : 16}
          tone="quiet"
        />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  grip: { alignItems: 'center', justifyContent: 'center', backgroundColor: color.band },
  inBar: { flex: 1, height: TOUCH_TARGET },
  upright: { width: 16 },
});
