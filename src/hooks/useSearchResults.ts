import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState } from 'react';
import type { Filters } from '../domain/search/filters';

/** Connects a `SearchField` to the `VirtualList` of its results. */
export function useSearchResults<Item>(query: string, filters?: Filters) {
  const listRef = useRef<FlashListRef<Item>>(null);
  const [isSearching, setIsSearching] = useState(false);

  function scrollToTop(): void {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }
  useEffect(scrollToTop, [query, filters]);

  return {
    fieldProps: {
      onFocus() {
        // Otherwise the first results render twice: at the old offset and at 0.
        scrollToTop();
        setIsSearching(true);
      },
      onBlur: () => setIsSearching(false),
    },
    listProps: { ref: listRef, isSearching },
  };
}
