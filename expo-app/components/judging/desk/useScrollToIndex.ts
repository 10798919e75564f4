import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, type RefObject } from 'react';

interface ScrollProps<Item> {
  ref: RefObject<FlashListRef<Item> | null>;
  onLoad: () => void;
}

/** Props that keep a list centered on `index`. A negative index leaves the list where it is. */
export function useScrollToIndex<Item>(index: number): ScrollProps<Item> {
  const ref = useRef<FlashListRef<Item>>(null);
  const scrollToIndex = useCallback(() => {
    if (index >= 0) void ref.current?.scrollToIndex({ index, viewPosition: 0.5, animated: false });
  }, [index]);
  useEffect(scrollToIndex, [scrollToIndex]);
  return { ref, onLoad: scrollToIndex };
}
