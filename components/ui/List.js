import { FlashList } from '@shopify/flash-list';

import { useBottomInset, useContentPadding } from './layout';
import ScrollArea from './ScrollArea';
import { SPACING } from './theme';

/** A virtualised list in the text column. Without `data` it shows `emptyState` at full height. */
export default function List({ data, emptyState, refreshControl, ...props }) {
  const paddingHorizontal = useContentPadding();
  const paddingBottom = useBottomInset() + SPACING.screen;

  if (data.length === 0 && emptyState) {
    return <ScrollArea refreshControl={refreshControl}>{emptyState}</ScrollArea>;
  }
  return (
    <FlashList
      data={data}
      refreshControl={refreshControl}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingHorizontal, paddingBottom }}
      {...props}
    />
  );
}
