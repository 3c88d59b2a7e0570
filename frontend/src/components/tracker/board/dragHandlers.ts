import type { StoreApi } from "zustand";

import type { Application, Stage } from "@/api/applications";
import { triggerHaptic } from "@/utils/haptics";
import type { TextDirection } from "@/utils/textDirection";

import { type BoardRow, type CardRow, findGridStage, findRow, type Point } from "./boardLayout";
import type { ListScroller } from "./ListScroller";

export interface DragState {
  draggedRow?: CardRow;
  targetStage?: Stage;
}

export interface DragOptions {
  store: StoreApi<DragState>;
  scroller: ListScroller<BoardRow>;
  rows: BoardRow[];
  width: number;
  direction: TextDirection;
  onDrop: (application: Application, stage: Stage) => void;
}

/** The part of a drag that runs on the JavaScript thread: hit testing, auto-scroll and haptics. */
export function createDragHandlers({
  store,
  scroller,
  rows,
  width,
  direction,
  onDrop,
}: DragOptions) {
  function findTargetStage(point: Point): Stage | undefined {
    if (point.y < 0) return findGridStage(point, width, direction);
    // Auto-scroll ends with the pointer below the last row.
    return (findRow(rows, scroller.getOffset() + point.y) ?? rows.at(-1))?.stage;
  }

  function updateTarget(point: Point): void {
    const targetStage = findTargetStage(point);
    if (targetStage === store.getState().targetStage) return;
    store.setState({ targetStage });
    if (targetStage) triggerHaptic("selection");
  }

  function startDrag(point: Point): void {
    const row = findRow(rows, scroller.getOffset() + point.y);
    if (row?.type !== "card") return;
    store.setState({ draggedRow: row, targetStage: row.stage });
    triggerHaptic("primary");
  }

  function moveDrag(point: Point): void {
    if (!store.getState().draggedRow) return;
    updateTarget(point);
    scroller.followPointer(point.y, () => updateTarget(point));
  }

  /** `isReleased` is false when the system cancelled the gesture. */
  function endDrag(isReleased: boolean): void {
    const { draggedRow, targetStage } = store.getState();
    scroller.stopAutoScroll();
    store.setState({ draggedRow: undefined, targetStage: undefined });
    if (isReleased && draggedRow && targetStage && targetStage !== draggedRow.stage) {
      onDrop(draggedRow.application, targetStage);
    }
  }

  return { startDrag, moveDrag, endDrag };
}
