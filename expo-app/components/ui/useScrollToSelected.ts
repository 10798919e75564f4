import { useCallback, useEffect, useRef, type RefObject } from 'react';
import { Platform, type ScrollView, type View } from 'react-native';
import { useLayout } from '@/hooks/ui/useLayout';

interface SelectionScroller {
  scrollViewRef: RefObject<ScrollView | null>;
  contentRef: RefObject<View | null>;
  selectedRef: RefObject<View | null>;
  scrollToSelected: () => void;
}

/** Centers the selected child of a horizontal ScrollView whenever `selectedValue` changes. */
export function useScrollToSelected(selectedValue: unknown): SelectionScroller {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const selectedRef = useRef<View>(null);
  const { contentWidth: viewportWidth, isRtl } = useLayout();

  const scrollToSelected = useCallback(() => {
    const content = contentRef.current;
    content?.measure((_x, _y, scrollWidth) => {
      selectedRef.current?.measureLayout(content, (left, _top, width) => {
        // A browser's scroll offset starts at the right edge in a right-to-left layout.
        const origin = isRtl && Platform.OS === 'web' ? scrollWidth - viewportWidth : 0;
        const offset = Math.max(0, Math.min(left + (width - viewportWidth) / 2, scrollWidth - viewportWidth));
        scrollViewRef.current?.scrollTo({ x: offset - origin, animated: false });
      });
    });
  }, [viewportWidth, isRtl]);
  useEffect(scrollToSelected, [selectedValue, scrollToSelected]);

  return { scrollViewRef, contentRef, selectedRef, scrollToSelected };
}
