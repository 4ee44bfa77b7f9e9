import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import { ListCell } from '../../platform/ListCell';

/** Left on, it would hold the old first row in view and so hide a new one above it. */
const NO_ANCHORING = { disabled: true };
/** About a phone's screenful. Two at a time, the list lays itself out again and again. */
const FIRST_BATCH = { initialDrawBatchSize: 6 };

/** A list that draws only the rows near the view. */
export const LongList = <Row,>(
  props: FlashListProps<Row> & { ref?: Ref<FlashListRef<Row>> },
): ReactElement => (
  <FlashList
    CellRendererComponent={ListCell}
    maintainVisibleContentPosition={NO_ANCHORING}
    overrideProps={FIRST_BATCH}
    keyboardShouldPersistTaps="handled"
    onEndReachedThreshold={1}
    {...props}
  />
);
