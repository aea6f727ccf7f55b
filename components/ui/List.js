import { FlashList } from '@shopify/flash-list';
import { useLayoutEffect, useRef } from 'react';

import { useBottomInset, useContentPadding } from './layout';
import ScrollArea from './ScrollArea';
import { SPACING } from './theme';

const DRAW_DISTANCE = 250;
/** Fills the first screen in fewer layout passes than the default of two rows each. */
const OVERRIDE_PROPS = { initialDrawBatchSize: 4 };

/**
 * A virtualised list in the text column. Without `data` it shows `emptyState` at full height.
 *
 * @param {object} props Other props go to the FlashList.
 * @param {string} [props.resetKey] A new value, such as another query, scrolls to the top.
 * @param {boolean} [props.anchorsVisibleRow] Holds the first visible row in position when rows
 *   above it are added or removed. It would undo the scroll of `resetKey`, so use only one of them.
 */
export default function List({
  data,
  resetKey,
  anchorsVisibleRow = false,
  emptyState,
  refreshControl,
  ...props
}) {
  const paddingHorizontal = useContentPadding();
  const paddingBottom = useBottomInset() + SPACING.screen;
  const listRef = useRef(null);

  useLayoutEffect(() => {
    if (resetKey !== undefined) listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [resetKey]);

  if (data.length === 0 && emptyState) {
    return <ScrollArea refreshControl={refreshControl}>{emptyState}</ScrollArea>;
  }
  return (
    <FlashList
      ref={listRef}
      data={data}
      maintainVisibleContentPosition={{ disabled: !anchorsVisibleRow }}
      drawDistance={DRAW_DISTANCE}
      overrideProps={OVERRIDE_PROPS}
      refreshControl={refreshControl}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingHorizontal, paddingBottom }}
      {...props}
    />
  );
}
