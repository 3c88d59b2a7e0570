import { useCallback, useEffect, useRef, useState } from "react";
import type { FlatList, LayoutChangeEvent } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

/** Lets the list measure a row that was just added, moved or rendered. */
const LAYOUT_DELAY_MS = 80;
/** The distance above the row, as a fraction of the list's height. */
const TOP_OFFSET_RATIO = 0.2;

/** Returns list props that scroll to `index` when it changes or the keyboard resizes the list. */
export function useScrollToIndex<Item>(index: number) {
  const ref = useRef<FlatList<Item>>(null);
  const animated = !useReducedMotion();
  const [listHeight, setListHeight] = useState(0);
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    if (index < 0 || listHeight === 0) return;
    const viewOffset = listHeight * TOP_OFFSET_RATIO;
    const timeoutId = setTimeout(
      () => ref.current?.scrollToIndex({ index, viewOffset, animated }),
      LAYOUT_DELAY_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [index, listHeight, attemptCount, animated]);

  const onLayout = useCallback(
    (event: LayoutChangeEvent) => setListHeight(event.nativeEvent.layout.height),
    [],
  );

  // Rows differ in height, so a distant one is unmeasured until the list has scrolled near it.
  const onScrollToIndexFailed = useCallback(
    (failure: { index: number; averageItemLength: number }) => {
      const offset = failure.index * failure.averageItemLength;
      ref.current?.scrollToOffset({ offset, animated: false });
      setAttemptCount((count) => count + 1);
    },
    [],
  );

  return { ref, onLayout, onScrollToIndexFailed };
}
