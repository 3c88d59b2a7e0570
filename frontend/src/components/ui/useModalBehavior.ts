import { useContext, useEffect, useEffectEvent, useId, useLayoutEffect } from "react";
import { BackHandler, Keyboard } from "react-native";

import { SheetStackContext } from "./sheetContext";

/** While mounted, keeps the caller on the sheet stack and routes Android's back button to `onClose`. */
export function useModalBehavior(onClose: () => void): { isTopmost: boolean } {
  const sheetId = useId();
  const handleBackPress = useEffectEvent(onClose);
  const sheetStack = useContext(SheetStackContext);
  if (!sheetStack) throw new Error("Sheet must be rendered inside UiProvider");
  const { sheetIds, setSheetIds } = sheetStack;

  useLayoutEffect(() => {
    if (Keyboard.isVisible()) Keyboard.dismiss();
    setSheetIds((ids) => [...ids, sheetId]);
    return () => setSheetIds((ids) => ids.filter((id) => id !== sheetId));
  }, [sheetId, setSheetIds]);

  // BackHandler calls the newest listener first, so subscribing once keeps stacked sheets in order.
  useEffect(() => {
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      handleBackPress();
      return true;
    });
    return () => subscription.remove();
  }, []);

  return { isTopmost: sheetIds.at(-1) === sheetId };
}
