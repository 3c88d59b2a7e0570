import { createContext, useContext } from "react";

import type { ToastOptions } from "./Toast";

type ShowToast = (options: ToastOptions) => void;

export const ToastContext = createContext<ShowToast | null>(null);

export function useToast(): ShowToast {
  const showToast = useContext(ToastContext);
  if (!showToast) throw new Error("useToast must be called inside UiProvider");
  return showToast;
}
