import type { FlashListRef, ListRenderItem } from '@shopify/flash-list';
import {
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState,
  type ReactElement,
  type Ref,
} from 'react';
import { View, type NativeScrollEvent, type NativeSyntheticEvent } from 'react-native';
import { layout } from '../theme/tokens';
import { LongList } from './LongList';

/** A row, and how much of it has scrolled out of view. */
export interface Anchor {
  index: number;
  fraction: number;
}

export interface AnchoredListHandle {
  moveTo(anchor: Anchor): void;
  moveBy(distance: number): void;
}

interface AnchoredListProps<Row> {
  rows: readonly Row[];
  renderItem: ListRenderItem<Row>;
  /** Where to go, at first and whenever `visit` changes. */
  destination: () => Anchor;
  visit: string;
  /** The height of whatever lies over the list's top edge. */
  topInset?: number;
  /** `distance` is how far the user scrolled, and absent when the list was moved for them. */
  onMove?: (anchor: Anchor, distance?: number) => void;
  /** Rows of plain text: the list itself takes the keyboard, and a selection can span screens. */
  prose?: boolean;
  ref?: Ref<AnchoredListHandle>;
}

/** Room under the last row, short of a screenful, so that any row can stand at the top. */
const LAST_ROW_HEIGHT = 32;

/** A list that holds its place by row, not by pixel, so that no change of layout moves it. */
export function AnchoredList<Row>(props: AnchoredListProps<Row>): ReactElement {
  const { rows, renderItem, destination, visit, onMove, topInset = 0, ref } = props;
  const list = useRef<FlashListRef<Row>>(null);
  const place = useRef({
    anchor: { index: 0, fraction: 0 },
    visit: '',
    offset: 0,
    arrived: true,
  }).current;
  const [height, setHeight] = useState(0);

  function hold(): void {
    const row = list.current?.getLayout(place.anchor.index);
    const offset = row
      ? Math.max(0, row.y + row.height * place.anchor.fraction - topInset)
      : place.offset;
    if (place.arrived && Math.abs(offset - place.offset) < 1) return;
    Object.assign(place, { offset, arrived: false });
    list.current?.scrollToOffset({ offset, animated: false });
  }

  /** Android scrolls before it mounts new rows, so a far jump may need a second try. */
  function holdAfterLayout(): void {
    hold();
    if (!place.arrived) requestAnimationFrame(() => place.arrived || hold());
  }

  function anchorAt(scrolled: number): Anchor {
    if (scrolled <= 0) return { index: 0, fraction: 0 };
    const offset = scrolled + topInset;
    for (let index = rows.length - 1; index >= 0; index--) {
      const row = list.current?.getLayout(index);
      if (!row || row.y > offset + 1) continue;
      return { index, fraction: Math.min(0.99, Math.max(0, (offset - row.y) / (row.height || 1))) };
    }
    return { index: 0, fraction: 0 };
  }

  function moveTo(anchor: Anchor): void {
    place.anchor = anchor;
    hold();
    onMove?.(anchor);
  }

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
    const offset = contentOffset.y;
    const distance = offset - place.offset;
    // Without the user, a list scrolls when it is resized, or stops short while rows are unmeasured.
    const resized = Math.abs(layoutMeasurement.height - height) > 1;
    const stoppedShort =
      distance <= -1 && offset + layoutMeasurement.height >= contentSize.height - 1;
    if (!place.arrived && stoppedShort) return;
    place.arrived = !resized;
    if (resized || Math.abs(distance) < 1) return;
    place.offset = offset;
    place.anchor = anchorAt(offset);
    onMove?.(place.anchor, distance);
  }

  useImperativeHandle(ref, () => ({
    moveTo,
    moveBy: distance => moveTo(anchorAt(place.offset + distance)),
  }));
  useLayoutEffect(() => {
    if (place.visit === visit) return;
    place.visit = visit;
    moveTo(destination());
  });

  return (
    <View
      style={layout.fill}
      onLayout={({ nativeEvent }) => {
        // Whatever hid or resized the list may have moved it too.
        place.arrived = false;
        setHeight(nativeEvent.layout.height);
      }}
    >
      <LongList
        ref={list}
        data={rows}
        renderItem={renderItem}
        tabIndex={props.prose ? 0 : undefined}
        drawDistance={props.prose ? 5000 : 200}
        ListFooterComponent={<View style={{ height: height ? height - LAST_ROW_HEIGHT : 2000 }} />}
        scrollEventThrottle={16}
        onScroll={handleScroll}
        onCommitLayoutEffect={holdAfterLayout}
      />
    </View>
  );
}
