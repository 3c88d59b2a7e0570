import { createContext, useContext } from "react";

import type { ConfirmOptions } from "./ConfirmSheet";

export type Confirm = (options: ConfirmOptions) => Promise<boolean>;

export const ConfirmContext = createContext<Confirm | null>(null);

/** Returns a function that opens a confirmation sheet and resolves to the user's answer. */
export function useConfirm(): Confirm {
  const confirm = useContext(ConfirmContext);
  if (!confirm) throw new Error("useConfirm must be called inside UiProvider");
  return confirm;
}
