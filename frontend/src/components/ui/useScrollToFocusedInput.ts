import { type RefObject, useEffect, useRef } from "react";
import { Keyboard, type ScrollView, type ScrollViewProps, TextInput } from "react-native";

/** Room for a field's label above its input, and for its hint or error below. */
const INPUT_MARGIN = 56;

interface VerticalRange {
  top: number;
  height: number;
}

/** Returns the nearest offset that shows `input`, or its top if it is taller than `viewport`. */
export function calculateScrollOffset(input: VerticalRange, viewport: VerticalRange): number {
  const bottomAlignedOffset = input.top + input.height + INPUT_MARGIN - viewport.height;
  const topAlignedOffset = input.top - INPUT_MARGIN;
  return Math.max(viewport.top, Math.min(bottomAlignedOffset, topAlignedOffset));
}

/**
 * Scrolls the focused input above the keyboard, which iOS does not do for a multi-line input.
 * Returns the props of the scroll view.
 */
export function useScrollToFocusedInput(
  scrollViewRef: RefObject<ScrollView | null>,
): ScrollViewProps {
  const viewport = useRef<VerticalRange>({ top: 0, height: 0 });

  useEffect(() => {
    const subscription = Keyboard.addListener("keyboardDidShow", () => {
      const scrollView = scrollViewRef.current;
      const container = scrollView?.getNativeScrollRef();
      if (!scrollView || !container) return;
      // `top` ignores the scroll offset. The callback does not run for an input outside `container`.
      TextInput.State.currentlyFocusedInput()?.measureLayout(
        container,
        (_left, top, _width, height) =>
          scrollView.scrollTo({ y: calculateScrollOffset({ top, height }, viewport.current) }),
      );
    });
    return () => subscription.remove();
  }, [scrollViewRef]);

  return {
    onLayout: ({ nativeEvent }) => {
      viewport.current.height = nativeEvent.layout.height;
    },
    onScroll: ({ nativeEvent }) => {
      viewport.current.top = nativeEvent.contentOffset.y;
    },
  };
}
