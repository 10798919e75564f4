import { useRef, type ReactElement, type RefObject } from 'react';
import { ScrollView, TextInput, type LayoutChangeEvent, type ScrollViewProps, type View } from 'react-native';

// Leaves room for a field's label above the input, and for its error below.
const INPUT_MARGIN = 32;

/** Scrolls the focused input back into view when the keyboard or a save bar shortens the viewport. */
export function FormScrollView(props: Omit<ScrollViewProps, 'onLayout' | 'onScroll'>): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null) as RefObject<View>;
  const scrollOffsetRef = useRef(0);

  function revealFocusedInput({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // The callback does not run for an input outside this view.
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      contentRef.current,
      (_left, top, _width, height) => {
        const requiredOffset = Math.min(top + height + INPUT_MARGIN - layout.height, top - INPUT_MARGIN);
        if (requiredOffset > scrollOffsetRef.current) scrollViewRef.current?.scrollTo({ y: requiredOffset });
      },
    );
  }

  return (
    <ScrollView
      {...props}
      ref={scrollViewRef}
      innerViewRef={contentRef}
      onLayout={revealFocusedInput}
      onScroll={({ nativeEvent }) => {
        scrollOffsetRef.current = nativeEvent.contentOffset.y;
      }}
    />
  );
}
