import { useContext, useEffect, useEffectEvent } from "react";
import { BackHandler, Keyboard } from "react-native";

import { AdjustSheetCountContext } from "./sheetContext";

/** While mounted, hides the screen from TalkBack and routes Android's back button to `onClose`. */
export function useModalBehavior(onClose: () => void): void {
  const adjustSheetCount = useContext(AdjustSheetCountContext);
  const handleBackPress = useEffectEvent(onClose);

  useEffect(() => {
    if (Keyboard.isVisible()) Keyboard.dismiss();
    adjustSheetCount(1);
    return () => adjustSheetCount(-1);
  }, [adjustSheetCount]);

  // BackHandler calls the newest listener first, so subscribing once keeps stacked sheets in order.
  useEffect(() => {
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      handleBackPress();
      return true;
    });
    return () => subscription.remove();
  }, []);
}
