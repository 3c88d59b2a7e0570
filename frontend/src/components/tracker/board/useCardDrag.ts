import { useEffect, useMemo, useState } from "react";
import { useWindowDimensions } from "react-native";
import { Gesture } from "react-native-gesture-handler";
import { useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { createStore, useStore } from "zustand";

import { useLayoutDirection } from "@/hooks/useLayoutDirection";

import type { BoardRow } from "./boardLayout";
import { createDragHandlers, type DragOptions, type DragState } from "./dragHandlers";
import { ListScroller } from "./ListScroller";

const LONG_PRESS_DURATION_MS = 350;

/**
 * Returns one gesture for the whole list. A gesture on each card would be cancelled when
 * auto-scroll unmounts that card.
 */
export function useCardDrag(rows: BoardRow[], onDrop: DragOptions["onDrop"]) {
  const { width } = useWindowDimensions();
  const direction = useLayoutDirection();
  const [store] = useState(() => createStore<DragState>(() => ({})));
  const [scroller] = useState(() => new ListScroller<BoardRow>());
  const pointerY = useSharedValue(0);

  const gesture = useMemo(() => {
    const { startDrag, moveDrag, endDrag } = createDragHandlers({
      store,
      scroller,
      rows,
      width,
      direction,
      onDrop,
    });
    return Gesture.Pan()
      .withTestId("card-drag")
      .activateAfterLongPress(LONG_PRESS_DURATION_MS)
      .onStart(({ x, y }) => {
        pointerY.set(y);
        scheduleOnRN(startDrag, { x, y });
      })
      .onUpdate(({ x, y }) => {
        pointerY.set(y);
        scheduleOnRN(moveDrag, { x, y });
      })
      .onEnd((_event, isReleased) => {
        scheduleOnRN(endDrag, isReleased);
      });
  }, [store, scroller, rows, width, direction, onDrop, pointerY]);

  useEffect(() => () => scroller.stopAutoScroll(), [scroller]);

  return { ...useStore(store), gesture, pointerY, scroller };
}
