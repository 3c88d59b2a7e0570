import { createContext, type Dispatch, type SetStateAction } from "react";

interface SheetStack {
  /** The ids of the open sheets, with the topmost last. */
  sheetIds: string[];
  setSheetIds: Dispatch<SetStateAction<string[]>>;
}

export const SheetStackContext = createContext<SheetStack | null>(null);

export const IsInsideSheetContext = createContext(false);
