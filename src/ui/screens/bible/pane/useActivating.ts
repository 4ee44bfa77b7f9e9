import type { Side } from '../../../../domain/panes';
import { reader } from '../../../../state/reader/readerSlice';
import { useAppDispatch } from '../../../../state/store';

type Handlers = Record<'onPointerDown' | 'onTouchStart' | 'onFocus', () => void>;

/** The props of a view that makes its pane the active one when it is touched. */
export function useActivating(onActivate?: (side: Side) => void): (side: Side) => Handlers {
  const dispatch = useAppDispatch();
  return side => {
    const activate = (): void => void (onActivate?.(side), dispatch(reader.activate({ side })));
    return { onPointerDown: activate, onTouchStart: activate, onFocus: activate };
  };
}
