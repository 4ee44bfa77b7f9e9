import { useMemo, type ReactElement, type ReactNode, type RefObject } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { layout } from '../../../theme/tokens';

const SWIPE_DISTANCE = 60;

interface SwipeableProps {
  onSwipe: (step: 1 | -1) => void;
  /** True from a swipe's start to the next touch: with a mouse, a swipe also presses its row. */
  swiping: RefObject<boolean>;
  children: ReactNode;
}

export function Swipeable({ onSwipe, swiping, children }: SwipeableProps): ReactElement {
  const pan = useMemo(
    () =>
      Gesture.Pan()
        .runOnJS(true)
        .activeOffsetX([-24, 24])
        .failOffsetY([-16, 16])
        .onBegin(() => void (swiping.current = false))
        .onStart(() => void (swiping.current = true))
        .onEnd(({ translationX }) => {
          if (Math.abs(translationX) > SWIPE_DISTANCE) onSwipe(translationX < 0 ? 1 : -1);
          setTimeout(() => (swiping.current = false), 100);
        }),
    [onSwipe, swiping],
  );
  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <View style={layout.fill}>{children}</View>
    </GestureDetector>
  );
}
