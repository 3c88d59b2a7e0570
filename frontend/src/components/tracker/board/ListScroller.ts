import type {
  FlatList,
  LayoutChangeEvent,
  NativeScrollEvent,
  NativeSyntheticEvent,
} from "react-native";

const EDGE_HEIGHT = 64;
const MAX_POINTS_PER_MS = 0.9;
/** Limits the distance of the step that follows a dropped frame. */
const MAX_FRAME_DURATION_MS = 50;

/** Returns points per millisecond: negative near the top edge, positive near the bottom edge. */
function calculateScrollSpeed(pointerY: number, viewportHeight: number): number {
  // Above the viewport, the pointer is over the drop targets.
  if (pointerY < 0) return 0;
  const topDepth = Math.max(EDGE_HEIGHT - pointerY, 0);
  const bottomDepth = Math.min(Math.max(pointerY - (viewportHeight - EDGE_HEIGHT), 0), EDGE_HEIGHT);
  return ((bottomDepth - topDepth) / EDGE_HEIGHT) * MAX_POINTS_PER_MS;
}

/** Tracks a list's scroll offset, and scrolls the list while a pointer is near its edge. */
export class ListScroller<Item> {
  private list: FlatList<Item> | null = null;
  private offset = 0;
  private viewportHeight = 0;
  private contentHeight = 0;
  private pointerY = 0;
  private onAutoScroll = () => {};
  private frameId: number | null = null;

  readonly listProps = {
    ref: (list: FlatList<Item> | null) => {
      this.list = list;
    },
    onLayout: ({ nativeEvent }: LayoutChangeEvent) => {
      this.viewportHeight = nativeEvent.layout.height;
    },
    onContentSizeChange: (_width: number, height: number) => {
      this.contentHeight = height;
    },
    onScroll: ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) => {
      // During auto-scroll, events lag behind the offset that was last requested.
      if (this.frameId === null) this.offset = nativeEvent.contentOffset.y;
    },
  };

  getOffset(): number {
    return this.offset;
  }

  scrollToOffset(offset: number, isAnimated: boolean): void {
    this.list?.scrollToOffset({ offset: this.clampOffset(offset), animated: isAnimated });
  }

  /** Starts or updates auto-scroll. `onAutoScroll` runs after each step. */
  followPointer(pointerY: number, onAutoScroll: () => void): void {
    this.pointerY = pointerY;
    this.onAutoScroll = onAutoScroll;
    if (this.frameId === null) this.requestStep();
  }

  stopAutoScroll(): void {
    if (this.frameId !== null) cancelAnimationFrame(this.frameId);
    this.frameId = null;
  }

  private clampOffset(offset: number): number {
    return Math.max(Math.min(offset, this.contentHeight - this.viewportHeight), 0);
  }

  private requestStep(): void {
    const requestTime = Date.now();
    this.frameId = requestAnimationFrame(() => {
      const durationMs = Math.min(Date.now() - requestTime, MAX_FRAME_DURATION_MS);
      const distance = calculateScrollSpeed(this.pointerY, this.viewportHeight) * durationMs;
      this.requestStep();
      if (distance === 0) return;
      this.offset = this.clampOffset(this.offset + distance);
      this.scrollToOffset(this.offset, false);
      this.onAutoScroll();
    });
  }
}
