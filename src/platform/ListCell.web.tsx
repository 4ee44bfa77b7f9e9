import { useImperativeHandle, useLayoutEffect, useRef, type ReactElement, type Ref } from 'react';
import { View, type ViewProps } from 'react-native';

/** The cells that stand in their right place. Those that still have to move are not listed. */
const settled = new WeakMap<Element, number>();

function settle(cell: Element, index: number): void {
  const cells = [...(cell.parentElement?.children ?? [])].filter(c => c === cell || settled.has(c));
  const follower = cells.find(other => (settled.get(other) ?? index) > index);
  if (cells[cells.indexOf(cell) + 1] !== follower) {
    cell.parentElement?.insertBefore(cell, follower ?? null);
  }
  settled.set(cell, index);
}

/**
 * A reused cell keeps its old place in the document, which is the order that Tab, a selection and
 * a screen reader follow. This one moves to the place of its row.
 */
export function ListCell(props: ViewProps & { index: number; ref: Ref<unknown> }): ReactElement {
  const { index, ref, ...view } = props;
  const cell = useRef<View & Element>(null);
  useImperativeHandle(ref, () => cell.current, []);
  useLayoutEffect(() => {
    const element = cell.current;
    if (!element) return;
    settle(element, index);
    return () => void settled.delete(element);
  }, [index]);
  return <View ref={cell} {...view} />;
}
