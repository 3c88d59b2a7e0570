import { createContext } from "react";

export const IsInsideSheetContext = createContext(false);

/** Adds its argument to the number of open sheets, which `SheetHost` tracks. */
export const AdjustSheetCountContext = createContext<(delta: number) => void>(() => {
  throw new Error("Sheet must be rendered inside UiProvider");
});
