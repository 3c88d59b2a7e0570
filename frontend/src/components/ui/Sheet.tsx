import { Portal } from "@gorhom/portal";
import { useId } from "react";

import { SheetOverlay, type SheetOverlayProps } from "./SheetOverlay";

export interface SheetProps extends SheetOverlayProps {
  isOpen: boolean;
}

/**
 * A modal bottom sheet. `children` render in a portal under `UiProvider`, so they do not receive
 * the screen's React contexts, and they are mounted only while the sheet is open.
 */
export function Sheet({ isOpen, ...overlayProps }: SheetProps) {
  // The portal host renders an array; without a key, one sheet would inherit another's state.
  const key = useId();
  if (!isOpen) return null;
  return (
    <Portal>
      <SheetOverlay key={key} {...overlayProps} />
    </Portal>
  );
}
