import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import type { Ref } from 'react';
import { Keyboard } from 'react-native';

const DRAW_DISTANCE = 250;

/** A pooled row stays mounted, and renders again when `data` changes. */
const MAX_POOLED_ROW_COUNT = 3;

/** About one screen of rows. FlashList's default of 2 takes a layout pass each. */
const OVERRIDE_PROPS = { initialDrawBatchSize: 6 };

interface VirtualListProps<Item> extends FlashListProps<Item> {
  ref?: Ref<FlashListRef<Item>>;
  /** Draws no rows ahead, because each keystroke would render them too. */
  isSearching?: boolean;
}

/** A long list that mounts only the rows near the viewport. */
export function VirtualList<Item>({
  isSearching = false,
  ...props
}: VirtualListProps<Item>) {
  return (
    <FlashList
      drawDistance={isSearching ? 0 : DRAW_DISTANCE}
      maxItemsInRecyclePool={MAX_POOLED_ROW_COUNT}
      overrideProps={OVERRIDE_PROPS}
      onScrollBeginDrag={Keyboard.dismiss}
      keyboardShouldPersistTaps="handled"
      // Otherwise a new first row would be inserted above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      {...props}
    />
  );
}
