import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { partnerPoint, type ReadingPoint } from '../../../domain/compare/comparison';
import type { PairedRow } from '../../../domain/compare/rows';
import { otherSide, type Side } from '../../../domain/panes';
import { useAppSelector } from '../../../state/store';
import { layout } from '../../theme/tokens';
import { Divider } from './compare/Divider';
import { PaneHeader } from './compare/PaneHeader';
import { TurnButton } from './pane/TurnButton';
import { useActivating } from './pane/useActivating';
import type { PaneContent } from './pane/usePaneContent';
import { VerseList, type VerseListHandle } from './pane/VerseList';
import { ReaderHeader } from './ReaderHeader';

interface PanesProps {
  panes: Record<Side, PaneContent>;
  comparing: boolean;
  stacked: boolean;
  /** The rows that scrolling follows, when it is linked. */
  linkedRows: readonly PairedRow[] | undefined;
  renderBar: (grip?: ReactNode) => ReactNode;
}

/** One reader, or two with a divider. The first stays mounted throughout, and so stays still. */
export function Panes({
  panes,
  comparing,
  stacked,
  linkedRows,
  renderBar,
}: PanesProps): ReactElement {
  const split = useAppSelector(state => state.reader.split);
  const documentBelow = useAppSelector(state => stacked && Boolean(state.materialsPanel.shown));
  const hasRoom = !comparing && !documentBelow;
  const [size, setSize] = useState<{ width: number; height: number }>(useWindowDimensions());
  const lists = { a: useRef<VerseListHandle>(null), b: useRef<VerseListHandle>(null) };
  const touched = useRef<Side>('a');
  const touch = (side: Side): void => void (touched.current = side);
  const activating = useActivating(touch);

  function lead(side: Side, point: ReadingPoint, distance: number): void {
    if (!linkedRows || touched.current !== side) return;
    lists[otherSide(side)].current?.follow(partnerPoint(linkedRows, side, point), distance);
  }
  function pane(side: Side, share: number): ReactElement {
    return (
      <View
        testID={`pane-${side}`}
        style={{ flex: share, minWidth: 0, minHeight: 0 }}
        onPointerMove={() => touch(side)}
        {...activating(side)}
      >
        {comparing ? (
          <PaneHeader side={side} width={size.width * (stacked ? 1 : share)} />
        ) : (
          <ReaderHeader />
        )}
        <VerseList ref={lists[side]} side={side} content={panes[side]} onScrolled={lead} />
        {hasRoom && <TurnButton floating side={side} step={-1} />}
        {hasRoom && <TurnButton floating side={side} step={1} />}
      </View>
    );
  }
  const grip = <Divider stacked={stacked} extent={stacked ? size.height : size.width} />;
  return (
    <>
      {comparing && !stacked && renderBar()}
      <View
        style={[layout.fill, !stacked && { flexDirection: 'row' }]}
        onLayout={event => setSize(event.nativeEvent.layout)}
      >
        {pane('a', comparing ? split : 1)}
        {comparing && (stacked ? renderBar(grip) : grip)}
        {comparing && pane('b', 1 - split)}
      </View>
    </>
  );
}
